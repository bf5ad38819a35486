import { screen } from '@testing-library/react-native';

import { distributeAmount } from '@/domain/entries/distribution';
import { addCampaign } from '@/test/builders';
import { openStoredEntry, pressButton, typeText } from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

const RANGE = { startDate: '2027-03-01', endDate: '2027-03-03' };

let repository;

async function listAmountsCents() {
  return (await repository.listEntries({})).map((entry) => entry.amountCents);
}

beforeEach(async () => {
  repository = await createOnboardedRepository();
  const campaignId = await addCampaign(repository);
  const fields = { entryType: 'spend', campaignId, category: 'agency', note: '' };
  const days = distributeAmount({ amountCents: 10000, range: RANGE });
  await repository.addEntries(days.map((day) => ({ ...fields, ...day })));
  await renderApp(repository);
  await openStoredEntry(/^Agency, \$33\.34/);
  await pressButton('Edit all 3 days');
});

test('shows the total of the batch', () => {
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100.00');
});

test('replaces the batch with the new total', async () => {
  await typeText('Amount', '90');
  await pressButton('Save');

  expect(await listAmountsCents()).toEqual([3000, 3000, 3000]);
});

test('keeps the batch when the write fails', async () => {
  repository.failNextWrite();

  await typeText('Amount', '90');
  await pressButton('Save');

  expect(await listAmountsCents()).toEqual([3333, 3333, 3334]);
});
