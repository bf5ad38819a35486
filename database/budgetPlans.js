// A plan carries its allocations: [{ targetType, targetId, amountCents }], in row order.
import { budgetCommands } from './budgets';
import { BUDGET_PLANS, deleteRecords, insertRecords, PLAN_ALLOCATIONS, saveRecord } from './tables';

async function selectPlans(connection, clauses, values) {
  const rows = await connection.selectAll(
    `SELECT ${BUDGET_PLANS.selectList}, (
       SELECT json_group_array(
         json_object('targetType', target_type, 'targetId', target_id, 'amountCents', amount_cents)
         ORDER BY row_index
       ) FROM plan_allocations WHERE plan_id = budget_plans.id
     ) AS allocations
     FROM budget_plans ${clauses}`,
    values,
  );
  return rows.map((row) => ({ ...row, allocations: JSON.parse(row.allocations) }));
}

export const budgetPlanQueries = {
  /** Returns every plan, latest period first. */
  listBudgetPlans(connection) {
    return selectPlans(connection, 'ORDER BY period_start DESC, id');
  },

  async getBudgetPlan(connection, id) {
    return (await selectPlans(connection, 'WHERE id = :id', { id }))[0] ?? null;
  },
};

async function saveBudgetPlan(connection, plan) {
  const planId = await saveRecord(connection, BUDGET_PLANS, plan);
  const allocations = plan.allocations.map((row, rowIndex) => ({ ...row, planId, rowIndex }));
  await connection.execute('DELETE FROM plan_allocations WHERE plan_id = :planId', { planId });
  await insertRecords(connection, PLAN_ALLOCATIONS, allocations);
  return planId;
}

export const budgetPlanCommands = {
  saveBudgetPlan,

  /** Saves plan as applied, and each allocation with an amount as a budget. Returns the plan's id. */
  async applyBudgetPlan(connection, plan) {
    const { periodStart, periodEnd } = plan;
    for (const { targetType, targetId, amountCents } of plan.allocations) {
      if (amountCents === null) continue;
      const budget = { targetType, targetId, amountCents, periodStart, periodEnd };
      await budgetCommands.saveBudget(connection, budget);
    }
    return saveBudgetPlan(connection, { ...plan, status: 'applied' });
  },

  deleteBudgetPlan(connection, id) {
    return deleteRecords(connection, BUDGET_PLANS, [id]);
  },
};
