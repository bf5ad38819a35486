import { StyleSheet } from 'react-native';

import {
  describeBudgetOutlook,
  describeBudgetProgress,
  listBudgetCaveats,
} from '@/domain/budgets/pacingText';
import { getPeriodRange } from '@/domain/dates';
import { useFormatter } from '@/hooks/useEnvironment';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Stat } from '../Stat';
import { PacingBadge } from './PacingBadge';
import { PacingBar } from './PacingBar';

/** The full card for a budget with pacing, on a screen that already names its target. */
export function PacingCard({ budget, title = 'Budget', onPress }) {
  const formatter = useFormatter();
  const { phase, status, overspendCents } = budget.pacing;
  const isRunning = phase === 'running';
  const rangeText = formatter.formatRange(getPeriodRange(budget));
  const caveats = listBudgetCaveats(budget, formatter);

  return (
    <Card onPress={onPress} testID="pacing-card">
      <Row>
        <Column isFlexible>
          <Row gap="xs">
            <AppText variant="section" style={styles.title}>
              {title}
            </AppText>
            {onPress && <Icon name="chevron-forward" size={16} color="textSecondary" />}
          </Row>
          <AppText variant="caption" color="textSecondary">
            {isRunning ? `${rangeText} · ${describeBudgetProgress(budget, formatter)}` : rangeText}
          </AppText>
        </Column>
        <PacingBadge status={status} />
      </Row>
      <PacingBar budget={budget} />
      {isRunning && <ForecastStats pacing={budget.pacing} />}
      {(!isRunning || overspendCents > 0) && (
        <AppText variant="label" color={overspendCents > 0 ? 'danger' : 'textSecondary'}>
          {describeBudgetOutlook(budget, formatter)}
        </AppText>
      )}
      {caveats.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {caveats.join(' · ')}
        </AppText>
      )}
    </Card>
  );
}

function ForecastStats({ pacing: { expectedCents, projectedCents, dailyAllowanceCents } }) {
  const { formatMoney, formatMoneyShort } = useFormatter();
  const stats = [
    { label: 'Expected', cents: expectedCents },
    { label: 'Heading for', cents: projectedCents },
    { label: 'Left per day', cents: dailyAllowanceCents },
  ].filter(({ cents }) => cents !== null);

  return (
    <>
      <Divider />
      <Row align="flex-end">
        {stats.map(({ label, cents }, index) => (
          <Stat
            key={label}
            label={label}
            value={formatMoneyShort(cents)}
            exactValue={formatMoney(cents)}
            align={index === stats.length - 1 ? 'right' : 'left'}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
