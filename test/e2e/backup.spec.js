import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { chooseFile } from './chooseFile';
import { openPreview, openTab, pressButton, test } from './preview';

async function exportBackup(page) {
  await openTab(page, 'Settings');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export all data');
  return (await downloadPromise).path();
}

test('check 11: a downloaded backup restores all records and totals after an erase', async ({
  page,
}) => {
  await openPreview(page, { dataset: 'sample' });
  const kpiTiles = page.getByTestId(/^kpi-/);
  await expect(page.getByTestId('kpi-spend')).toContainText('$');
  const expectedKpiTexts = await kpiTiles.allTextContents();
  const backupPath = await exportBackup(page);

  await pressButton(page, 'Erase all data');
  await pressButton(page, 'Erase everything');
  await pressButton(page, 'Restore a backup');
  await chooseFile(page, backupPath);
  await pressButton(page, 'Import');

  await expect(kpiTiles).toHaveText(expectedKpiTexts);
  const secondBackupPath = await exportBackup(page);
  expect(await readFile(secondBackupPath, 'utf8')).toBe(await readFile(backupPath, 'utf8'));
});
