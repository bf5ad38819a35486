import { screen } from '@testing-library/react-native';

import { addCampaign, addResultEntry, addSpendEntry, getDateDaysAgo } from '@/test/builders';
import { fireAndFlush, pressButton, selectRadio } from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

let repository;
let campaignId;

async function openBreakdown() {
  await renderApp(repository);
  await pressButton('Breakdown');
}

beforeEach(async () => {
  repository = await createOnboardedRepository();
  campaignId = await addCampaign(repository);
  await addSpendEntry(repository, { campaignId, amountCents: 7500 });
  await addSpendEntry(repository, {
    campaignId,
    date: getDateDaysAgo(1),
    category: 'agency',
    amountCents: 2500,
  });
  await addResultEntry(repository, { campaignId, quantity: 4, revenueCents: 30000 });
});

test('shows the total of every metric', async () => {
  await openBreakdown();

  expect(
    screen.getByLabelText('Total: spend $100.00, revenue $300.00, ROAS 3.00, 4 sales, CPA $25.00'),
  ).toBeOnTheScreen();
});

test('marks a clipped month as partial', async () => {
  await openBreakdown();

  await selectRadio('Month');

  expect(screen.getByRole('button', { name: /^Mar 1 – Mar 18: .*partial/ })).toBeOnTheScreen();
});

test('splits spend by category', async () => {
  await openBreakdown();

  expect(screen.getByTestId('spend-split')).toHaveTextContent(
    /Media75.0%\$75.00Creative0.0%\$0.00Agency25.0%\$25.00/,
  );
});

test('shows CTR in the funnel', async () => {
  await addResultEntry(repository, { campaignId, type: 'impressions', quantity: 10000 });
  await addResultEntry(repository, { campaignId, type: 'clicks', quantity: 250 });

  await openBreakdown();

  expect(screen.getByText('2.50% CTR')).toBeOnTheScreen();
});

test('opens only the entries of the pressed bucket', async () => {
  await openBreakdown();

  await pressButton(/^Wed, Mar 17: /);

  expect(screen.getByRole('button', { name: /, Spring sale$/ })).toHaveAccessibleName(
    'Agency, $25.00, Spring sale',
  );
});

test('opens an entry for editing', async () => {
  await openBreakdown();

  await pressButton(/^Wed, Mar 17: /);
  await pressButton(/^Agency, /);

  expect(screen.getByDisplayValue('25.00')).toBeOnTheScreen();
});

describe('with more entries than one page', () => {
  beforeEach(async () => {
    const entry = { entryType: 'spend', campaignId, category: 'media', amountCents: 100, note: '' };
    const savedEntries = Array(150).fill({ ...entry, date: getDateDaysAgo(2) });
    await repository.writeEntries({ savedEntries });
    await openBreakdown();
    await pressButton(/^Tue, Mar 16: /);
  });

  test('includes unloaded entries in the day total', () => {
    expect(screen.getByText('$150.00 spent')).toBeOnTheScreen();
  });

  test('renders only the rows near the viewport', () => {
    expect(screen.getAllByRole('button', { name: /^Media, / }).length).toBeLessThan(30);
  });

  test('loads the next page at the end of the list', async () => {
    await fireAndFlush(screen.getByTestId('timeline'), 'endReached');

    expect(screen.getByTestId('timeline').props.data).toHaveLength(151);
  });
});
