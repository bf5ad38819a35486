import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { PacingBadge } from '@/components/pacing/PacingBadge';
import { SectionHeader } from '@/components/SectionHeader';
import { TextButton } from '@/components/TextButton';
import { describeBudgetPeriod } from '@/domain/budgets/budgetText';
import { PACING_STATUSES } from '@/domain/budgets/pacing';
import { useFormatter } from '@/hooks/useEnvironment';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 12;

/** Lists budgets, the result of listTargetBudgets, by phase. Those nearest to today come first. */
export function BudgetHistory({ budgets, excludedId }) {
  const listByPhase = (phase) =>
    budgets.filter(({ id, pacing }) => id !== excludedId && pacing.phase === phase);
  return (
    <>
      <BudgetGroup title="Current budget" budgets={listByPhase('running')} />
      <BudgetGroup title="Upcoming budgets" budgets={listByPhase('upcoming')} />
      <BudgetGroup title="Past budgets" budgets={listByPhase('ended').reverse()} />
    </>
  );
}

function BudgetGroup({ title, budgets }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (budgets.length === 0) return null;

  const nextPageSize = Math.min(budgets.length - rowCount, PAGE_SIZE);
  return (
    <>
      <SectionHeader title={title} />
      <Card isList>
        {budgets.slice(0, rowCount).map((budget) => (
          <BudgetRow key={budget.id} budget={budget} />
        ))}
        {nextPageSize > 0 && (
          <TextButton
            label={`Show ${nextPageSize} more`}
            trailingIcon="chevron-down"
            onPress={() => setRowCount(rowCount + nextPageSize)}
          />
        )}
      </Card>
    </>
  );
}

function BudgetRow({ budget }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { formatMoneyShort, formatPercent } = formatter;
  const { phase, status, actualCents, utilisation } = budget.pacing;
  const title = describeBudgetPeriod(budget, formatter);
  const amountText = formatMoneyShort(budget.amountCents);
  const subtitle =
    phase === 'upcoming'
      ? `${amountText} planned`
      : `${formatMoneyShort(actualCents)} of ${amountText} · ${formatPercent(utilisation)}`;

  function openBudget() {
    // push also works from another budget's screen. The focus check ignores a second tap.
    if (navigation.isFocused()) navigation.push('Budget', { id: budget.id });
  }

  return (
    <ListRow
      aria-label={`${title}, ${subtitle}, ${PACING_STATUSES[status].label}`}
      title={title}
      subtitle={subtitle}
      trailing={<PacingBadge status={status} />}
      onPress={openBudget}
    />
  );
}
