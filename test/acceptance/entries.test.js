import { screen } from '@testing-library/react-native';

import { addCampaign, addResultEntry, addSpendEntry } from '@/test/builders';
import {
  getKpiTile,
  openAddMenuOption,
  openStoredEntry,
  pressButton,
  selectRadio,
  typeText,
} from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

let repository;
let campaignId;

beforeEach(async () => {
  repository = await createOnboardedRepository();
  campaignId = await addCampaign(repository);
});

async function renderAppWithEntries() {
  await addSpendEntry(repository, { campaignId, amountCents: 100_00 });
  await addResultEntry(repository, { campaignId, quantity: 4, revenueCents: 300_00 });
  await renderApp(repository);
}

async function submitSpend(amountText) {
  await openAddMenuOption('Add spend');
  await typeText('Amount', amountText);
  await pressButton('Save');
}

test('check 2: spend 100 and 4 sales with revenue 300 give the 7-day totals', async () => {
  await renderApp(repository);

  await submitSpend('100');
  await openAddMenuOption('Add result');
  await typeText('Quantity', '4');
  await typeText('Revenue', '300');
  await pressButton('Save');
  await selectRadio('7d');

  expect(getKpiTile('spend').getByText('$100')).toBeOnTheScreen();
  expect(getKpiTile('revenue').getByText('$300')).toBeOnTheScreen();
  expect(getKpiTile('roas').getByText('3.00')).toBeOnTheScreen();
  expect(getKpiTile('conversions').getByText('4')).toBeOnTheScreen();
  expect(getKpiTile('cpa').getByText('$25')).toBeOnTheScreen();
});

test('check 3: an amount of 0 blocks the save with an amount error', async () => {
  await renderAppWithEntries();

  await submitSpend('0');

  expect(screen.getByText('Enter an amount above 0')).toBeOnTheScreen();
  expect(await repository.countEntries({})).toBe(2);
});

describe('without a network', () => {
  const networkGlobals = { fetch: globalThis.fetch, XMLHttpRequest: globalThis.XMLHttpRequest };
  const throwNetworkError = jest.fn(() => {
    throw new TypeError('Network request failed');
  });

  beforeEach(async () => {
    Object.assign(globalThis, { fetch: throwNetworkError, XMLHttpRequest: throwNetworkError });
    await renderAppWithEntries();
  });

  afterEach(() => {
    Object.assign(globalThis, networkGlobals);
    expect(throwNetworkError).not.toHaveBeenCalled();
  });

  async function returnToDashboard() {
    await pressButton('Back');
    await pressButton('Back');
  }

  test('check 10: adding an entry updates the totals', async () => {
    await submitSpend('50');

    expect(getKpiTile('spend').getByText('$150')).toBeOnTheScreen();
  });

  test('check 10: editing an entry updates the totals', async () => {
    await openStoredEntry(/^Media/);

    await typeText('Amount', '60');
    await pressButton('Save');
    await returnToDashboard();

    expect(getKpiTile('spend').getByText('$60')).toBeOnTheScreen();
  });

  test('check 10: deleting an entry updates the totals', async () => {
    await openStoredEntry(/^4 sales/);

    await pressButton('Delete entry');
    await returnToDashboard();

    expect(getKpiTile('revenue').getByText('$0')).toBeOnTheScreen();
  });
});
