import { StyleSheet } from 'react-native';

import { TONES } from '@/constants/theme';
import { PACING_STATUSES } from '@/domain/budgets/pacing';
import { useFormatter } from '@/hooks/useEnvironment';

import { AppText } from '../AppText';
import { ProgressBar } from '../charts/ProgressBar';
import { Column, Row } from '../Stack';

/** Actual against planned spend for a budget with pacing. The marker is the expected spend. */
export function PacingBar({ budget: { amountCents, pacing } }) {
  const { formatMoney, formatMoneyShort, formatPercent } = useFormatter();
  const { actualCents, expectedCents, utilisation, status } = pacing;
  const label = [
    `${formatMoney(actualCents)} of ${formatMoney(amountCents)} spent`,
    formatPercent(utilisation),
    `${formatMoney(expectedCents)} expected`,
  ].join(', ');

  return (
    <Column gap="xs" accessible role="group" aria-label={label}>
      <ProgressBar
        fraction={utilisation}
        markerFraction={expectedCents / amountCents}
        color={TONES[PACING_STATUSES[status].tone].color}
      />
      <Row>
        <AppText variant="footnote" style={styles.amounts}>
          {`${formatMoneyShort(actualCents)} of ${formatMoneyShort(amountCents)}`}
        </AppText>
        <AppText variant="labelStrong">{formatPercent(utilisation)}</AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  amounts: { flex: 1 },
});
