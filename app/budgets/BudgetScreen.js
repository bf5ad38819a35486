import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PacingCard } from '@/components/pacing/PacingCard';
import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { Screen } from '@/components/screen/Screen';
import { requestConfirmation, showToast } from '@/context/feedbackStore';
import { getNextPeriod } from '@/domain/budgets/budgets';
import { describeBudget } from '@/domain/budgets/budgetText';
import { useFormatter, useToday } from '@/hooks/useEnvironment';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { BudgetChartCard } from './BudgetChartCard';
import { BudgetHistory } from './BudgetHistory';
import { loadBudget } from './loadBudget';
import { TargetRow } from './TargetRow';
import { popDeletedRoutes } from '../navigation/popDeletedRoutes';
import { openTarget } from '../navigation/targets';

const PHASE_TITLES = {
  upcoming: 'Upcoming',
  running: 'This period',
  ended: 'Ended',
};

export function BudgetScreen({ navigation, route: { params } }) {
  const query = useRepositoryQuery(loadBudget, { id: params.id, today: useToday() });
  if (query.data === undefined) return <Screen title="Budget" query={query} />;
  if (query.data === null) return <MissingRecordScreen recordName="Budget" />;

  const { budget, spendByDate, budgets } = query.data;
  const { id, targetType, targetId, targetName, amountCents } = budget;
  const openForm = (formParams) =>
    navigation.navigate('BudgetForm', { targetType, targetId, ...formParams });

  return (
    <Screen
      title="Budget"
      subtitle={targetName}
      query={query}
      actions={
        <>
          <DeleteBudgetButton budget={budget} />
          <IconButton
            label="Edit budget"
            icon="create-outline"
            variant="header"
            onPress={() => openForm({ id })}
          />
        </>
      }
      footer={
        <Button
          label="Repeat for next period"
          icon="repeat"
          onPress={() => openForm({ draft: { amountCents, ...getNextPeriod(budget) } })}
        />
      }
    >
      <PacingCard budget={budget} title={PHASE_TITLES[budget.pacing.phase]} />
      <BudgetChartCard budget={budget} spendByDate={spendByDate} />
      <TargetRow
        targetType={targetType}
        name={targetName}
        source={budget}
        onPress={() => openTarget(navigation, budget)}
      />
      <BudgetHistory budgets={budgets} excludedId={id} />
    </Screen>
  );
}

function DeleteBudgetButton({ budget }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { mutate } = useRepositoryMutation({ showsErrorToast: true });

  async function deleteBudget() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this budget?',
      message: `This removes the budget of ${describeBudget(budget, formatter)}. Your spend entries stay.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { isSuccess } = await mutate((repository) => repository.deleteBudget(budget.id));
    if (!isSuccess) return;
    showToast({ message: 'Budget deleted' });
    popDeletedRoutes(navigation, [budget]);
  }

  return (
    <IconButton
      label="Delete budget"
      icon="trash-outline"
      variant="header"
      onPress={deleteBudget}
    />
  );
}
