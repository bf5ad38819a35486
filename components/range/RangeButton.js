import { useState } from 'react';

import { useReportingPeriod } from '@/hooks/useReportingPeriod';

import { HeaderPill } from '../HeaderPill';
import { RangeSheet } from './RangeSheet';

/** Shows the shared date range on the green header, and opens RangeSheet. */
export function RangeButton() {
  const { label } = useReportingPeriod();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderPill
        label={label}
        aria-label={`Date range, ${label}`}
        opensMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RangeSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
