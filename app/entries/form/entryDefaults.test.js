import { screen } from '@testing-library/react-native';

import { addCampaign, addChannel, addSpendEntry, getDateDaysAgo } from '@/test/builders';
import {
  getKpiTile,
  openAddMenuOption,
  pressButton,
  selectRadio,
  typeText,
} from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

let repository;

beforeEach(async () => {
  repository = await createOnboardedRepository();
});

test('an entry added from an empty past range is dated inside it', async () => {
  await addCampaign(repository);
  await renderApp(repository);
  await pressButton('Previous period');

  await pressButton('Add spend');
  await typeText('Amount', '50');
  await pressButton('Save');

  expect(getKpiTile('spend').getByText('$50')).toBeOnTheScreen();
});

test('an entry added under a channel filter starts with a campaign of that channel', async () => {
  await addSpendEntry(repository, { campaignId: await addCampaign(repository) });
  const channelId = await addChannel(repository, { name: 'Search' });
  await addCampaign(repository, { channelId, name: 'Brand terms' });
  await renderApp(repository);
  await pressButton('Channel filter, All channels');
  await selectRadio('Search');

  await pressButton('Add spend');

  expect(screen.getByRole('button', { name: 'Campaign, Brand terms' })).toBeOnTheScreen();
});

test('the Daily log saves a day before the start date of every campaign', async () => {
  await addCampaign(repository, { startDate: getDateDaysAgo(0) });
  await renderApp(repository);
  await openAddMenuOption('Daily log');
  await selectRadio('Yesterday');

  await pressButton('Show all campaigns');
  await typeText('Media spend, Spring sale', '40');
  await pressButton('Save day');

  expect(await repository.listEntries({})).toMatchObject([
    { date: getDateDaysAgo(1), amountCents: 4000 },
  ]);
});
