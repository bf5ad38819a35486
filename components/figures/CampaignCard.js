import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { PACING_STATUSES } from '@/domain/budgets/pacing';
import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { MetricStat } from './MetricStat';
import { ChannelIcon } from '../ChannelIcon';

// Below this width four figures touch each other, and a badge leaves too little room for the name.
const MIN_SINGLE_ROW_WIDTH = 330;
const SINGLE_ROW_LAYOUT = [
  [
    { metricId: 'spend', flex: 5 },
    { metricId: 'revenue', flex: 5 },
    { metricId: 'roas', flex: 3 },
    { metricId: 'conversions', flex: 6, align: 'right' },
  ],
];
const TWO_ROW_LAYOUT = [
  [{ metricId: 'spend' }, { metricId: 'revenue' }],
  [{ metricId: 'roas' }, { metricId: 'conversions' }],
];
const STATE_BADGES = {
  scheduled: { label: 'Scheduled', icon: 'time-outline', tone: 'info' },
  past: { label: 'Ended', icon: 'flag-outline' },
};

/**
 * campaign carries its totals, its `state` from getCampaignState, and the pacingStatus of its
 * running budget, if it has one.
 */
export function CampaignCard({ campaign, onPress, style }) {
  const isNarrow = useScaledWindowWidth() < MIN_SINGLE_ROW_WIDTH;
  const { name, channelName, state, pacingStatus } = campaign;
  const badgeProps = STATE_BADGES[state] ?? PACING_STATUSES[pacingStatus];
  const badge = badgeProps && <Badge {...badgeProps} />;

  return (
    <Card onPress={onPress} style={style} testID="campaign-card">
      <Row gap="md">
        <ChannelIcon source={campaign} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {name}
          </AppText>
          <Row wraps style={styles.channel}>
            <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
              {channelName}
            </AppText>
            {isNarrow && badge}
          </Row>
        </Column>
        {!isNarrow && badge}
      </Row>
      {(isNarrow ? TWO_ROW_LAYOUT : SINGLE_ROW_LAYOUT).map((columns) => (
        <Row key={columns[0].metricId} gap="xs" align="flex-end">
          {columns.map((column) => (
            <MetricStat key={column.metricId} totals={campaign} {...column} />
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  channel: { rowGap: SPACING.xs },
});
