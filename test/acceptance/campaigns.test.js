import { screen } from '@testing-library/react-native';

import { addBudget, addCampaign, addSpendEntry, getDateDaysAgo } from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';
import {
  getPacingCard,
  openFirstCampaign,
  openTab,
  pickDate,
  pressButton,
  selectRadio,
  typeText,
} from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

// Today is day 5 of these 10 days.
const PERIOD = { periodStart: getDateDaysAgo(4), periodEnd: getDateDaysAgo(-5) };

test('check 4: spend of 700 on day 5 of a 10-day budget of 1,000 is 70% and Over', async () => {
  await renderApp(await createInMemoryRepository());
  await pressButton('Add first channel');
  await typeText('Name', 'Meta');
  await pressButton('Save and continue');
  await typeText('Name', 'Spring sale');
  await typeText('Budget amount', '1,000');
  await pickDate(/^Budget start/, PERIOD.periodStart);
  await pickDate(/^Budget end/, PERIOD.periodEnd);
  await pressButton('Save and continue');
  await typeText('Amount', '700');
  await pressButton('Save');

  await openFirstCampaign();

  expect(getPacingCard().getByText('70%')).toBeOnTheScreen();
  expect(getPacingCard().getByText('Over')).toBeOnTheScreen();
});

test.each([
  [480, 'On Track'],
  [300, 'Under'],
])('check 5: spend of %d on the same budget is %s', async (amount, expectedStatus) => {
  const repository = await createOnboardedRepository();
  const campaignId = await addCampaign(repository);
  await addBudget(repository, { targetId: campaignId, amountCents: 1000_00, ...PERIOD });
  await addSpendEntry(repository, { campaignId, amountCents: amount * 100 });
  await renderApp(repository);

  await openFirstCampaign();

  expect(getPacingCard().getByText(expectedStatus)).toBeOnTheScreen();
});

describe('a campaign that ended yesterday', () => {
  beforeEach(async () => {
    const repository = await createOnboardedRepository();
    await addCampaign(repository, { name: 'Winter sale', endDate: getDateDaysAgo(1) });
    await renderApp(repository);
    await openTab('Campaigns');
  });

  test('check 6: is absent from the Active filter', async () => {
    await selectRadio('Active');

    expect(screen.getByText('No active campaigns')).toBeOnTheScreen();
    expect(screen.queryByText('Winter sale')).not.toBeOnTheScreen();
  });

  test('check 6: is listed by the Past filter', async () => {
    await selectRadio('Past');

    expect(screen.getByText('Winter sale')).toBeOnTheScreen();
  });
});
