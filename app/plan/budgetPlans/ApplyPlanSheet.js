import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlay/Sheet';
import { QueryStatus } from '@/components/QueryStatus';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { describeBudget } from '@/domain/budgets/budgetText';
import { getPeriodRange } from '@/domain/dates';
import { hasAmount } from '@/domain/plans/planRows';
import { describeApplication, listApplyWarnings } from '@/domain/plans/planText';
import { useFormatter, useToday } from '@/hooks/useEnvironment';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { AllocationLine } from './AllocationLine';
import { loadReplacedBudgets } from './loadReplacedBudgets';

/** Shows what plan sets and replaces, then saves and applies it in one transaction. */
export function ApplyPlanSheet({ plan, rows, onApplied, onClose }) {
  const formatter = useFormatter();
  const today = useToday();
  const { mutate, isPending, errorMessage } = useRepositoryMutation();
  const appliedRows = rows.filter(hasAmount);
  const query = useRepositoryQuery(loadReplacedBudgets, {
    range: getPeriodRange(plan),
    targetIds: appliedRows.map((row) => row.targetId),
  });
  const replacedBudgets = query.data;

  async function applyPlan() {
    const { isSuccess, value: id } = await mutate((repository) => repository.applyBudgetPlan(plan));
    if (isSuccess) onApplied(id);
  }

  const header = (
    <Column gap="sm">
      <QueryStatus query={query} />
      {replacedBudgets && (
        <>
          <AppText color="textSecondary">
            {describeApplication({ plan, rows, replacedBudgets }, formatter)}
          </AppText>
          {listApplyWarnings({ rows, replacedBudgets, today }, formatter).map((warning) => (
            <Notice key={warning} tone="warning" message={warning} />
          ))}
        </>
      )}
    </Column>
  );

  return (
    <Sheet
      title="Apply this plan?"
      onClose={onClose}
      hasOwnScrollView
      footer={
        replacedBudgets && (
          <>
            {errorMessage && <Notice tone="danger" message={errorMessage} />}
            <Button label="Apply" isPending={isPending} onPress={applyPlan} />
          </>
        )
      }
    >
      <FlatList
        data={replacedBudgets ? appliedRows : []}
        keyExtractor={(row) => row.targetId}
        renderItem={({ item: row }) => (
          <PreviewRow
            row={row}
            replacedBudgets={replacedBudgets.filter(({ targetId }) => targetId === row.targetId)}
          />
        )}
        ListHeaderComponent={header}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

function PreviewRow({ row, replacedBudgets }) {
  const formatter = useFormatter();
  return (
    <AllocationLine row={row}>
      {replacedBudgets.map((budget) => (
        <AppText key={budget.id} variant="label" color="warning">
          {`Replaces ${describeBudget(budget, formatter)}`}
        </AppText>
      ))}
    </AllocationLine>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
