// Queries return a budget with its target's targetName, channelId, channelName, kind and color,
// and, where they take today, with the `pacing` of calculatePacing.
import { findBudgetForRange } from '@/domain/budgets/budgets';
import { calculatePacing, compareByPacingStatus } from '@/domain/budgets/pacing';

import { BUDGETS, deleteRecords, saveRecord } from './tables';

const IS_IN_CHANNEL = '(:channelId IS NULL OR channels.id = :channelId)';

function selectBudgets(connection, condition, values) {
  return connection.selectAll(
    `SELECT ${BUDGETS.selectList}, ifnull(campaigns.name, channels.name) AS targetName,
       channels.id AS channelId, channels.name AS channelName, channels.kind, channels.color
     FROM budgets
     LEFT JOIN campaigns ON campaigns.id = budgets.campaign_id
     JOIN channels ON channels.id = ifnull(budgets.channel_id, campaigns.channel_id)
     WHERE ${condition} ORDER BY period_start`,
    values,
  );
}

async function attachPacing(connection, budgets, today) {
  // CROSS JOIN fixes the loop order, so that each campaign is a range search of its index.
  const rows = await connection.selectAll(
    `SELECT budgets.id,
       sum(iif(date <= :today, spend.amount_cents, 0)) AS actualCents,
       sum(iif(date > :today, spend.amount_cents, 0)) AS scheduledCents,
       max(date = :today) AS hasSpendToday
     FROM budgets
     CROSS JOIN campaigns
       ON campaigns.id = budgets.campaign_id OR campaigns.channel_id = budgets.channel_id
     CROSS JOIN spend_entries AS spend
       ON spend.campaign_id = campaigns.id AND date BETWEEN period_start AND period_end
     WHERE budgets.id IN (SELECT value FROM json_each(:ids))
     GROUP BY budgets.id`,
    { today, ids: JSON.stringify(budgets.map((budget) => budget.id)) },
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return budgets.map((budget) => {
    const { actualCents = 0, scheduledCents = 0, hasSpendToday } = rowsById.get(budget.id) ?? {};
    const spend = { actualCents, scheduledCents, hasSpendToday: hasSpendToday === 1 };
    return { ...budget, pacing: calculatePacing(budget, spend, today) };
  });
}

export const budgetQueries = {
  /** Returns the budgets of all targets that overlap range, without pacing. */
  listBudgetsInRange(connection, range) {
    return selectBudgets(
      connection,
      'period_start <= :endDate AND period_end >= :startDate',
      range,
    );
  },

  /** Returns the budgets of a campaign, or of a channel and its campaigns, without pacing. */
  listBudgetsInScope(connection, { targetId }) {
    return selectBudgets(connection, ':targetId IN (target_id, channels.id)', { targetId });
  },

  /** Returns one target's budgets, ordered by periodStart. */
  async listTargetBudgets(connection, { targetId, today }) {
    const budgets = await selectBudgets(connection, 'target_id = :targetId', { targetId });
    return attachPacing(connection, budgets, today);
  },

  async getBudget(connection, { id, today }) {
    const budgets = await selectBudgets(connection, 'budgets.id = :id', { id });
    return (await attachPacing(connection, budgets, today))[0] ?? null;
  },

  /** Returns the budgets that cover today. channelId selects a channel and its campaigns. */
  async listRunningBudgets(connection, { today, channelId = null }) {
    const condition = `:today BETWEEN period_start AND period_end AND ${IS_IN_CHANNEL}`;
    const budgets = await selectBudgets(connection, condition, { today, channelId });
    return attachPacing(connection, budgets, today);
  },

  /**
   * Returns each target's budget for range (see findBudgetForRange), ordered by status.
   * excludesLaterBudgets considers only the budgets that overlap range.
   */
  async listBudgetsForRange(connection, { range, today, channelId = null, excludesLaterBudgets }) {
    const startCondition = excludesLaterBudgets ? 'AND period_start <= :endDate' : '';
    const condition = `period_end >= :startDate ${startCondition} AND ${IS_IN_CHANNEL}`;
    const budgetsByTargetId = new Map();
    for (const budget of await selectBudgets(connection, condition, { ...range, channelId })) {
      if (!budgetsByTargetId.has(budget.targetId)) budgetsByTargetId.set(budget.targetId, []);
      budgetsByTargetId.get(budget.targetId).push(budget);
    }
    const budgets = [...budgetsByTargetId.values()].map((targetBudgets) =>
      findBudgetForRange(targetBudgets, range),
    );
    return (await attachPacing(connection, budgets, today)).sort(compareByPacingStatus);
  },
};

export const budgetCommands = {
  /** Returns the budget's id. Deletes the target's overlapping budgets, so callers confirm first. */
  async saveBudget(connection, budget) {
    await connection.execute(
      `DELETE FROM budgets WHERE target_id = :targetId AND id IS NOT :id
         AND period_start <= :periodEnd AND period_end >= :periodStart`,
      { ...budget, id: budget.id ?? null },
    );
    return saveRecord(connection, BUDGETS, budget);
  },

  deleteBudget(connection, id) {
    return deleteRecords(connection, BUDGETS, [id]);
  },
};

/** Applies the budget fields of a channel or campaign form. Both properties are optional. */
export async function applyBudgetChange(connection, target, { budget, deletedBudgetId } = {}) {
  if (deletedBudgetId) await budgetCommands.deleteBudget(connection, deletedBudgetId);
  if (budget) await budgetCommands.saveBudget(connection, { ...budget, ...target });
}
