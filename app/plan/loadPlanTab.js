import { getTrailingRange } from '@/domain/dates';
import { createRows } from '@/domain/plans/planRows';
import { findTarget, listTargets } from '@/domain/plans/planTargets';

/** Returns every plan with its rows, and every scenario with its target and baseline totals. */
export async function loadPlanTab(repository, { today }) {
  const [channels, campaigns, plans, scenarios] = await Promise.all([
    repository.listChannels(),
    repository.listCampaigns(),
    repository.listBudgetPlans(),
    repository.listScenarios(),
  ]);
  const targets = listTargets(channels, campaigns);

  async function attachBaseline(scenario) {
    const range = getTrailingRange(today, scenario.baselineDays);
    const baseline = await repository.getTotals({ range, scope: scenario });
    return { ...scenario, baseline, target: findTarget(targets, scenario.targetId) };
  }

  return {
    hasChannels: channels.length > 0,
    plans: plans.map((plan) => ({ ...plan, rows: createRows(plan.allocations, targets) })),
    scenarios: await Promise.all(scenarios.map(attachBaseline)),
  };
}
