import { QueryStatus } from '@/components/QueryStatus';
import { useToday } from '@/hooks/useEnvironment';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { loadSignals } from '../signals/loadSignals';
import { TopSignals } from '../signals/TopSignals';

/** Signals do not depend on the date range, so their own query spares a range change their cost. */
export function DashboardSignals({ channelId, hasEntries }) {
  const query = useRepositoryQuery(loadSignals, { today: useToday(), channelId });
  const { data } = query;
  // Under the empty state, a second message about missing data would add nothing.
  const isVisible = data && (hasEntries || data.signals.length > 0);
  return (
    <>
      <QueryStatus query={query} />
      {isVisible && <TopSignals signalData={data} channelId={channelId} />}
    </>
  );
}
