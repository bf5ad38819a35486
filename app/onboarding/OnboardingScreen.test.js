import { screen } from '@testing-library/react-native';

import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';
import { pickOption, pressButton, selectRadio } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

let repository;

beforeEach(async () => {
  repository = await createInMemoryRepository();
});

test('stores the currency and week start of the device by default', async () => {
  await renderApp(repository, { locale: { currencyCode: 'GBP', weekStart: 1 } });

  await pressButton('Skip for now');

  expect(await repository.getSettings()).toMatchObject({ currency: 'GBP', weekStart: 1 });
});

test('defaults to USD when the device has no currency', async () => {
  await renderApp(repository, { locale: { currencyCode: null } });

  await pressButton('Skip for now');

  expect(await repository.getSettings()).toMatchObject({ currency: 'USD' });
});

test('stores the chosen currency and conversion event', async () => {
  await renderApp(repository);

  await pickOption('Currency', 'EUR · Euro');
  await selectRadio('Leads');
  await pressButton('Skip for now');

  expect(await repository.getSettings()).toMatchObject({
    currency: 'EUR',
    conversionEvent: 'leads',
  });
});

test('stays open with an error when the write fails', async () => {
  await renderApp(repository);
  repository.failNextWrite();

  await pressButton('Skip for now');

  expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Skip for now' })).toBeOnTheScreen();
});

test('plays haptic feedback after a write', async () => {
  const { haptics } = await renderApp(repository);

  await pressButton('Skip for now');

  expect(haptics.playConfirmation).toHaveBeenCalledTimes(1);
});

test('plays no haptic feedback after a failed write', async () => {
  const { haptics } = await renderApp(repository);
  repository.failNextWrite();

  await pressButton('Skip for now');

  expect(haptics.playConfirmation).not.toHaveBeenCalled();
});
