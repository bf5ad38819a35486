import { useMemo, useState } from 'react';

import { EnvironmentContext } from '@/context/EnvironmentContext';
import { getDefaultCurrency } from '@/domain/currencies';
import { createFormatter } from '@/domain/formatting/formatter';
import { useClockDate } from '@/hooks/useClockDate';
import { useRevisionQuery } from '@/hooks/useRevisionQuery';
import { useServices } from '@/hooks/useServices';

import { FatalErrorScreen } from './FatalErrorScreen';

function loadSettings(repository) {
  return repository.getSettings();
}

function getDefaultSettings({ currencyCode, weekStart }) {
  const currency = getDefaultCurrency(currencyCode);
  return { currency, conversionEvent: 'sales', weekStart, onboarded: false };
}

export function EnvironmentProvider({ children }) {
  const { getLocale } = useServices();
  const [locale] = useState(getLocale);
  const today = useClockDate();
  const { data: storedSettings, error, retry } = useRevisionQuery(loadSettings);
  const { currency, conversionEvent, weekStart, onboarded } =
    storedSettings ?? getDefaultSettings(locale);

  // The dependencies are primitives, so a commit that leaves settings unchanged re-renders nothing.
  const environment = useMemo(
    () => ({
      settings: { currency, conversionEvent, weekStart, onboarded },
      today,
      locale,
      formatter: createFormatter({ ...locale, currency, today }),
    }),
    [currency, conversionEvent, weekStart, onboarded, today, locale],
  );

  if (storedSettings === undefined) {
    return error && <FatalErrorScreen errorType="database" onRetry={retry} />;
  }
  return <EnvironmentContext value={environment}>{children}</EnvironmentContext>;
}
