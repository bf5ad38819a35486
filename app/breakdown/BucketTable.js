// Six values do not fit across a phone, so each of three columns holds two.
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { FittedText } from '@/components/FittedText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { CONVERSION_EVENTS } from '@/constants/options';
import { RADII, SPACING } from '@/constants/theme';
import { calculateCpaCents, calculateRoas, hasActivity } from '@/domain/metrics';
import { useFormatter, useSettings } from '@/hooks/useEnvironment';
import { useTheme } from '@/hooks/useTheme';

const CHEVRON_SIZE = 14;

export function BucketTableHeader() {
  const { colors } = useTheme();
  return (
    <Row style={[styles.row, styles.header, { backgroundColor: colors.surface }]}>
      <AppText variant="label" color="textSecondary" style={styles.periodColumn}>
        Period
      </AppText>
      <ColumnHeading label="Spend" color="spendSeries" />
      <ColumnHeading label="Revenue" color="revenueSeries" />
    </Row>
  );
}

function ColumnHeading({ label, color }) {
  return (
    <Row gap="xs" justify="flex-end" style={styles.figureColumn}>
      <ColorDot color={color} />
      <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1}>
        {label}
      </AppText>
    </Row>
  );
}

/** bucket holds totals, and isPartial if it is clipped. */
export function BucketRow({ label, bucket, isTotal = false, isLast = false, onPress }) {
  const { colors } = useTheme();
  const { conversionEvent } = useSettings();
  const { formatCountOf, formatMoney, formatRatio } = useFormatter();
  const conversionsText = formatCountOf(
    bucket.conversions,
    CONVERSION_EVENTS[conversionEvent].singular,
  );
  const detailText = bucket.isPartial ? `${conversionsText}, partial` : conversionsText;
  const spendText = formatMoney(bucket.spendCents);
  const revenueText = formatMoney(bucket.revenueCents);
  const cpaText = `CPA ${formatMoney(calculateCpaCents(bucket))}`;
  const roasText = `ROAS ${formatRatio(calculateRoas(bucket))}`;
  const color = hasActivity(bucket) ? 'textPrimary' : 'textSecondary';
  const rowColors = {
    backgroundColor: isTotal ? colors.successBackground : colors.surface,
    borderTopColor: colors.border,
  };

  return (
    <Touchable
      aria-label={`${label}: spend ${spendText}, revenue ${revenueText}, ${roasText}, ${detailText}, ${cpaText}`}
      onPress={onPress}
      style={[styles.row, styles.bodyRow, isLast && styles.lastRow, rowColors]}
    >
      <Column style={styles.periodColumn}>
        <AppText variant="labelStrong" color={color}>
          {preventBreaksInsideDates(label)}
        </AppText>
        <FittedText variant="caption" color="textSecondary">
          {conversionsText}
        </FittedText>
        {bucket.isPartial && (
          <AppText variant="caption" color="warning">
            Partial
          </AppText>
        )}
      </Column>
      <FigureCell amountText={spendText} ratioText={cpaText} color={color} />
      <FigureCell amountText={revenueText} ratioText={roasText} color={color} />
      <Icon name="chevron-forward" size={CHEVRON_SIZE} color="textSecondary" />
    </Touchable>
  );
}

/** Leaves a breakable space only after a comma or the dash of a range. */
function preventBreaksInsideDates(label) {
  return label.replace(/([^,–]) /g, '$1\u00a0');
}

function FigureCell({ amountText, ratioText, color }) {
  return (
    <Column style={styles.figureColumn}>
      <FittedText variant="numberSmall" align="right" color={color}>
        {amountText}
      </FittedText>
      <FittedText variant="caption" align="right" color="textSecondary">
        {ratioText}
      </FittedText>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: 10,
  },
  header: {
    paddingRight: SPACING.sm + SPACING.xs + CHEVRON_SIZE,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  bodyRow: { borderTopWidth: 1 },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  periodColumn: { flex: 11 },
  figureColumn: { flex: 10 },
});
