import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StackedBar } from '@/components/charts/StackedBar';
import { ColorDot } from '@/components/ColorDot';
import { Column, Row } from '@/components/Stack';
import { listOptions, SPEND_CATEGORIES } from '@/constants/options';
import { TONES } from '@/constants/theme';
import { useFormatter } from '@/hooks/useEnvironment';

export function SpendSplitCard({ spendByCategory, spendCents }) {
  const { formatMoney, formatPercent } = useFormatter();
  const segments = listOptions(SPEND_CATEGORIES).map(({ value: key, label, tone }) => ({
    key,
    label,
    value: spendByCategory[key],
    color: TONES[tone].color,
  }));

  return (
    <Card testID="spend-split">
      <AppText variant="section" role="heading">
        Where the money went
      </AppText>
      <StackedBar segments={segments} />
      <Column gap="sm">
        {segments.map(({ key, label, value, color }) => (
          <Row key={key} accessible wraps justify="space-between">
            <Row>
              <ColorDot color={color} />
              <AppText variant="bodyMedium">{label}</AppText>
              <AppText variant="footnote" color="textSecondary">
                {formatPercent(value / spendCents, 1)}
              </AppText>
            </Row>
            <AppText variant="number">{formatMoney(value)}</AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
