import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { openPreview, pressButton, test } from './preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page, { dataset: 'extreme' });
  await pressButton(page, 'Share report');
});

test('the downloaded CSV keeps accents and escapes a formula', async ({ page }) => {
  const downloadPromise = page.waitForEvent('download');

  await pressButton(page, 'CSV spreadsheet');

  const text = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(text).toContain('"Café newsletter 日本語');
  expect(text).toContain(`"'=1+1"`);
});

test('the printed document shows a name with markup as text', async ({ page }) => {
  await pressButton(page, 'PDF report');

  await expect(page.frameLocator('iframe').locator('table').last()).toContainText('<b>Sale</b>');
});
