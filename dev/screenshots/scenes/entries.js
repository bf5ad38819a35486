import { failRepositoryMethod, pressButton, selectRadio, typeText } from '@/test/e2e/preview';

import { EXTREME, LEADS, SAMPLE, SINGLE } from './options';

/** Returns a scene that chooses optionLabel in the dashboard's add menu, and then runs interact. */
function createScene(name, options, optionLabel, interact) {
  return {
    name,
    options,
    async open(page) {
      if (!options) await pressButton(page, 'Skip for now');
      await pressButton(page, 'Add figures');
      await pressButton(page, optionLabel);
      await interact?.(page);
    },
  };
}

/** Saves a week's spend from the open form, and opens its entry for today. */
async function openBatchEntry(page) {
  await typeText(page, 'Amount', '700.07');
  await pressButton(page, 'Spread over dates');
  await pressButton(page, 'Save');
  await pressButton(page, 'Breakdown');
  await pressButton(page, /^Thu, Mar 18: /);
  await pressButton(page, /Spread$/);
}

export const entryScenes = [
  createScene('entry-spend', SAMPLE, 'Add spend', (page) => typeText(page, 'Amount', '265.00')),
  createScene('entry-no-campaign', undefined, 'Add spend'),
  createScene('entry-campaign-sheet', SAMPLE, 'Add spend', (page) =>
    pressButton(page, /^Campaign, /),
  ),
  createScene('entry-result-errors', LEADS, 'Add result', async (page) => {
    await selectRadio(page, 'Sales');
    await typeText(page, 'Revenue', '12,345');
    await pressButton(page, 'Save');
  }),
  createScene('entry-result-extreme', EXTREME, 'Add result', async (page) => {
    await typeText(page, 'Quantity', '999999999');
    await typeText(page, 'Revenue', '999999999.00');
    await pressButton(page, 'Spread over dates');
  }),
  createScene('entry-spread', SINGLE, 'Add spend', async (page) => {
    await typeText(page, 'Amount', '1500');
    await selectRadio(page, 'Agency');
    await pressButton(page, 'Spread over dates');
    await selectRadio(page, 'This month');
  }),
  createScene('entry-edit-batch', SINGLE, 'Add spend', openBatchEntry),
  createScene('entry-edit-whole-batch', SINGLE, 'Add spend', async (page) => {
    await openBatchEntry(page);
    await pressButton(page, 'Edit all 7 days');
  }),
  createScene('entry-duplicate', SINGLE, 'Add spend', async (page) => {
    await openBatchEntry(page);
    await pressButton(page, 'Duplicate');
  }),
  createScene('entry-delete-batch', SINGLE, 'Add spend', async (page) => {
    await openBatchEntry(page);
    await pressButton(page, 'Delete entry');
  }),
  createScene('entry-identical-save-error', SINGLE, 'Add spend', async (page) => {
    await typeText(page, 'Amount', '100');
    await failRepositoryMethod(page, 'addEntries');
    await pressButton(page, 'Save');
  }),
  createScene('daily-log-several-entries', SINGLE, 'Add result', async (page) => {
    await typeText(page, 'Quantity', '3');
    await typeText(page, 'Revenue', '210.50');
    await pressButton(page, 'Save');
    await pressButton(page, 'Add figures');
    await pressButton(page, 'Daily log');
  }),
  createScene('daily-log-unsaved', SINGLE, 'Daily log', async (page) => {
    await typeText(page, 'Media spend, Spring sale', '120');
    await selectRadio(page, 'Yesterday');
  }),
  createScene('daily-log', SAMPLE, 'Daily log', (page) =>
    selectRadio(page, 'Yesterday, has entries'),
  ),
  createScene('daily-log-errors', SAMPLE, 'Daily log', async (page) => {
    await pressButton(page, 'Show clicks and more');
    await typeText(page, 'Media spend, Retargeting banners', '1.234');
    await typeText(page, 'Sales, Retargeting banners', '');
    await typeText(page, 'Revenue, Retargeting banners', '80');
    await pressButton(page, 'Save day');
  }),
  createScene('daily-log-leads', LEADS, 'Daily log'),
  createScene('daily-log-extreme', EXTREME, 'Daily log'),
  createScene('daily-log-nothing-running', SINGLE, 'Daily log', (page) =>
    selectRadio(page, 'Yesterday'),
  ),
];
