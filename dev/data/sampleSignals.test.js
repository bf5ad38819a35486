import { loadSignals } from '@/app/signals/loadSignals';
import { SIGNAL_RULE_IDS } from '@/constants/options';
import { getMonthRange, getTrailingRange, listDates } from '@/domain/dates';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';

import { DATASETS } from './datasets';

/** No rule reads older entries, and importing them would dominate the test's duration. */
function createRecentSample(today) {
  const records = DATASETS.sample({ today });
  const { startDate } = getTrailingRange(today, 31);
  const isRecent = ({ date }) => date >= startDate;
  return {
    ...records,
    spendEntries: records.spendEntries.filter(isRecent),
    resultEntries: records.resultEntries.filter(isRecent),
  };
}

// The windows of a January day span the sample's largest seasonal change.
test.each(listDates(getMonthRange('2027-01-01')))(
  'sample has a signal of every rule on %s',
  async (today) => {
    const repository = await createInMemoryRepository();
    await repository.replaceAllRecords(createRecentSample(today));

    const { signals } = await loadSignals(repository, { today });

    expect(new Set(signals.map(({ ruleId }) => ruleId))).toEqual(new Set(SIGNAL_RULE_IDS));
  },
);
