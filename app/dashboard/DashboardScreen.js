import { TrendCard } from '@/components/charts/TrendCard';
import { EmptyRangeState } from '@/components/entries/EmptyRangeState';
import { HeaderKpiTiles, SheetKpiTiles } from '@/components/figures/KpiTiles';
import { QueryStatus } from '@/components/QueryStatus';
import { RangeStepper } from '@/components/range/RangeStepper';
import { Screen } from '@/components/screen/Screen';
import { useViewStore } from '@/context/viewStore';
import { useOverviewParams } from '@/hooks/useOverviewParams';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { AddMenuButton } from './AddMenuButton';
import { ChannelFilter } from './ChannelFilter';
import { loadDashboard } from './loadDashboard';
import { PacingStrip } from './PacingStrip';
import { PresetBar } from './PresetBar';
import { ShareReportButton } from '../report/ShareReportButton';
import { loadSignalList } from '../signals/loadSignalList';
import { TopSignals } from '../signals/TopSignals';

export function DashboardScreen({ navigation }) {
  const channelId = useViewStore((state) => state.channelId);
  const params = useOverviewParams();
  const query = useRepositoryQuery(loadDashboard, { ...params, channelId });
  // A separate query, because signals ignore the range. It is second, so the tiles load first.
  const signalQuery = useRepositoryQuery(loadSignalList, { today: params.today, channelId });
  const { data } = query;
  const signalData = signalQuery.data;
  // Under the empty state, a second message about missing data would add nothing.
  const showsSignals = data && signalData && (data.hasEntries || signalData.signals.length > 0);
  // The header tiles are laid out while the first query runs, so that the sheet does not jump.
  const showsTiles = data ? data.hasEntries : !query.error;
  const tileProps = { totals: data?.totals, comparisonTotals: data?.comparisonTotals };

  return (
    <Screen
      isTab
      title="Dashboard"
      query={query}
      actions={
        <>
          {data?.channels.length > 1 && (
            <ChannelFilter channels={data.channels} channel={data.channel} />
          )}
          {data?.hasEntries && <ShareReportButton channelId={data.channelId} />}
        </>
      }
      header={
        <>
          <PresetBar />
          <RangeStepper showsComparison={showsTiles} />
          {showsTiles && <HeaderKpiTiles {...tileProps} />}
        </>
      }
      floatingButton={<AddMenuButton />}
    >
      {data?.hasEntries && <SheetKpiTiles {...tileProps} />}
      {data?.hasEntries && (
        <TrendCard
          buckets={data.buckets}
          granularity={data.granularity}
          onOpenBreakdown={() => navigation.navigate('Breakdown', { scope: data.scope })}
        />
      )}
      {data?.hasEntries === false && <EmptyRangeState scope={data.scope} range={params.range} />}
      {data?.budgets.length > 0 && <PacingStrip budgets={data.budgets} />}
      {data && <QueryStatus query={signalQuery} />}
      {showsSignals && <TopSignals signalData={signalData} channelId={signalData.channelId} />}
    </Screen>
  );
}
