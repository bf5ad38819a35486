import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Stack';
import { calculatePlanTotalCents } from '@/domain/plans/planRows';
import { describeEmptyRows } from '@/domain/plans/planText';
import { useFormatter } from '@/hooks/useEnvironment';

/** The running total and the actions, which stay in view above the keyboard. */
export function PlanFormFooter({ rows, emptyRowCount, onSave, onApply }) {
  const formatter = useFormatter();
  return (
    <>
      <Row>
        <Column isFlexible>
          <AppText variant="bodyStrong">Total</AppText>
          {emptyRowCount > 0 && (
            <AppText variant="caption" color="warning">
              {describeEmptyRows(emptyRowCount, formatter)}
            </AppText>
          )}
        </Column>
        <Column style={{ flex: 0.7 }}>
          <FittedText variant="figure" align="right" testID="plan-total">
            {formatter.formatMoney(calculatePlanTotalCents(rows))}
          </FittedText>
        </Column>
      </Row>
      <Row>
        <Button label="Save draft" variant="secondary" isFlexible onPress={onSave} />
        <Button label="Apply plan" isFlexible onPress={onApply} />
      </Row>
    </>
  );
}
