import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { calculateRoas, hasActivity, isLeadsOnly, sumTotals } from '@/domain/metrics';
import { useFormatter, useSettings } from '@/hooks/useEnvironment';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { Stat } from '../Stat';
import { TextButton } from '../TextButton';
import { GranularityControl } from './GranularityControl';
import { TrendChart } from './TrendChart';

/** The trend chart with its grouping control and readout. granularity is that of buckets. */
export function TrendCard({ buckets, granularity, onOpenBreakdown }) {
  const { conversionEvent } = useSettings();
  const { formatBucket, formatCount, formatMoney, formatRatio } = useFormatter();
  const [selectedKey, setSelectedKey] = useState(null);

  const getSelectionKey = (bucket) => `${granularity} ${bucket.key}`;
  const chosenIndex = buckets.findIndex((bucket) => getSelectionKey(bucket) === selectedKey);
  const selectedIndex = chosenIndex >= 0 ? chosenIndex : findLatestActiveIndex(buckets);
  const bucket = buckets[selectedIndex];
  const bucketLabel = formatBucket(bucket, granularity);
  const spendText = formatMoney(bucket.spendCents);
  const revenueText = formatMoney(bucket.revenueCents);
  const totals = sumTotals(buckets);
  const showsLeads = isLeadsOnly(totals, conversionEvent);

  return (
    <Card gap="xs" style={styles.card}>
      <Row wraps justify="space-between">
        <AppText variant="section" role="heading">
          Trend
        </AppText>
        <GranularityControl />
      </Row>
      <Row>
        <Column isFlexible>
          <AppText variant="labelStrong">
            {bucketLabel}
            {bucket.isPartial && (
              <AppText variant="footnote" color="textSecondary">
                {` · Partial\u00a0${granularity}`}
              </AppText>
            )}
          </AppText>
        </Column>
        <TextButton label="Breakdown" trailingIcon="chevron-forward" onPress={onOpenBreakdown} />
      </Row>
      <Row align="flex-end" style={styles.readout}>
        <Stat label="Spend" value={spendText} dotColor="spendSeries" flex={2} />
        <Stat label="Revenue" value={revenueText} dotColor="revenueSeries" flex={2} />
        <Stat
          label={showsLeads ? 'Leads' : 'ROAS'}
          value={showsLeads ? formatCount(bucket.conversions) : formatRatio(calculateRoas(bucket))}
          align="right"
        />
      </Row>
      <TrendChart
        buckets={buckets}
        granularity={granularity}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedKey(getSelectionKey(buckets[index]))}
        summary={`Chart by ${granularity} of ${formatMoney(totals.spendCents)} spend and ${formatMoney(totals.revenueCents)} revenue`}
        valueText={`${bucketLabel}: spend ${spendText}, revenue ${revenueText}`}
      />
    </Card>
  );
}

function findLatestActiveIndex(buckets) {
  const index = buckets.findLastIndex(hasActivity);
  return index >= 0 ? index : buckets.length - 1;
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  readout: { marginTop: -SPACING.sm, marginBottom: SPACING.xs },
});
