import { useContext } from 'react';

import { EnvironmentContext } from '@/context/EnvironmentContext';

/** Returns { currency, conversionEvent, weekStart, onboarded }. */
export function useSettings() {
  return useContext(EnvironmentContext).settings;
}

/** Returns the local date, which changes at midnight and on return to the foreground. */
export function useToday() {
  return useContext(EnvironmentContext).today;
}

/** Returns { languageTag, decimalSeparator, currencyCode, weekStart } of the device. */
export function useLocale() {
  return useContext(EnvironmentContext).locale;
}

/** Returns the functions of createFormatter for the current locale, currency and date. */
export function useFormatter() {
  return useContext(EnvironmentContext).formatter;
}
