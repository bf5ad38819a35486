import { screen } from '@testing-library/react-native';

import { addCampaign, addChannel } from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';
import { openAddMenuOption, pressButton, typeText } from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

async function submitNameForm(name) {
  await typeText('Name', name);
  await pressButton(/^(Save|Continue)/);
}

test('offers to create the first campaign, and returns with it selected', async () => {
  const repository = await createOnboardedRepository();
  await addChannel(repository);
  await renderApp(repository);
  await openAddMenuOption('Add spend');

  await pressButton('Create a campaign');
  await submitNameForm('Launch');

  expect(screen.getByRole('button', { name: 'Campaign, Launch' })).toBeOnTheScreen();
});

test('"New campaign" returns with the campaign selected and the typed amount kept', async () => {
  const repository = await createOnboardedRepository();
  await addCampaign(repository);
  await renderApp(repository);
  await openAddMenuOption('Add spend');
  await typeText('Amount', '10');

  await pressButton('Campaign, Spring sale');
  await pressButton('New campaign');
  await submitNameForm('Launch');

  expect(screen.getByRole('button', { name: 'Campaign, Launch' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10');
});

test('the toast after the first spend opens the result form', async () => {
  await renderApp(await createInMemoryRepository());
  await pressButton('Add first channel');
  await submitNameForm('Meta');
  await submitNameForm('Launch');
  await typeText('Amount', '10');
  await pressButton('Save');

  await pressButton('Add result');

  expect(screen.getByLabelText('Quantity')).toBeOnTheScreen();
});

test('the toast after the first spend keeps a spend form that is open by then', async () => {
  await renderApp(await createInMemoryRepository());
  await pressButton('Add first channel');
  await submitNameForm('Meta');
  await submitNameForm('Launch');
  await typeText('Amount', '10');
  await pressButton('Save');
  await openAddMenuOption('Add spend');
  await typeText('Amount', '5');

  await pressButton('Add result');
  await pressButton('Close');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
});
