import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChannelIcon } from '@/components/ChannelIcon';
import { Column, Row } from '@/components/Stack';
import { describeTarget } from '@/domain/plans/planTargets';
import { useFormatter } from '@/hooks/useEnvironment';

/** A read-only row with its exact amount, which wraps below a long name. children follow it. */
export function AllocationLine({ row, children }) {
  const { formatMoney } = useFormatter();
  return (
    <Row gap="md" align="flex-start">
      <ChannelIcon source={row} />
      <Column isFlexible>
        <Row wraps justify="space-between" style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.name}>
            {row.name}
          </AppText>
          <AppText variant="number">{formatMoney(row.amountCents)}</AppText>
        </Row>
        <AppText variant="footnote" color="textSecondary">
          {describeTarget(row)}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: 0 },
  name: { maxWidth: '100%' },
});
