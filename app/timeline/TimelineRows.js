import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { RESULT_TYPES, SPEND_CATEGORIES } from '@/constants/options';
import { RADII, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useEnvironment';
import { useTheme } from '@/hooks/useTheme';

export function DayRow({ date, spendCents }) {
  const { formatMoney, formatRelativeDate } = useFormatter();
  return (
    <Row wraps justify="space-between" style={styles.day}>
      <AppText variant="labelStrong" role="heading">
        {formatRelativeDate(date)}
      </AppText>
      {spendCents > 0 && (
        <AppText variant="footnote" color="textSecondary">
          {`${formatMoney(spendCents)} spent`}
        </AppText>
      )}
    </Row>
  );
}

/** The rows of one day join into a card, so that the list can virtualise within a long day. */
export function EntryRow({ row: { entry, isFirst, isLast }, showsCampaign, onPress }) {
  const { colors } = useTheme();
  const { icon, tone, title, valueText } = describeEntry(entry, useFormatter());
  const subtitle = [showsCampaign && entry.campaignName, entry.note, entry.batchId && 'Spread']
    .filter(Boolean)
    .join(' · ');

  return (
    <View
      style={[
        styles.entry,
        isFirst && styles.firstEntry,
        isLast && styles.lastEntry,
        { backgroundColor: colors.surface },
      ]}
    >
      <ListRow
        aria-label={[title, valueText, subtitle].filter(Boolean).join(', ')}
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
        value={valueText}
        onPress={onPress}
      />
    </View>
  );
}

function describeEntry(entry, { formatCount, formatCountOf, formatMoney }) {
  if (entry.entryType === 'spend') {
    const { label, icon, tone } = SPEND_CATEGORIES[entry.category];
    return { icon, tone, title: label, valueText: formatMoney(entry.amountCents) };
  }
  const { label, singular, icon, tone } = RESULT_TYPES[entry.type];
  if (entry.revenueCents === null) {
    return { icon, tone, title: label, valueText: formatCount(entry.quantity) };
  }
  const title = formatCountOf(entry.quantity, singular);
  return { icon, tone, title, valueText: formatMoney(entry.revenueCents) };
}

const styles = StyleSheet.create({
  day: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  entry: { paddingHorizontal: SPACING.lg },
  firstEntry: {
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastEntry: {
    paddingBottom: SPACING.sm,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
