import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { MAX_BACKUP_BYTES } from '@/constants/limits';
import { updateViewState, useViewStore } from '@/context/viewStore';
import { countCollections } from '@/domain/backup/format';
import { readFixture, readFixtureRecords } from '@/test/backupFixtures';
import { addCampaign } from '@/test/builders';
import { createPickedFile } from '@/test/fakes/createFakeFiles';
import { openTab, pressButton } from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

const BACKUP_TEXT = readFixture('backup-v1.json');
const BACKUP_COUNTS = countCollections(readFixtureRecords());

let repository;
let files;
let initialRecords;

beforeEach(async () => {
  repository = await createOnboardedRepository();
  await addCampaign(repository);
  initialRecords = await repository.readAllRecords();
  ({ files } = await renderApp(repository));
  await openTab('Settings');
  await pressButton('Import a backup');
});

function chooseFile(file, buttonName = 'Choose file') {
  files.pickFile.mockResolvedValue(file);
  return pressButton(buttonName);
}

describe('a valid file', () => {
  beforeEach(() => chooseFile(createPickedFile(BACKUP_TEXT)));

  test('is summarised beside the current counts', () => {
    const label = `Campaigns: ${BACKUP_COUNTS.campaigns} in the file, 1 on this phone`;

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('changes nothing before Import', async () => {
    expect(await repository.readAllRecords()).toEqual(initialRecords);
  });

  test('stays selected when a second picker is cancelled', async () => {
    await chooseFile(null, 'Choose another file');

    expect(screen.getByText('backup.json')).toBeOnTheScreen();
  });

  test('replaces all records on Import', async () => {
    await pressButton('Import');

    expect(await repository.countRecords()).toEqual(BACKUP_COUNTS);
  });

  test('opens the dashboard on Import', async () => {
    await pressButton('Import');

    expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  test('resets the view state on Import', async () => {
    act(() => updateViewState({ campaignSort: 'name' }));

    await pressButton('Import');

    expect(useViewStore.getState()).toEqual(useViewStore.getInitialState());
  });

  test('reports a failed write and keeps the previous records', async () => {
    repository.failNextWrite();

    await pressButton('Import');

    expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
    expect(await repository.readAllRecords()).toEqual(initialRecords);
  });
});

describe('a pending write', () => {
  let addListenerSpy;

  beforeEach(async () => {
    await chooseFile(createPickedFile(BACKUP_TEXT));
    addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    repository.replaceAllRecords = (records, { onProgress }) => new Promise(() => onProgress(0.4));
    await pressButton('Import');
  });

  afterEach(() => addListenerSpy.mockRestore());

  test('shows its progress', () => {
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  test('covers the Back button', () => {
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('consumes the hardware back event', () => {
      const [, handleBackPress] = addListenerSpy.mock.lastCall;

      expect(handleBackPress()).toBe(true);
    });
  }
});

test('a cancelled picker shows no error', async () => {
  await chooseFile(null);

  expect(screen.getByText('Bring your data back')).toBeOnTheScreen();
});

test.each([
  ['The file is empty', ''],
  ['The file is incomplete or damaged', BACKUP_TEXT.slice(0, 500)],
  ['Not a Spendlight backup', '{"name":"other"}'],
  ['Made by a newer version', JSON.stringify({ ...JSON.parse(BACKUP_TEXT), version: 2 })],
])('an invalid file is refused with the cause "%s"', async (cause, text) => {
  await chooseFile(createPickedFile(text));

  expect(screen.getByText('File not recognised')).toBeOnTheScreen();
  expect(screen.getByText(cause, { exact: false })).toBeOnTheScreen();
});

test('a file over MAX_BACKUP_BYTES is refused without a read', async () => {
  const file = createPickedFile(BACKUP_TEXT, { byteCount: MAX_BACKUP_BYTES + 1 });

  await chooseFile(file);

  expect(screen.getByText(/Larger than 100 MB/)).toBeOnTheScreen();
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a read failure is not reported as an invalid file', async () => {
  await chooseFile(createPickedFile('', { readBytes: () => Promise.reject(new Error('EIO')) }));

  expect(screen.getByText('Could not open the file')).toBeOnTheScreen();
});
