import { getNextPeriod } from '@/domain/budgets/budgets';
import { containsDate, getPeriodRange } from '@/domain/dates';

import { addChannels } from './addChannels';
import { listDemandDays } from './addDailyEntries';
import { createDatasetBuilder, getTarget } from './createDatasetBuilder';
import { SAMPLE_CHANNELS } from './sampleChannels';

const HISTORY_DAY_COUNT = 426;

const DRAFT_ALLOCATION_CENTS = {
  Meta: 5500_00,
  'Lookalike prospecting': 2000_00,
  'Google Search': 6000_00,
  Email: 1800_00,
  Display: 2200_00,
  TikTok: 2000_00,
};

/** A USD shop with 14 months of history, budgets in every status and every kind of signal. */
export function createSampleDataset({ today }) {
  const builder = createDatasetBuilder({ seed: 1, today });
  const days = listDemandDays(today, HISTORY_DAY_COUNT);
  const recordsByName = addChannels(builder, days, SAMPLE_CHANNELS);
  const getTargetByName = (name) => getTarget(recordsByName.get(name));

  const scheduledCampaign = recordsByName.get('New collection launch');
  builder.addBudget({
    ...getTarget(scheduledCampaign),
    amountCents: 2400_00,
    periodStart: scheduledCampaign.startDate,
    periodEnd: scheduledCampaign.endDate,
  });

  const runningBudgets = builder.records.budgets.filter((budget) =>
    containsDate(getPeriodRange(budget), today),
  );
  const { periodStart, periodEnd } = runningBudgets[0];
  builder.addBudgetPlan({
    name: 'Shift budget to email',
    ...getNextPeriod({ periodStart, periodEnd }),
    allocations: Object.entries(DRAFT_ALLOCATION_CENTS).map(([name, amountCents]) => ({
      ...getTargetByName(name),
      amountCents,
    })),
  });
  builder.addBudgetPlan({
    name: 'Always-on channels',
    periodStart,
    periodEnd,
    status: 'applied',
    allocations: runningBudgets
      .filter(({ targetType }) => targetType === 'channel')
      .map(({ targetType, targetId, amountCents }) => ({ targetType, targetId, amountCents })),
  });

  builder.addScenario({
    name: 'Double the email budget',
    ...getTargetByName('Email'),
    budgetChangePct: 100,
    ctrChangePct: 0,
  });
  builder.addScenario({
    name: 'Fresh creative for the sale',
    ...getTargetByName('Spring sale'),
    budgetChangePct: 20,
    ctrChangePct: 10,
  });
  return builder.records;
}
