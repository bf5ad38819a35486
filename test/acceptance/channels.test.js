import { screen, within } from '@testing-library/react-native';

import { addChannelWithTotals, addDayTotals, getDateDaysAgo } from '@/test/builders';
import { openTab, pressButton } from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

let repository;

beforeEach(async () => {
  repository = await createOnboardedRepository();
});

describe('with channel A at 100 spend and 800 revenue, and B at 900 and 900', () => {
  beforeEach(async () => {
    await addChannelWithTotals(repository, 'A', { spendCents: 100_00, revenueCents: 800_00 });
    await addChannelWithTotals(repository, 'B', { spendCents: 900_00, revenueCents: 900_00 });
    await renderApp(repository);
  });

  test('check 7: A has a spend share of 10%, a revenue share of 47% and is a Profit engine', async () => {
    await openTab('Channels');

    const card = within(screen.getByRole('button', { name: 'A' }));
    expect(card.getByLabelText('Spend share 10%')).toBeOnTheScreen();
    expect(card.getByLabelText('Revenue share 47%')).toBeOnTheScreen();
    expect(card.getByText('Profit engine')).toBeOnTheScreen();
  });

  test('check 7: a Scale signal appears for A', async () => {
    await pressButton('See all');

    expect(
      screen.getByText(
        'A ROAS is above average but it gets a small share of spend — consider scaling.',
      ),
    ).toBeOnTheScreen();
  });
});

test('check 8: a CPA rise from 10 to 13 gives a signal that names the channel', async () => {
  const results = { quantity: 10, revenueCents: 500_00 };
  const { campaignId } = await addChannelWithTotals(repository, 'Meta', {
    ...results,
    date: getDateDaysAgo(14),
    spendCents: 100_00,
  });
  const date = getDateDaysAgo(13);
  await addDayTotals(repository, { ...results, campaignId, date, spendCents: 130_00 });
  await renderApp(repository);

  await pressButton('See all');

  const card = within(screen.getByRole('button', { name: 'CPA is rising on Meta' }));
  expect(card.getByText('CPA rose 30%, from $10.00 to $13.00')).toBeOnTheScreen();
});
