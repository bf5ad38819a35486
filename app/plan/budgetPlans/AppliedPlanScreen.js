import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { PacingBadge } from '@/components/pacing/PacingBadge';
import { PacingBar } from '@/components/pacing/PacingBar';
import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { ListScreen, Screen } from '@/components/screen/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Column, Row } from '@/components/Stack';
import { Stat } from '@/components/Stat';
import { SPACING } from '@/constants/theme';
import { describeBudgetProgress } from '@/domain/budgets/pacingText';
import { getPeriodRange } from '@/domain/dates';
import {
  calculatePlanTotalCents,
  createPacedBudget,
  sumCountedRows,
} from '@/domain/plans/planRows';
import { useFormatter, useToday } from '@/hooks/useEnvironment';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { AllocationBar } from './AllocationBar';
import { AllocationLine } from './AllocationLine';
import { ExpectedResultsCard } from './ExpectedResultsCard';
import { loadAppliedPlan } from './loadAppliedPlan';
import { PlanBadge } from './PlanBadge';
import { ResultStats } from './ResultStats';
import { TargetHeading } from './TargetHeading';
import { useDeletePlan } from './useDeletePlan';
import { openTarget } from '../../navigation/targets';

export function AppliedPlanScreen({ navigation, route }) {
  const { id } = route.params;
  const { formatRange } = useFormatter();
  const deletePlan = useDeletePlan();
  const query = useRepositoryQuery(loadAppliedPlan, { id, today: useToday() });
  const plan = query.data;

  async function handleDelete() {
    if (await deletePlan(plan)) navigation.goBack();
  }

  if (plan === null) return <MissingRecordScreen recordName="Plan" />;
  if (plan === undefined) return <Screen title="Plan" query={query} />;
  return (
    <ListScreen
      title={plan.name}
      subtitle={formatRange(getPeriodRange(plan))}
      query={query}
      actions={
        <IconButton
          label="Delete plan"
          icon="trash-outline"
          variant="header"
          onPress={handleDelete}
        />
      }
      header={<PlanTotal plan={plan} />}
      footer={
        <Button
          label="Duplicate plan"
          icon="copy-outline"
          variant="secondary"
          onPress={() => navigation.replace('PlanEditor', { sourceId: id })}
        />
      }
      listProps={{
        data: plan.rows,
        initialNumToRender: 6,
        renderItem: ({ item: row }) => (
          <RowCard plan={plan} row={row} onPress={() => openTarget(navigation, row)} />
        ),
      }}
    >
      <Card>
        <AllocationBar rows={plan.rows} />
      </Card>
      {plan.rows.length > 0 && (
        <>
          {plan.hasStarted ? (
            <ProgressCard plan={plan} />
          ) : (
            <ExpectedResultsCard rows={plan.rows} />
          )}
          <SectionHeader title={plan.hasStarted ? 'Actual against planned' : 'Budgets set'} />
        </>
      )}
    </ListScreen>
  );
}

function PlanTotal({ plan }) {
  const { formatMoney, formatMoneyShort } = useFormatter();
  const totalCents = calculatePlanTotalCents(plan.rows);
  return (
    <Row>
      <Stat
        isOnHeader
        variant="display"
        label="Planned total"
        value={formatMoneyShort(totalCents)}
        exactValue={formatMoney(totalCents)}
      />
      <PlanBadge plan={plan} />
    </Row>
  );
}

function ProgressCard({ plan }) {
  const formatter = useFormatter();
  const total = sumCountedRows(plan.rows);
  const budget = createPacedBudget(total, plan, useToday());
  return (
    <Card testID="plan-progress">
      <Row>
        <Column isFlexible>
          <AppText variant="section" role="heading">
            {budget.pacing.phase === 'running' ? 'So far' : 'Final results'}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {describeBudgetProgress(budget, formatter)}
          </AppText>
        </Column>
        <PacingBadge status={budget.pacing.status} />
      </Row>
      <PacingBar budget={budget} />
      <Divider />
      <ResultStats totals={total} />
    </Card>
  );
}

function RowCard({ plan, row, onPress }) {
  return (
    <Card testID="plan-row" onPress={onPress} style={styles.card}>
      {plan.hasStarted ? <RowProgress plan={plan} row={row} /> : <AllocationLine row={row} />}
    </Card>
  );
}

function RowProgress({ plan, row }) {
  const budget = createPacedBudget(row, plan, useToday());
  return (
    <>
      <TargetHeading target={row}>
        <PacingBadge status={budget.pacing.status} />
      </TargetHeading>
      <PacingBar budget={budget} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
});
