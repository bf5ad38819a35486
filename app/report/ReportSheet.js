import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlay/Sheet';
import { ProgressStatus } from '@/components/ProgressStatus';
import { QueryStatus } from '@/components/QueryStatus';
import { Row } from '@/components/Stack';
import { containsDate } from '@/domain/dates';
import { useFormatter } from '@/hooks/useEnvironment';
import { useOverviewParams } from '@/hooks/useOverviewParams';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { useReportSharing } from './useReportSharing';
import { loadChannelScope } from '../channels/loadChannelScope';

export function ReportSheet({ channelId, onClose }) {
  const { formatRange } = useFormatter();
  const params = { ...useOverviewParams(), channelId };
  const { range, granularity, today } = params;
  const query = useRepositoryQuery(loadChannelScope, { channelId });
  const channel = query.data?.channel;
  const { shareReport, cancelSharing, pendingFormat, progress, hasFailed } = useReportSharing({
    params,
    channel,
    onShared: onClose,
  });
  const isDisabled = !query.data || Boolean(pendingFormat);
  const lastSections = containsDate(range, today) ? ', pacing and signals' : ' and pacing';

  function handleClose() {
    cancelSharing();
    onClose();
  }

  // The footer stays in view on a small screen, where the content scrolls.
  function renderStatus() {
    if (pendingFormat === 'pdf') return <ProgressStatus label="Preparing the PDF" />;
    if (pendingFormat === 'csv') {
      return <ProgressStatus label="Preparing the CSV" progress={progress ?? 1} />;
    }
    return hasFailed && <Notice tone="danger" message="Could not create the report — try again" />;
  }

  return (
    <Sheet title="Share report" onClose={handleClose} footer={renderStatus()}>
      <Row wraps>
        <Badge icon="calendar-outline" label={formatRange(range)} />
        <Badge icon="stats-chart-outline" label={`By ${granularity}`} />
        {query.data && <Badge icon="grid-outline" label={channel?.name ?? 'All channels'} />}
      </Row>
      {query.error && <QueryStatus query={query} />}
      <ListRow
        aria-label="PDF report"
        leading={<IconTile icon="document-text" tone="spend" size={48} />}
        title="PDF report"
        subtitle={`Ready to send: totals, chart, tables${lastSections}`}
        hasChevron
        disabled={isDisabled}
        onPress={() => shareReport('pdf')}
      />
      <ListRow
        aria-label="CSV spreadsheet"
        leading={<IconTile icon="grid" tone="success" size={48} />}
        title="CSV spreadsheet"
        subtitle={`One row per campaign and ${granularity}`}
        hasChevron
        disabled={isDisabled}
        onPress={() => shareReport('csv')}
      />
    </Sheet>
  );
}
