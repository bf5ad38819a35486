import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GranularityControl } from '@/components/charts/GranularityControl';
import { EmptyRangeState } from '@/components/entries/EmptyRangeState';
import { RangeStepper } from '@/components/range/RangeStepper';
import { ListScreen } from '@/components/screen/Screen';
import { Row } from '@/components/Stack';
import { useFormatter } from '@/hooks/useEnvironment';
import { useOverviewParams } from '@/hooks/useOverviewParams';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { BucketRow, BucketTableHeader } from './BucketTable';
import { FunnelCard } from './FunnelCard';
import { loadBreakdown } from './loadBreakdown';
import { SpendSplitCard } from './SpendSplitCard';

/** Takes the params { scope, range }. range: null shows all time instead of the shared range. */
export function BreakdownScreen({ navigation, route }) {
  const { scope } = route.params;
  const isAllTime = route.params.range === null;
  const { granularity, weekStart, range: sharedRange } = useOverviewParams();
  const { formatBucket } = useFormatter();
  const range = isAllTime ? null : sharedRange;
  const query = useRepositoryQuery(loadBreakdown, { scope, range, granularity, weekStart });
  const { data } = query;
  // A space reserves the subtitle's line while the name loads.
  const scopeName = data?.scopeName ?? ' ';

  function openEntries({ startDate, endDate }) {
    navigation.navigate('Entries', { scope, range: { startDate, endDate } });
  }

  function renderBucket({ item: bucket, index }) {
    return (
      <BucketRow
        label={formatBucket(bucket, data.granularity)}
        bucket={bucket}
        isLast={index === data.latestFirstBuckets.length - 1}
        onPress={() => openEntries(bucket)}
      />
    );
  }

  return (
    <ListScreen
      title="Breakdown"
      subtitle={isAllTime ? `All time · ${scopeName}` : scopeName}
      header={!isAllTime && <RangeStepper />}
      query={query}
      listProps={{
        data: data?.latestFirstBuckets,
        renderItem: renderBucket,
        initialNumToRender: 8,
      }}
    >
      {data?.hasEntries === false && <EmptyRangeState scope={scope} range={range} />}
      {data?.hasEntries && (
        <>
          {data.total.spendCents > 0 && (
            <SpendSplitCard
              spendByCategory={data.spendByCategory}
              spendCents={data.total.spendCents}
            />
          )}
          {data.funnelSteps.length > 0 && <FunnelCard steps={data.funnelSteps} />}
          <Row wraps justify="space-between">
            <AppText variant="section" role="heading">
              By period
            </AppText>
            <GranularityControl />
          </Row>
          <View>
            <BucketTableHeader />
            <BucketRow
              label="Total"
              bucket={data.total}
              isTotal
              onPress={() => openEntries(data.total)}
            />
          </View>
        </>
      )}
    </ListScreen>
  );
}
