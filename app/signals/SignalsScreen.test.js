import { screen } from '@testing-library/react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { addDays } from '@/domain/dates';
import {
  addBudget,
  addCampaign,
  addChannelWithTotals,
  addSpendEntry,
  FEBRUARY,
  TODAY,
} from '@/test/builders';
import { fireAndFlush, pressButton, selectRadio } from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

import { loadSignals } from './loadSignals';

const SCALE_TITLE = 'Room to scale Email';
const WASTE_TITLE = 'Display is losing money';

let repository;

async function openSignals() {
  await renderApp(repository);
  await pressButton('See all');
}

describe('with a Waste signal and a Scale signal', () => {
  let displayIds;

  beforeEach(async () => {
    repository = await createOnboardedRepository();
    await addChannelWithTotals(repository, 'Email', { spendCents: 100_00, revenueCents: 800_00 });
    displayIds = await addChannelWithTotals(repository, 'Display', {
      spendCents: 900_00,
      revenueCents: 450_00,
    });
  });

  test("opens a signal's channel", async () => {
    await openSignals();

    await pressButton(SCALE_TITLE);

    expect(screen.getByRole('heading', { name: 'Email' })).toBeOnTheScreen();
  });

  test("opens the scenario simulator for a Scale signal's channel", async () => {
    await openSignals();

    await pressButton('Try a scenario for Email');

    expect(screen.getByRole('heading', { name: 'What if?' })).toBeOnTheScreen();
    expect(screen.getByText('Email')).toBeOnTheScreen();
  });

  test("follows the dashboard's channel filter", async () => {
    await renderApp(repository);
    await pressButton('Channel filter, All channels');
    await selectRadio('Email');

    await pressButton('See all');

    expect(screen.getByTestId('signal-card')).toHaveTextContent(SCALE_TITLE, { exact: false });
  });

  test('dismisses a signal whose row is swiped open', async () => {
    await openSignals();

    await fireAndFlush(screen.UNSAFE_getAllByType(ReanimatedSwipeable)[0], 'swipeableOpen');

    expect(screen.queryByText(WASTE_TITLE)).toBeNull();
  });

  test("does not open a signal's channel during a swipe", async () => {
    await openSignals();
    const [row] = screen.UNSAFE_getAllByType(ReanimatedSwipeable);
    await fireAndFlush(row, 'swipeableOpenStartDrag');

    await pressButton(WASTE_TITLE);

    expect(screen.getByRole('heading', { name: 'Signals' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Display' })).toBeNull();
  });

  test('restores a dismissed signal on Undo', async () => {
    await openSignals();
    await pressButton(`Dismiss: ${WASTE_TITLE}`);

    await pressButton('Undo');

    expect(screen.getByText(WASTE_TITLE)).toBeOnTheScreen();
  });

  test('restores a signal from the dismissed list', async () => {
    await openSignals();
    await pressButton(`Dismiss: ${WASTE_TITLE}`);
    await selectRadio('Dismissed (1)');

    await pressButton(`Restore: ${WASTE_TITLE}`);

    expect(screen.getAllByTestId('signal-card')).toHaveLength(2);
  });

  test.each([
    [13, ['scale']],
    [14, ['waste', 'scale']],
  ])('%i days after a Waste dismissal the signals are %j', async (dayCount, expected) => {
    await openSignals();
    await pressButton(`Dismiss: ${WASTE_TITLE}`);

    const { signals } = await loadSignals(repository, { today: addDays(TODAY, dayCount) });

    expect(signals.map(({ ruleId }) => ruleId)).toEqual(expected);
  });

  test("keeps the target's other signals after a dismissal", async () => {
    const target = { targetType: 'channel', targetId: displayIds.channelId };
    await addBudget(repository, { ...target, amountCents: 1000_00 });
    await openSignals();

    await pressButton(`Dismiss: ${WASTE_TITLE}`);

    expect(screen.getByText('Display is spending too fast')).toBeOnTheScreen();
  });

  test('keeps the signal and reports a failed dismissal', async () => {
    await openSignals();
    repository.failNextWrite();

    await pressButton(`Dismiss: ${WASTE_TITLE}`);

    expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
    expect(screen.getByText(WASTE_TITLE)).toBeOnTheScreen();
  });

  test('shows "Nothing new" when every signal is dismissed', async () => {
    await openSignals();

    await pressButton(`Dismiss: ${WASTE_TITLE}`);
    await pressButton(`Dismiss: ${SCALE_TITLE}`);

    expect(screen.getByRole('heading', { name: 'Nothing new' })).toBeOnTheScreen();
  });
});

test('shows "All is well" when no rule is met', async () => {
  repository = await createOnboardedRepository();
  await addChannelWithTotals(repository, 'Meta', { spendCents: 100_00, revenueCents: 300_00 });

  await openSignals();

  expect(screen.getByRole('heading', { name: 'All is well' })).toBeOnTheScreen();
});

test('shows "Not enough data yet" when no rule can be evaluated', async () => {
  repository = await createOnboardedRepository({ conversionEvent: 'leads' });
  await addSpendEntry(repository, { campaignId: await addCampaign(repository) });

  await openSignals();

  expect(screen.getByRole('heading', { name: 'Not enough data yet' })).toBeOnTheScreen();
});

test('has no Pacing signal for an overspent budget that has ended', async () => {
  repository = await createOnboardedRepository({ conversionEvent: 'leads' });
  const campaignId = await addCampaign(repository);
  await addBudget(repository, { targetId: campaignId, ...FEBRUARY });
  await addSpendEntry(repository, { campaignId, date: '2027-02-28', amountCents: 9000_00 });

  const lastDayResult = await loadSignals(repository, { today: '2027-02-28' });
  const nextDayResult = await loadSignals(repository, { today: '2027-03-01' });

  expect(lastDayResult.signals).toMatchObject([{ ruleId: 'pacing' }]);
  expect(nextDayResult.signals).toEqual([]);
});
