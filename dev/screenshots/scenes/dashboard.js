import { failRepositoryMethod, pressButton, selectRadio } from '@/test/e2e/preview';

import { EXTREME, LEADS, SAMPLE, SINGLE } from './options';

export const dashboardScenes = [
  { name: 'onboarding' },
  { name: 'startup-error', options: { fault: 'open' } },
  { name: 'startup-newer-version', options: { fault: 'newerSchema' } },
  { name: 'dashboard', options: SAMPLE },
  { name: 'dashboard-first-use', open: (page) => pressButton(page, 'Skip for now') },
  { name: 'dashboard-one-day', options: SINGLE },
  { name: 'dashboard-extreme', options: EXTREME },
  { name: 'dashboard-leads', options: LEADS },
  {
    name: 'dashboard-weeks',
    options: SAMPLE,
    async open(page) {
      await selectRadio(page, '90d');
      await selectRadio(page, 'Week');
    },
  },
  {
    name: 'dashboard-three-years',
    options: { dataset: 'entries30k' },
    async open(page) {
      await selectRadio(page, 'Custom');
      await page.getByRole('button', { name: /^From, / }).click();
      await pressButton(page, 'Previous year');
      await pressButton(page, 'Previous year');
      await pressButton(page, 'Monday, February 3, 2025');
      await pressButton(page, 'Show these dates');
    },
  },
  {
    name: 'dashboard-channel-filter',
    options: EXTREME,
    async open(page) {
      await pressButton(page, 'Channel filter, All channels');
      await page.getByRole('dialog').getByRole('radio').last().click();
      await page.getByRole('button', { name: /^Channel filter/ }).click();
    },
  },
  { name: 'breakdown', options: SAMPLE, open: (page) => pressButton(page, 'Breakdown') },
  {
    name: 'breakdown-extreme',
    options: EXTREME,
    async open(page) {
      await selectRadio(page, 'Week');
      await pressButton(page, 'Breakdown');
    },
  },
  {
    name: 'breakdown-entries',
    options: SAMPLE,
    async open(page) {
      await pressButton(page, 'Breakdown');
      await page.getByRole('button', { name: /^Wed, Mar 17: / }).click();
    },
  },
  { name: 'dashboard-add-menu', options: SAMPLE, open: (page) => pressButton(page, 'Add figures') },
  { name: 'dashboard-range-sheet', options: SAMPLE, open: (page) => selectRadio(page, 'Custom') },
  {
    name: 'breakdown-loading',
    options: SAMPLE,
    async open(page) {
      await page.getByRole('slider').waitFor();
      await page.evaluate(() => {
        globalThis.previewRepository.getSpendByCategory = () => new Promise(() => {});
      });
      await pressButton(page, 'Breakdown');
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'dashboard-read-error',
    options: SAMPLE,
    async open(page) {
      await failRepositoryMethod(page, 'listBuckets');
      await selectRadio(page, '7d');
    },
  },
];
