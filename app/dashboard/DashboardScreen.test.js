import { act, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  addBudget,
  addCampaign,
  addChannel,
  addResultEntry,
  addSpendEntry,
  getDateDaysAgo,
  saveSettings,
} from '@/test/builders';
import { fireAndFlush, getKpiTile, pickDate, pressButton, selectRadio } from '@/test/interactions';
import { createOnboardedRepository, flushUpdates, renderApp } from '@/test/renderApp';

let repository;
let campaignId;

function addSpend(daysAgo, amountCents) {
  return addSpendEntry(repository, { campaignId, date: getDateDaysAgo(daysAgo), amountCents });
}

function getChartValueText() {
  return screen.getByRole('adjustable').props['aria-valuetext'];
}

beforeEach(async () => {
  repository = await createOnboardedRepository();
  campaignId = await addCampaign(repository);
  await addSpend(0, 10000);
});

describe('KPI tiles', () => {
  test('show a dash for CPA without conversions', async () => {
    await renderApp(repository);

    expect(getKpiTile('cpa').getByText('—')).toBeOnTheScreen();
  });

  test('show the change against the comparison period', async () => {
    await addSpend(30, 8000);

    await renderApp(repository);

    expect(screen.getByLabelText('Total spend $100.00, up 25.0%')).toBeOnTheScreen();
  });

  test('show no percentage against a zero baseline', async () => {
    await renderApp(repository);

    expect(getKpiTile('spend').queryByText(/%/)).toBeNull();
  });

  test('put conversions before revenue for leads without revenue', async () => {
    await saveSettings(repository, { conversionEvent: 'leads' });

    await renderApp(repository);

    expect(screen.getAllByTestId(/^kpi-/)[1]).toHaveTextContent(/^Conversions/);
  });

  test('hold the exact amount in the label of an abbreviated figure', async () => {
    await addResultEntry(repository, { campaignId, revenueCents: 3059087982 });

    await renderApp(repository);

    expect(getKpiTile('revenue').getByLabelText('Revenue $30,590,879.82')).toHaveTextContent(
      /\$30\.6M/,
    );
  });
});

describe('date range', () => {
  test('excludes the eighth day from the 7d preset', async () => {
    await addSpend(6, 2000);
    await addSpend(7, 500);
    await renderApp(repository);

    await selectRadio('7d');

    expect(getKpiTile('spend').getByText('$120')).toBeOnTheScreen();
  });

  test('steps back from this month to the whole previous month', async () => {
    await renderApp(repository);

    await selectRadio('This month');
    await pressButton('Previous period');

    expect(screen.getByText('Feb 1 – Feb 28')).toBeOnTheScreen();
  });

  test('disables the forward arrow when the range ends today', async () => {
    await renderApp(repository);

    expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
  });

  test('applies a preset from the Custom sheet', async () => {
    await addSpend(1, 4200);
    await renderApp(repository);

    await selectRadio('Custom');
    await selectRadio('Yesterday');

    expect(getKpiTile('spend').getByText('$42')).toBeOnTheScreen();
  });

  test('applies picked dates', async () => {
    await addSpend(400, 5000);
    await renderApp(repository);

    await selectRadio('Custom');
    await pickDate(/^From, /, '2026-01-01');
    await pressButton('Show these dates');

    expect(getKpiTile('spend').getByText('$150')).toBeOnTheScreen();
  });

  test('refuses a custom range longer than 3 years', async () => {
    await renderApp(repository);

    await selectRadio('Custom');
    await pickDate(/^From, /, '2024-03-18');
    await pressButton('Show these dates');

    expect(screen.getByText('Choose a range of at most 3 years')).toBeOnTheScreen();
  });
});

describe('chart', () => {
  test('selects the bucket under a tap', async () => {
    await addSpend(29, 2500);
    await renderApp(repository);

    act(() => fireGestureHandler(getByGestureTestId('trend-tap'), [{ x: 0 }]));

    expect(getChartValueText()).toBe('Wed, Feb 17: spend $25.00, revenue $0.00');
  });

  test('follows a drag without running a query', async () => {
    await renderApp(repository);
    const selectSpy = jest.spyOn(repository.database, 'getAllAsync');

    act(() =>
      fireGestureHandler(getByGestureTestId('trend-pan'), [{ x: 90 }, { x: 50 }, { x: 0 }]),
    );
    await flushUpdates();

    expect(getChartValueText()).toMatch(/^Wed, Feb 17/);
    expect(selectSpy).not.toHaveBeenCalled();
  });

  test('moves the selection with a screen reader action', async () => {
    await renderApp(repository);

    await fireAndFlush(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(getChartValueText()).toMatch(/^Wed, Mar 17/);
  });

  test('labels a partial week with its clipped dates', async () => {
    await renderApp(repository);

    await selectRadio('Week');

    expect(screen.getByText('Mar 15 – Mar 18 · Partial week')).toBeOnTheScreen();
  });
});

describe('pacing strip', () => {
  test('shows the daily allowance of a running budget', async () => {
    await addBudget(repository, { targetId: campaignId });
    await addSpend(5, 422000);

    await renderApp(repository);

    expect(screen.getByText('Spend $129.23 a day to finish on budget')).toBeOnTheScreen();
  });

  test('shows the overspend of an exceeded budget', async () => {
    await addBudget(repository, { targetId: campaignId, amountCents: 7500 });

    await renderApp(repository);

    expect(screen.getByText('$25 over budget')).toBeOnTheScreen();
  });

  test('shows scheduled spend apart from actual spend', async () => {
    await addBudget(repository, { targetId: campaignId });
    await addSpend(-7, 90000);

    await renderApp(repository);

    expect(screen.getByTestId('pacing-strip')).toHaveTextContent(
      /\$100 of \$6,000.*\$900 scheduled/,
    );
  });
});

describe('channel filter', () => {
  let channelId;

  beforeEach(async () => {
    channelId = await addChannel(repository, { name: 'Email', kind: 'email' });
    const newsletterId = await addCampaign(repository, { channelId, name: 'Newsletter' });
    await addSpendEntry(repository, { campaignId: newsletterId, amountCents: 3000 });
    await addBudget(repository, { targetId: campaignId });
    await addBudget(repository, { targetId: newsletterId });
    await renderApp(repository);
    await pressButton('Channel filter, All channels');
    await selectRadio('Email');
  });

  test('limits the tiles', () => {
    expect(getKpiTile('spend').getByText('$30')).toBeOnTheScreen();
  });

  test('limits the pacing strip', () => {
    const strip = within(screen.getByTestId('pacing-strip'));

    expect(strip.getByRole('button')).toHaveTextContent(/^Newsletter/);
  });

  test('limits the breakdown', async () => {
    await pressButton('Breakdown');

    expect(screen.getByRole('button', { name: /^Total: spend \$30\.00/ })).toBeOnTheScreen();
  });

  test('stops applying when its channel is deleted', async () => {
    await act(() => repository.deleteChannelWithCampaigns(channelId));
    await flushUpdates();

    expect(getKpiTile('spend').getByText('$100')).toBeOnTheScreen();
  });
});

test('recovers from a read error on retry', async () => {
  jest.spyOn(repository, 'listBuckets').mockRejectedValueOnce(new Error('Injected read failure'));
  await renderApp(repository);

  await pressButton('Try again');

  expect(getKpiTile('spend').getByText('$100')).toBeOnTheScreen();
});
