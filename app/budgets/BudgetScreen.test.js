import { screen } from '@testing-library/react-native';

import { getMonthPeriod } from '@/domain/budgets/budgetForm';
import { addBudget, addCampaign, addSpendEntry, TODAY } from '@/test/builders';
import {
  getPacingCard,
  openFirstCampaign,
  openPacingCard,
  pressButton,
  typeText,
} from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

let repository;
let targetId;

beforeEach(async () => {
  repository = await createOnboardedRepository();
  targetId = await addCampaign(repository);
});

async function renderCampaign() {
  await renderApp(repository);
  await openFirstCampaign();
}

async function renderBudget(overrides) {
  await addBudget(repository, { targetId, ...overrides });
  await renderCampaign();
  await openPacingCard();
}

test('sets a first budget from the campaign', async () => {
  await renderCampaign();

  await pressButton('Set a budget');
  await typeText('Budget amount', '3000');
  await pressButton('Save');

  expect(getPacingCard().getByText('$0 of $3,000')).toBeOnTheScreen();
});

test('requires an amount in the budget form', async () => {
  await renderCampaign();

  await pressButton('Set a budget');
  await pressButton('Save');

  expect(screen.getByText('Enter an amount')).toBeOnTheScreen();
});

test('labels the chart with the actual, planned and projected spend', async () => {
  await addSpendEntry(repository, { campaignId: targetId, amountCents: 4320_00 });

  await renderBudget();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    /\$4,320.00 spent against \$3,483.87 planned. Projected to reach \$7,440.00/,
  );
});

test('plots no actual spend for an upcoming budget', async () => {
  await renderBudget(getMonthPeriod(TODAY, 1));

  expect(screen.getByText('Planned')).toBeOnTheScreen();
  expect(screen.queryByText('Actual')).not.toBeOnTheScreen();
});

test('shows an edited amount', async () => {
  await renderBudget();

  await pressButton('Edit budget');
  await typeText('Budget amount', '8000');
  await pressButton('Save');

  expect(getPacingCard().getByText('$0 of $8,000')).toBeOnTheScreen();
});

test('repeats the amount for the next period', async () => {
  await renderBudget();

  await pressButton('Repeat for next period');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Apr 2027, \$6,000 planned/ })).toBeOnTheScreen();
});

test('returns to the campaign after a deletion', async () => {
  await renderBudget();

  await pressButton('Delete budget');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Set a budget' })).toBeOnTheScreen();
});

describe('with 36 past budgets', () => {
  beforeEach(async () => {
    for (let monthCount = 1; monthCount <= 36; monthCount += 1) {
      await addBudget(repository, { targetId, ...getMonthPeriod(TODAY, -monthCount) });
    }
    await renderBudget();
  });

  const listRowTitles = () =>
    screen.getAllByText(/^\w{3} \d{4}$/).map(({ props }) => props.children);

  test('lists the latest three', () => {
    expect(listRowTitles()).toEqual(['Feb 2027', 'Jan 2027', 'Dec 2026']);
  });

  test('lists another page on request', async () => {
    await pressButton('Show 12 more');

    expect(listRowTitles()).toHaveLength(15);
  });

  test('opens the budget of a row', async () => {
    await pressButton(/^Jan 2027/);

    expect(getPacingCard().getByText('Jan 1 – Jan 31')).toBeOnTheScreen();
  });
});
