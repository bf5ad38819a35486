import { createDismissal } from '@/domain/signals/dismissals';
import { addChannel } from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';

test.each([
  ['2027-03-14', 1],
  ['2027-03-15', 0],
])(
  'on %s a signal dismissed on 1 March has %i dismissals in effect',
  async (today, expectedCount) => {
    const repository = await createInMemoryRepository();
    const signal = {
      ruleId: 'waste',
      targetType: 'channel',
      targetId: await addChannel(repository),
    };

    await repository.dismissSignal(createDismissal(signal, '2027-03-01'));

    expect(await repository.listSignalDismissals({ today })).toHaveLength(expectedCount);
  },
);
