import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { getLocalNoon } from '@/domain/dates';
import { NewerSchemaError } from '@/domain/errors';
import { addBudget, addCampaign, TODAY } from '@/test/builders';
import { openAddMenuOption, openTab, pressButton, typeText } from '@/test/interactions';
import { createOnboardedRepository, flushUpdates, renderApp } from '@/test/renderApp';

const HALF_DAY_MS = 12 * 60 * 60 * 1000;

let repository;

beforeEach(async () => {
  repository = await createOnboardedRepository();
});

describe('start-up errors', () => {
  test('explains a database that a newer version wrote', async () => {
    const openRepository = () => Promise.reject(new NewerSchemaError(2, 1));

    await renderApp(repository, { services: { openRepository } });

    expect(screen.getByText('Update Spendlight')).toBeOnTheScreen();
  });

  test('opens the database on retry after a failure', async () => {
    const openRepository = jest
      .fn(async () => repository)
      .mockRejectedValueOnce(new Error('Injected open failure'));
    await renderApp(repository, { services: { openRepository } });

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  test('shows the error screen after a render error', async () => {
    // React reports the caught error through console.error.
    console.error.mockImplementationOnce(() => {});

    await renderApp(repository, { locale: { languageTag: 'invalid tag' } });
    console.error.mockClear();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});

describe('today', () => {
  async function advanceToNextDay(clock) {
    clock.getNow.mockReturnValue(getLocalNoon('2027-03-19'));
    await act(() => jest.advanceTimersByTimeAsync(HALF_DAY_MS));
    await flushUpdates();
  }

  test('advances at midnight', async () => {
    const { clock } = await renderApp(repository);

    await advanceToNextDay(clock);

    expect(screen.getByText('Feb 18 – Mar 19')).toBeOnTheScreen();
  });

  test('moves an ended campaign out of the Active filter at midnight', async () => {
    await addCampaign(repository, { endDate: TODAY });
    const { clock } = await renderApp(repository);
    await openTab('Campaigns');

    await advanceToNextDay(clock);

    expect(screen.getByText('No active campaigns')).toBeOnTheScreen();
  });

  test('advances pacing at midnight', async () => {
    await addBudget(repository, { targetId: await addCampaign(repository) });
    const { clock } = await renderApp(repository);

    await advanceToNextDay(clock);

    expect(screen.getByText('Day 19 of 31')).toBeOnTheScreen();
  });

  test('is the default date of an entry added after midnight', async () => {
    await addCampaign(repository);
    const { clock } = await renderApp(repository);
    await advanceToNextDay(clock);

    await openAddMenuOption('Add spend');
    await typeText('Amount', '10');
    await pressButton('Save');

    expect(await repository.listEntries({})).toMatchObject([{ date: '2027-03-19' }]);
  });

  test('updates on return to the foreground', async () => {
    AppState.addEventListener.mockClear();
    const { clock } = await renderApp(repository);
    clock.getNow.mockReturnValue(getLocalNoon('2027-03-25'));

    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await flushUpdates();

    expect(screen.getByText('Feb 24 – Mar 25')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('hardware back button', () => {
    async function pressHardwareBack() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await flushUpdates();
    }

    beforeEach(async () => {
      await addCampaign(repository);
      await renderApp(repository);
      await openAddMenuOption('Add spend');
    });

    test('closes a sheet and keeps the form below it open', async () => {
      await pressButton('Campaign, Spring sale');

      await pressHardwareBack();

      expect(screen.queryByRole('button', { name: 'New campaign' })).toBeNull();
      expect(screen.getByRole('heading', { name: 'Add spend' })).toBeOnTheScreen();
    });

    test('requests confirmation before leaving a changed form', async () => {
      await typeText('Amount', '10');

      await pressHardwareBack();

      expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });

    test('cancels a dialog', async () => {
      await typeText('Amount', '10');
      await pressButton('Close');

      await pressHardwareBack();

      expect(screen.queryByText('Discard changes?')).toBeNull();
      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10');
    });
  });
}
