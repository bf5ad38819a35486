import { chooseFile } from '@/test/e2e/chooseFile';
import { failRepositoryMethod, openTab, pressButton } from '@/test/e2e/preview';

import { EXTREME, LEADS, SAMPLE, SINGLE } from './options';

const BACKUP_PATH = 'test/fixtures/backup-v1.json';

async function pressSettingsRow(page, name) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

async function chooseBackup(page, file = BACKUP_PATH) {
  await pressSettingsRow(page, 'Import a backup');
  await chooseFile(page, file);
}

/** Makes the repository method methodName stay pending, after reporting 40% if it has onProgress. */
function suspendRepositoryMethod(page, methodName) {
  return page.evaluate((name) => {
    globalThis.previewRepository[name] = (_, options) =>
      new Promise(() => options?.onProgress(0.4));
  }, methodName);
}

export const settingsScenes = [
  { name: 'settings', options: SAMPLE, open: (page) => openTab(page, 'Settings') },
  {
    name: 'settings-currency-dialog',
    options: LEADS,
    async open(page) {
      await openTab(page, 'Settings');
      await page.getByRole('combobox', { name: 'Currency' }).selectOption('CHF');
    },
  },
  {
    name: 'settings-erase-dialog',
    options: SAMPLE,
    open: (page) => pressSettingsRow(page, 'Erase all data'),
  },
  {
    name: 'settings-calculations',
    options: SINGLE,
    open: (page) => pressSettingsRow(page, 'How figures are calculated'),
  },
  { name: 'restore', open: (page) => pressButton(page, 'Restore a backup') },
  {
    name: 'restore-first-use',
    async open(page) {
      await pressButton(page, 'Restore a backup');
      await chooseFile(page, BACKUP_PATH);
    },
  },
  { name: 'restore-summary', options: SAMPLE, open: chooseBackup },
  {
    name: 'restore-invalid-file',
    options: SINGLE,
    open: (page) => chooseBackup(page, 'package.json'),
  },
  {
    name: 'restore-progress',
    options: SINGLE,
    async open(page) {
      await chooseBackup(page);
      await suspendRepositoryMethod(page, 'replaceAllRecords');
      await pressButton(page, 'Import');
    },
  },
  { name: 'report', options: SAMPLE, open: (page) => pressButton(page, 'Share report') },
  {
    name: 'report-progress',
    options: EXTREME,
    async open(page) {
      await pressButton(page, 'Share report');
      await suspendRepositoryMethod(page, 'getTotalsByBucketKey');
      await pressButton(page, 'CSV spreadsheet');
    },
  },
  {
    name: 'report-error',
    options: SAMPLE,
    async open(page) {
      await pressButton(page, 'Share report');
      await failRepositoryMethod(page, 'getTotalsByBucketKey');
      await pressButton(page, 'CSV spreadsheet');
    },
  },
];
