import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PacingCard } from '@/components/pacing/PacingCard';
import { findCurrentBudget } from '@/domain/budgets/budgets';
import { describeBudget } from '@/domain/budgets/budgetText';
import { useFormatter, useToday } from '@/hooks/useEnvironment';

/**
 * The running or next budget of a channel or campaign, or the way to set one. budgets is the
 * result of listTargetBudgets, and target is { targetType, targetId }.
 */
export function BudgetSection({ budgets, target }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const currentBudget = findCurrentBudget(budgets, useToday());
  const lastBudget = budgets.at(-1);
  const openBudget = ({ id }) => navigation.navigate('Budget', { id });

  if (currentBudget) {
    return (
      <PacingCard
        budget={currentBudget}
        title={currentBudget.pacing.phase === 'upcoming' ? 'Next budget' : 'Budget'}
        onPress={() => openBudget(currentBudget)}
      />
    );
  }

  return (
    <Card isList>
      <ListRow
        aria-label="Set a budget"
        leading={<IconTile icon="speedometer" tone="success" />}
        title="Set a budget"
        subtitle="See whether spend is on track"
        hasChevron
        onPress={() => navigation.navigate('BudgetForm', target)}
      />
      {lastBudget && (
        <ListRow
          aria-label="Past budgets"
          leading={<IconTile icon="time" />}
          title="Past budgets"
          subtitle={`Last: ${describeBudget(lastBudget, formatter)}`}
          hasChevron
          onPress={() => openBudget(lastBudget)}
        />
      )}
    </Card>
  );
}
