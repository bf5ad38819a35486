// These tests check the calls to mocked native modules, and not a device's response to them.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from './files';
import { printer } from './printer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV = { fileName: 'report.csv', mimeType: 'text/csv' };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('shareText shares the UTF-8 bytes of text, with its byte-order mark', async () => {
  await files.shareText({ ...CSV, text: '\ufeffé' });

  expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

test('shareText overwrites a file with the same fileName', async () => {
  await files.shareText({ ...CSV, text: 'first' });

  await files.shareText({ ...CSV, text: '2' });

  expect(await getSharedFile().text()).toBe('2');
});

test('sharePdf shares the decoded PDF as fileName', async () => {
  printToFileAsync.mockResolvedValue({ base64: btoa('%PDF') });

  await printer.sharePdf({ fileName: 'report.pdf', html: '', page: {} });

  const file = getSharedFile();
  expect([file.name, await file.text()]).toEqual(['report.pdf', '%PDF']);
});

test('pickFile returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('pickFile accepts any type, and copies to the cache on iOS only', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await files.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: Platform.OS === 'ios',
  });
});

test('clearCache deletes a shared file', async () => {
  await files.shareText({ ...CSV, text: '1' });

  await files.clearCache();

  expect(getSharedFile().exists).toBe(false);
});

test("clearCache deletes the picker's copies", async () => {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create();

  await files.clearCache();

  expect(directory.exists).toBe(false);
});
