import { screen } from '@testing-library/react-native';

import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

let repository;

beforeEach(async () => {
  repository = await createInMemoryRepository();
  await renderApp(repository);
});

test('check 1: a fresh install opens onboarding', () => {
  expect(screen.getByRole('button', { name: 'Add first channel' })).toBeOnTheScreen();
});

test('check 1: the dashboard shows its empty state after onboarding', async () => {
  await pressButton('Skip for now');

  expect(screen.getByText('No data in this range')).toBeOnTheScreen();
});

test('check 1: a restart after onboarding opens the dashboard', async () => {
  await pressButton('Skip for now');
  screen.unmount();

  await renderApp(repository);

  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});
