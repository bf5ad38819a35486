import { act, screen } from '@testing-library/react-native';

import { updateViewState, useViewStore } from '@/context/viewStore';
import { addCampaign, addResultEntry, addSpendEntry } from '@/test/builders';
import { getKpiTile, openTab, pickOption, pressButton } from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

let repository;
let campaignId;

beforeEach(async () => {
  repository = await createOnboardedRepository();
  campaignId = await addCampaign(repository);
});

async function openSettings() {
  const services = await renderApp(repository);
  await openTab('Settings');
  return services;
}

describe('preferences', () => {
  test('changes the currency without a dialog when no amount exists', async () => {
    await openSettings();

    await pickOption('Currency', 'EUR · Euro');

    expect(await repository.getSettings()).toMatchObject({ currency: 'EUR' });
  });

  test('relabels dashboard amounts after a confirmed currency change', async () => {
    await addSpendEntry(repository, { campaignId, amountCents: 10000 });
    await openSettings();

    await pickOption('Currency', 'EUR · Euro');
    await pressButton('Change currency');
    await openTab('Dashboard');

    expect(getKpiTile('spend').getByText('€100')).toBeOnTheScreen();
  });

  test('keeps the currency when the dialog is cancelled', async () => {
    await addSpendEntry(repository, { campaignId });
    await openSettings();

    await pickOption('Currency', 'EUR · Euro');
    await pressButton('Cancel');

    expect(await repository.getSettings()).toMatchObject({ currency: 'USD' });
  });

  test('recounts dashboard conversions after a conversion event change', async () => {
    await addResultEntry(repository, { campaignId, type: 'leads', quantity: 7 });
    await openSettings();

    await pickOption('Conversion event', 'Leads');
    await openTab('Dashboard');

    expect(getKpiTile('conversions').getByText('7')).toBeOnTheScreen();
  });

  test('stores Sunday as weekStart 0', async () => {
    await openSettings();

    await pickOption('Week starts on', 'Sunday');

    expect(await repository.getSettings()).toMatchObject({ weekStart: 0 });
  });

  test('reports a failed write', async () => {
    await openSettings();
    repository.failNextWrite();

    await pickOption('Week starts on', 'Sunday');

    expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
  });
});

describe('about', () => {
  test('shows services.appVersion', async () => {
    await openSettings();

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });

  test('opens the calculations page', async () => {
    await openSettings();

    await pressButton('How figures are calculated');

    expect(screen.getByText('Spend ÷ conversions.')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('shares a JSON file named with the current date', async () => {
    const { files } = await openSettings();

    await pressButton('Export all data');

    expect(files.shareText.mock.lastCall[0]).toMatchObject({
      fileName: 'spendlight-backup-2027-03-18.json',
      mimeType: 'application/json',
    });
  });

  test('shows progress while the read is pending', async () => {
    await openSettings();
    repository.readAllRecords = () => new Promise(() => {});

    await pressButton('Export all data');

    expect(screen.getByRole('progressbar', { name: 'Preparing your backup' })).toBeOnTheScreen();
  });

  test('ignores a second press while the share sheet is open', async () => {
    const { files } = await openSettings();
    files.shareText.mockReturnValue(new Promise(() => {}));

    await pressButton('Export all data');
    await pressButton('Export all data');

    expect(files.shareText).toHaveBeenCalledTimes(1);
  });

  test('reports a failed file write', async () => {
    const { files } = await openSettings();
    files.shareText.mockRejectedValue(new Error('No space left on device'));

    await pressButton('Export all data');

    expect(screen.getByText('Could not export — try again')).toBeOnTheScreen();
  });
});

describe('erase', () => {
  let files;

  beforeEach(async () => {
    await addSpendEntry(repository, { campaignId });
    ({ files } = await openSettings());
    await pressButton('Erase all data');
  });

  test('lists the records that will be deleted', () => {
    expect(
      screen.getByText(/deletes 1 channel, 1 campaign, 1 spend entry and your settings/),
    ).toBeOnTheScreen();
  });

  test('deletes nothing when cancelled', async () => {
    await pressButton('Cancel');

    expect(await repository.countRecords()).toMatchObject({ spendEntries: 1 });
  });

  test('returns to onboarding', async () => {
    await pressButton('Erase everything');

    expect(screen.getByRole('button', { name: 'Add first channel' })).toBeOnTheScreen();
  });

  test('clears the file cache', async () => {
    await pressButton('Erase everything');

    expect(files.clearCache).toHaveBeenCalledTimes(1);
  });

  test('resets the view state', async () => {
    act(() => updateViewState({ campaignSort: 'name' }));

    await pressButton('Erase everything');

    expect(useViewStore.getState()).toEqual(useViewStore.getInitialState());
  });

  test('deletes nothing after the export until it is confirmed again', async () => {
    await pressButton('Export a backup first');

    expect(screen.getByText('Is your backup safe?')).toBeOnTheScreen();
    expect(await repository.countRecords()).toMatchObject({ spendEntries: 1 });
  });

  test('stops when the export fails', async () => {
    files.shareText.mockRejectedValue(new Error('No space left on device'));

    await pressButton('Export a backup first');

    expect(screen.queryByRole('button', { name: 'Erase everything' })).toBeNull();
  });

  test('keeps the records and the cache when the write fails', async () => {
    repository.failNextWrite();

    await pressButton('Erase everything');

    expect(await repository.countRecords()).toMatchObject({ spendEntries: 1 });
    expect(files.clearCache).not.toHaveBeenCalled();
  });

  test('reports a cache that could not be cleared', async () => {
    files.clearCache.mockRejectedValue(new Error('Permission denied'));

    await pressButton('Erase everything');

    expect(screen.getByText(/some exported files could not be removed/)).toBeOnTheScreen();
  });
});
