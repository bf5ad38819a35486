import { expect } from '@playwright/test';

import { addDays } from '@/domain/dates';

import { TODAY } from '../builders';
import { openPreview, pressButton, selectRadio, test, typeText } from './preview';

const RUNNING_CAMPAIGN_COUNT = 9;
// The sample's daily figures end on TODAY, and openSample deletes this date's scheduled fee.
const EMPTY_DATE = addDays(TODAY, 1);

/** Counts the pointer presses that reach the page from now on, whichever helper causes them. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    globalThis.addEventListener('pointerdown', () => (globalThis.tapCount += 1), true);
  });
  return () => page.evaluate(() => globalThis.tapCount);
}

async function openAddMenuOption(page, optionLabel) {
  await pressButton(page, 'Add figures');
  await pressButton(page, optionLabel);
}

function getInput(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

function listStoredEntries(page, date) {
  const range = { startDate: date, endDate: date };
  return page.evaluate((filter) => globalThis.previewRepository.listEntries(filter), { range });
}

async function openSample(page) {
  await openPreview(page, { dataset: 'sample' });
  const deletedEntries = await listStoredEntries(page, EMPTY_DATE);
  await page.evaluate((changes) => globalThis.previewRepository.writeEntries(changes), {
    deletedEntries,
  });
}

test('logs yesterday for 9 campaigns in at most 60 taps', async ({ page }) => {
  await openSample(page);
  await openPreview(page, { today: addDays(EMPTY_DATE, 1) });
  const getTapCount = await startTapCounter(page);

  await openAddMenuOption(page, 'Daily log');
  await selectRadio(page, 'Yesterday');
  await pressButton(page, 'Show clicks and more');
  const spendInputs = page.getByRole('textbox', { name: /^Media spend, / });
  for (let index = 0; index < RUNNING_CAMPAIGN_COUNT; index += 1) {
    await spendInputs.nth(index).click();
    await page.keyboard.type('120.50');
    // Sales, revenue, impressions and clicks.
    for (const text of ['4', '300', '25,881', '310']) {
      await pressButton(page, 'Next field');
      await page.keyboard.type(text);
    }
  }
  await pressButton(page, 'Save day');

  await expect(page.getByRole('heading', { name: 'Daily log' })).toBeHidden();
  expect(await getTapCount()).toBeLessThanOrEqual(60);
  const entries = await listStoredEntries(page, EMPTY_DATE);
  const expectedFigures = [
    { category: 'media', amountCents: 120_50 },
    { type: 'sales', quantity: 4, revenueCents: 300_00 },
    { type: 'impressions', quantity: 25_881 },
    { type: 'clicks', quantity: 310 },
  ];
  const campaignIds = [...new Set(entries.map((entry) => entry.campaignId))];
  expect(entries).toHaveLength(RUNNING_CAMPAIGN_COUNT * expectedFigures.length);
  expect(entries).toEqual(
    expect.arrayContaining(
      campaignIds.flatMap((campaignId) =>
        expectedFigures.map((figure) => expect.objectContaining({ campaignId, ...figure })),
      ),
    ),
  );
});

test('adds spend to the last-used campaign in at most 3 taps after a restart', async ({ page }) => {
  await openSample(page);
  await openAddMenuOption(page, 'Add spend');
  await pressButton(page, /^Campaign, /);
  await selectRadio(page, 'Brand terms');
  await typeText(page, 'Amount', '1');
  await pressButton(page, 'Save');
  await expect(getInput(page, 'Amount')).toBeHidden();
  await openPreview(page, { today: EMPTY_DATE });
  const getTapCount = await startTapCounter(page);

  await openAddMenuOption(page, 'Add spend');
  await expect(getInput(page, 'Amount')).toBeFocused();
  await page.keyboard.type('265');
  await pressButton(page, 'Save');

  await expect(getInput(page, 'Amount')).toBeHidden();
  expect(await getTapCount()).toBeLessThanOrEqual(3);
  const campaigns = await page.evaluate(() => globalThis.previewRepository.listCampaigns());
  const campaignId = campaigns.find(({ name }) => name === 'Brand terms').id;
  expect(await listStoredEntries(page, EMPTY_DATE)).toMatchObject([
    { campaignId, category: 'media', amountCents: 265_00 },
  ]);
});

test.describe('with 100 campaigns', () => {
  const FIELD_COUNT = 300;

  test.beforeEach(async ({ page }) => {
    await openPreview(page, { dataset: 'wide' });
    await openAddMenuOption(page, 'Daily log');
  });

  /** Presses Enter until the last field, and waits each time for a new, visible focused input. */
  async function moveToLastField(page) {
    const focusedInput = page.locator('input:focus');
    for (let index = 1; index < FIELD_COUNT; index += 1) {
      const previousLabel = await focusedInput.getAttribute('aria-label');
      await page.keyboard.press('Enter');
      await expect(focusedInput).not.toHaveAttribute('aria-label', previousLabel);
      await expect(focusedInput).toBeInViewport();
    }
  }

  test('moves the focus through every field while few are mounted', async ({ page }) => {
    test.slow();
    await page.getByRole('textbox').first().click();

    await moveToLastField(page);

    await expect(page.getByRole('textbox').last()).toBeFocused();
    expect(await page.getByRole('textbox').count()).toBeLessThan(FIELD_COUNT / 2);
  });

  test('returns to an invalid field whose card is unmounted', async ({ page }) => {
    // The list never unmounts its first cards.
    const label = await page
      .getByRole('textbox', { name: /^Media spend/ })
      .nth(9)
      .getAttribute('aria-label');
    await getInput(page, label).click();
    await typeText(page, label, '1.234');
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(getInput(page, label)).toHaveCount(0, { timeout: 300 });
    }).toPass();

    await pressButton(page, 'Save day');

    await expect(page.getByText('Media spend: Use at most 2 decimals')).toBeInViewport();
    await expect(getInput(page, label)).toBeFocused();
  });
});
