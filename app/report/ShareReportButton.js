import { useState } from 'react';

import { IconButton } from '@/components/IconButton';

import { ReportSheet } from './ReportSheet';

/** A header button for a report on the shared range. channelId is null for all channels. */
export function ShareReportButton({ channelId = null }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Share report"
        icon="share-outline"
        variant="header"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportSheet channelId={channelId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
