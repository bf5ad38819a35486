import { screen } from '@testing-library/react-native';

import { addBudget, addCampaign, addChannel, addSpendEntry, TODAY } from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';
import {
  openFirstCampaignForm,
  openTab,
  pickOption,
  pressButton,
  selectRadio,
  typeText,
} from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

describe('first-use sequence', () => {
  let repository;

  beforeEach(async () => {
    repository = await createInMemoryRepository();
    await renderApp(repository);
    await pressButton('Add first channel');
  });

  test('stores the name, kind and colour', async () => {
    await typeText('Name', ' Newsletter ');
    await pickOption('Kind', 'Email');
    await selectRadio('Green');
    await pressButton('Save and continue');

    expect(await repository.listChannels()).toMatchObject([
      { name: 'Newsletter', kind: 'email', color: '#0F9170' },
    ]);
  });

  test('stores a budget for this month by default', async () => {
    await typeText('Name', 'Meta');
    await typeText('Budget amount', '3000');
    await pressButton('Save and continue');

    expect(await repository.listRunningBudgets({ today: TODAY })).toMatchObject([
      { targetType: 'channel', periodStart: '2027-03-01', periodEnd: '2027-03-31' },
    ]);
  });

  test('continues to step 2 after a save', async () => {
    await typeText('Name', 'Meta');
    await pressButton('Save and continue');

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });

  test('closes to the dashboard', async () => {
    await pressButton('Close');

    expect(screen.getByText('No data in this range')).toBeOnTheScreen();
  });
});

describe('existing channel', () => {
  let repository;
  let channelId;

  beforeEach(async () => {
    repository = await createOnboardedRepository();
    channelId = await addChannel(repository, { name: 'Meta' });
  });

  async function renderFromChannelDetail() {
    await renderApp(repository);
    await openTab('Channels');
    await pressButton(/^Meta/);
    await pressButton('Edit channel');
  }

  async function renderFromCampaignForm() {
    await renderApp(repository);
    await openFirstCampaignForm();
    await pressButton('Channel, Meta');
    await pressButton('Edit channel');
  }

  test('rejects the name of another channel in any case', async () => {
    await addChannel(repository, { name: 'café' });
    await renderFromChannelDetail();

    await typeText('Name', 'CAFÉ');
    await pressButton('Save');

    expect(screen.getByText('You already have a channel with this name')).toBeOnTheScreen();
  });

  test('accepts a case change of its own name', async () => {
    await renderFromChannelDetail();

    await typeText('Name', 'META');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'META' })).toBeOnTheScreen();
  });

  test('pops its detail screen after a deletion', async () => {
    await renderFromChannelDetail();

    await pressButton('Delete channel');
    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Channels' })).toBeOnTheScreen();
  });

  test('stays open when the deletion fails', async () => {
    await renderFromChannelDetail();
    repository.failNextWrite();

    await pressButton('Delete channel');
    await pressButton('Delete');

    expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Edit channel' })).toBeOnTheScreen();
  });

  describe('with a campaign', () => {
    let campaignId;

    beforeEach(async () => {
      campaignId = await addCampaign(repository, { channelId });
    });

    async function reassignAndDelete() {
      await pressButton('Delete channel');
      await pressButton('Move campaigns');
      await pressButton('TikTok');
      await pressButton('Move and delete');
    }

    test('lists the dependent records before a deletion', async () => {
      await addSpendEntry(repository, { campaignId });
      await addBudget(repository, { targetId: campaignId });
      await addBudget(repository, { targetType: 'channel', targetId: channelId });
      await renderFromChannelDetail();

      await pressButton('Delete channel');

      expect(screen.getByText(/deletes 1 campaign, 1 entry and 2 budgets/)).toBeOnTheScreen();
    });

    test('offers no reassignment without another channel', async () => {
      await renderFromChannelDetail();

      await pressButton('Delete channel');

      expect(screen.queryByText('Move campaigns')).not.toBeOnTheScreen();
    });

    test('reassigns the campaign', async () => {
      await addChannel(repository, { name: 'TikTok' });
      await renderFromChannelDetail();

      await reassignAndDelete();

      expect(await repository.listChannels()).toMatchObject([{ name: 'TikTok' }]);
      expect(await repository.listCampaigns()).toMatchObject([
        { id: campaignId, channelName: 'TikTok' },
      ]);
    });

    test('shows the reassignment in the open campaign form', async () => {
      await addChannel(repository, { name: 'TikTok' });
      await renderFromCampaignForm();

      await reassignAndDelete();

      expect(screen.getByRole('button', { name: 'Channel, TikTok' })).toBeOnTheScreen();
    });

    test('pops the screens of a campaign that is deleted with it', async () => {
      await renderFromCampaignForm();

      await pressButton('Delete channel');
      await pressButton('Delete campaigns too');

      expect(screen.getByText('No campaigns yet')).toBeOnTheScreen();
    });
  });
});
