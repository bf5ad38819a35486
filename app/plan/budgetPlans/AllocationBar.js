import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { StackedBar } from '@/components/charts/StackedBar';
import { ColorDot } from '@/components/ColorDot';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { calculatePlanTotalCents, listChannelShares } from '@/domain/plans/planRows';
import { useFormatter } from '@/hooks/useEnvironment';

const MAX_LEGEND_ITEM_COUNT = 6;

/** Each channel's share of a plan's total, in the channel's colour, with a legend. */
export function AllocationBar({ rows }) {
  const { formatPercent } = useFormatter();
  const shares = listChannelShares(rows);
  const totalCents = calculatePlanTotalCents(rows);
  const unlistedCount = shares.length - MAX_LEGEND_ITEM_COUNT;
  const segments = shares.map(({ channelId, amountCents, color }) => ({
    key: channelId,
    value: amountCents,
    color,
  }));

  return (
    <Column gap="sm">
      <StackedBar segments={segments} />
      <Row wraps style={styles.legend}>
        {shares.slice(0, MAX_LEGEND_ITEM_COUNT).map(({ channelId, name, color, amountCents }) => (
          <Row key={channelId} gap="xs" style={styles.item}>
            <ColorDot color={color} />
            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <AppText variant="captionStrong">{formatPercent(amountCents / totalCents)}</AppText>
          </Row>
        ))}
        {(shares.length === 0 || unlistedCount > 0) && (
          <AppText variant="caption" color="textSecondary">
            {shares.length === 0 ? 'No amounts yet' : `and ${unlistedCount} more`}
          </AppText>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md, rowGap: SPACING.xs },
  item: { maxWidth: '100%' },
  name: { flexShrink: 1 },
});
