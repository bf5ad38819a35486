import { failRepositoryMethod, pressButton, selectRadio, typeText } from '@/test/e2e/preview';

const SAMPLE = { dataset: 'sample' };
const EXTREME = { dataset: 'extreme' };
const LEADS = { dataset: 'leads', locale: 'de-DE' };

/** Returns a scene that chooses optionLabel in the dashboard's add menu, and then runs interact. */
function createScene(name, options, optionLabel, interact) {
  return {
    name,
    options,
    async open(page) {
      if (!options) await pressButton(page, 'Skip for now');
      await pressButton(page, 'Add figures');
      await page.getByRole('dialog').getByRole('button', { name: optionLabel }).click();
      await interact?.(page);
    },
  };
}

export const entryScenes = [
  createScene('entry-spend', SAMPLE, 'Add spend', (page) => typeText(page, 'Amount', '265.00')),
  createScene('entry-no-campaign', undefined, 'Add spend'),
  createScene('entry-campaign-sheet', SAMPLE, 'Add spend', (page) =>
    page.getByRole('button', { name: /^Campaign, / }).click(),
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
  createScene('entry-spread', { dataset: 'single' }, 'Add spend', async (page) => {
    await typeText(page, 'Amount', '1500');
    await selectRadio(page, 'Agency');
    await pressButton(page, 'Spread over dates');
    await selectRadio(page, 'This month');
  }),
  createScene('entry-identical-save-error', { dataset: 'single' }, 'Add spend', async (page) => {
    await typeText(page, 'Amount', '100');
    await failRepositoryMethod(page, 'addEntries');
    await pressButton(page, 'Save');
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
  createScene('daily-log-nothing-running', { dataset: 'single' }, 'Daily log', (page) =>
    selectRadio(page, 'Yesterday'),
  ),
];
