import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getLocalNoon } from '@/domain/dates';
import { NewerSchemaError } from '@/domain/errors';
import { pressButton } from '@/test/interactions';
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
  test('advances at midnight', async () => {
    const { clock } = await renderApp(repository);
    clock.getNow.mockReturnValue(getLocalNoon('2027-03-19'));

    await act(() => jest.advanceTimersByTimeAsync(HALF_DAY_MS));

    expect(screen.getByText('Feb 18 – Mar 19')).toBeOnTheScreen();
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
