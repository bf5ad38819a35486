import { screen } from '@testing-library/react-native';

import { addBudget, addCampaign, addChannel, addSpendEntry, APRIL, TODAY } from '@/test/builders';
import {
  openFirstCampaignForm,
  openPacingCard,
  openTab,
  pickDate,
  pressButton,
  pressButtonTwice,
  selectRadio,
  typeText,
} from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

let repository;

beforeEach(async () => {
  repository = await createOnboardedRepository();
});

async function renderNewForm() {
  await renderApp(repository);
  await openTab('Campaigns');
  await pressButton('Add campaign');
  await typeText('Name', 'Launch');
}

async function renderEditForm() {
  await renderApp(repository);
  await openFirstCampaignForm();
}

describe('new campaign', () => {
  test('opens the detail screen after a save', async () => {
    await addChannel(repository);
    await renderNewForm();

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Launch' })).toBeOnTheScreen();
  });

  test('writes one campaign for two taps on Save', async () => {
    await addChannel(repository);
    await renderNewForm();

    await pressButtonTwice('Save');

    expect(await repository.listCampaigns()).toHaveLength(1);
  });

  test('requires a channel', async () => {
    await renderNewForm();

    await pressButton('Save');

    expect(screen.getByText('Choose a channel')).toBeOnTheScreen();
  });

  test('selects a channel created from the channel field', async () => {
    await renderNewForm();

    await pressButton('Channel, Add a channel');
    await typeText('Name', 'TikTok');
    await pressButton('Save');
    await pressButton('Save');

    expect(await repository.listCampaigns()).toMatchObject([
      { name: 'Launch', channelName: 'TikTok' },
    ]);
  });

  test('rejects an end date before the start date', async () => {
    await renderNewForm();

    await pickDate(/^End date/, '2027-03-01');
    await pressButton('Save');

    expect(screen.getByText('The end date must be on or after the start date')).toBeOnTheScreen();
  });

  test('keeps the typed values when the write fails', async () => {
    await addChannel(repository);
    await renderNewForm();
    repository.failNextWrite();

    await pressButton('Save');

    expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Launch');
  });

  test('returns to the entry form that opened it', async () => {
    await addChannel(repository);
    await renderApp(repository);
    await pressButton('Add spend');

    await pressButton('Create a campaign');
    await typeText('Name', 'Launch');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Campaign, Launch' })).toBeOnTheScreen();
  });
});

test('clears the end date', async () => {
  const id = await addCampaign(repository, { endDate: '2027-06-30' });
  await renderEditForm();

  await pressButton('Clear end date');
  await pressButton('Save');

  expect(await repository.getCampaign(id)).toMatchObject({ endDate: null });
});

describe('campaign with a running budget', () => {
  let targetId;
  let budgetId;

  beforeEach(async () => {
    targetId = await addCampaign(repository);
    budgetId = await addBudget(repository, { targetId });
  });

  const listBudgets = () => repository.listTargetBudgets({ targetId, today: TODAY });

  test('updates the shown budget', async () => {
    await renderEditForm();

    await typeText('Budget amount', '7000');
    await pressButton('Save');

    expect(await listBudgets()).toMatchObject([{ id: budgetId, amountCents: 7000_00 }]);
  });

  test('adds a budget when the dates no longer overlap the shown one', async () => {
    await renderEditForm();

    await selectRadio('Next month');
    await pressButton('Save');

    expect(await listBudgets()).toMatchObject([{ id: budgetId }, APRIL]);
  });

  test('deletes the shown budget when its amount is cleared and the user confirms', async () => {
    await renderEditForm();

    await typeText('Budget amount', '');
    await pressButton('Save');
    await pressButton('Remove');

    expect(await listBudgets()).toEqual([]);
  });

  describe('when the dates overlap another budget', () => {
    beforeEach(async () => {
      await addBudget(repository, { targetId, amountCents: 500_00, ...APRIL });
      await renderEditForm();
      await selectRadio('Next month');
      await pressButton('Save');
    });

    test('names it in the confirmation', () => {
      expect(
        screen.getByText('This replaces the budget of $500.00 for Apr 1 – Apr 30.'),
      ).toBeOnTheScreen();
    });

    test('replaces it on confirmation', async () => {
      await pressButton('Replace');

      expect((await listBudgets())[1]).toMatchObject({ amountCents: 6000_00 });
    });

    test('keeps it on cancellation', async () => {
      await pressButton('Cancel');

      expect((await listBudgets())[1]).toMatchObject({ amountCents: 500_00 });
    });
  });

  test('lists the dependent records before a deletion', async () => {
    await addSpendEntry(repository, { campaignId: targetId });
    await renderEditForm();

    await pressButton('Delete campaign');

    expect(screen.getByText(/deletes 1 entry and 1 budget/)).toBeOnTheScreen();
  });

  test('pops every screen of the campaign and its budget after a deletion', async () => {
    await renderEditForm();
    await pressButton('Close');
    await openPacingCard();
    await pressButton('Open Spring sale');
    await pressButton('Edit campaign');

    await pressButton('Delete campaign');
    await pressButton('Delete');

    expect(screen.getByText('No campaigns yet')).toBeOnTheScreen();
  });
});
