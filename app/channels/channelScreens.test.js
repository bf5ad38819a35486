import { act, screen } from '@testing-library/react-native';

import {
  addBudget,
  addCampaign,
  addChannel,
  addChannelWithTotals,
  addDayTotals,
  addResultEntry,
  addSpendEntry,
  FEBRUARY,
  getDateDaysAgo,
} from '@/test/builders';
import { fireAndFlush, getKpiTile, openTab, pressButton, selectRadio } from '@/test/interactions';
import { createOnboardedRepository, flushUpdates, renderApp } from '@/test/renderApp';

let repository;

async function openChannels() {
  await renderApp(repository);
  await openTab('Channels');
}

/** Stores channels whose spend rises in the order of names, and returns their ids. */
async function addChannels(names) {
  const ids = [];
  for (const [index, name] of names.entries()) {
    const totals = { spendCents: (index + 1) * 100_00, revenueCents: 800_00 };
    ids.push(await addChannelWithTotals(repository, name, totals));
  }
  return ids;
}

beforeEach(async () => {
  repository = await createOnboardedRepository();
});

describe('Channels', () => {
  test('opens the channel form from the empty state', async () => {
    await openChannels();

    await pressButton('Add channel');

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  test('follows the chosen range', async () => {
    const totals = { date: getDateDaysAgo(10), spendCents: 100_00, revenueCents: 300_00 };
    await addChannelWithTotals(repository, 'Meta', totals);
    await openChannels();

    await pressButton('Date range, Last 30 days');
    await selectRadio('Last 7 days');

    expect(screen.getByText('No activity')).toBeOnTheScreen();
  });

  test.each([
    ['shows the break-even warning at a ROAS just below 1', 99_99, 1],
    ['omits the break-even warning at a ROAS of exactly 1', 100_00, 0],
  ])('%s', async (_, revenueCents, expectedCount) => {
    await addChannelWithTotals(repository, 'Meta', { spendCents: 100_00, revenueCents });

    await openChannels();

    expect(screen.queryAllByText('Below break-even')).toHaveLength(expectedCount);
  });

  test('shows cost per lead and lead share for leads without revenue', async () => {
    repository = await createOnboardedRepository({ conversionEvent: 'leads' });
    const campaignId = await addCampaign(repository);
    await addSpendEntry(repository, { campaignId, amountCents: 100_00 });
    await addResultEntry(repository, { campaignId, type: 'leads', quantity: 8 });

    await openChannels();

    expect(screen.getByLabelText('Per lead $12.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lead share 100%')).toBeOnTheScreen();
  });
});

describe('channel detail', () => {
  let emailChannelId;

  async function openChannel(name) {
    await openChannels();
    await pressButton(name);
  }

  beforeEach(async () => {
    [{ channelId: emailChannelId }] = await addChannels(['Email', 'Meta']);
  });

  test("totals only the channel's entries", async () => {
    await openChannel('Email');

    expect(getKpiTile('spend').getByText('$100')).toBeOnTheScreen();
  });

  test("lists only the channel's campaigns", async () => {
    await openChannel('Email');

    expect(screen.getByTestId('campaign-card')).toHaveTextContent(/Email campaign/);
  });

  test("omits other channels' signals", async () => {
    await openChannel('Meta');

    expect(screen.getByText('All is well')).toBeOnTheScreen();
  });

  test('lists an ended budget with its final status', async () => {
    await addBudget(repository, { ...FEBRUARY, targetType: 'channel', targetId: emailChannelId });

    await openChannel('Email');

    expect(screen.getByRole('button', { name: /^Feb.*Under$/ })).toBeOnTheScreen();
  });

  test('opens the campaign form with the channel selected', async () => {
    await addChannel(repository, { name: 'Radio' });
    await openChannel('Radio');

    await pressButton('Add campaign');

    expect(screen.getByRole('button', { name: 'Channel, Radio' })).toBeOnTheScreen();
  });

  test('reports the deletion of its channel', async () => {
    await openChannel('Email');

    await act(() => repository.deleteChannelWithCampaigns(emailChannelId));
    await flushUpdates();

    expect(screen.getByText('Channel deleted')).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  async function openCompare() {
    await openChannels();
    await pressButton('Compare');
  }

  function listColumnLabels() {
    return screen.getAllByLabelText(/^Open /).map(({ props }) => props.accessibilityLabel);
  }

  function toggleChannel(name) {
    return fireAndFlush(screen.getByRole('checkbox', { name }), 'press');
  }

  test('asks for a second channel', async () => {
    await addChannels(['A']);

    await openCompare();

    expect(screen.getByText('Comparing takes two channels')).toBeOnTheScreen();
  });

  test('starts with the four channels with the highest spend', async () => {
    await addChannels(['A', 'B', 'C', 'D', 'E']);

    await openCompare();

    expect(listColumnLabels()).toEqual(['Open E', 'Open D', 'Open C', 'Open B']);
  });

  test("marks the best CTR from each channel's clicks and impressions", async () => {
    for (const [index, { campaignId }] of (await addChannels(['A', 'B'])).entries()) {
      await addResultEntry(repository, { campaignId, type: 'impressions', quantity: 1000 });
      await addResultEntry(repository, { campaignId, type: 'clicks', quantity: 15 + index });
    }

    await openCompare();

    expect(screen.getByLabelText('B CTR 1.60%, best')).toBeOnTheScreen();
  });

  test('keeps its columns when a range change reorders spend', async () => {
    const [{ campaignId }] = await addChannels(['A', 'B']);
    const date = getDateDaysAgo(30);
    await addDayTotals(repository, { campaignId, date, spendCents: 50_00, revenueCents: 0 });
    await openCompare();

    await pressButton('Previous period');

    expect(listColumnLabels()).toEqual(['Open B', 'Open A']);
  });

  test('shows the channels chosen in the sheet', async () => {
    await addChannels(['A', 'B', 'C']);
    await openCompare();
    await pressButton(/^Choose channels/);

    await toggleChannel('B');
    await pressButton('Show comparison');

    expect(listColumnLabels()).toEqual(['Open C', 'Open A']);
  });

  test('disables a fifth channel', async () => {
    await addChannels(['A', 'B', 'C', 'D', 'E']);
    await openCompare();

    await pressButton(/^Choose channels/);

    expect(screen.getByRole('checkbox', { name: 'A' })).toBeDisabled();
  });

  test('refuses a selection of one channel', async () => {
    await addChannels(['A', 'B']);
    await openCompare();
    await pressButton(/^Choose channels/);

    await toggleChannel('B');

    expect(screen.getByRole('button', { name: 'Show comparison' })).toBeDisabled();
  });
});
