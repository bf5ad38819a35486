import { screen } from '@testing-library/react-native';

import {
  addBaseline,
  addCampaign,
  addChannel,
  addResultEntry,
  addScenario,
  addSpendEntry,
  getDateDaysAgo,
} from '@/test/builders';
import {
  fireAndFlush,
  openScenarioList,
  pressButton,
  selectRadio,
  typeText,
} from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

let repository;
let channelId;
let campaignId;

beforeEach(async () => {
  repository = await createOnboardedRepository();
  ({ channelId, campaignId } = await addBaseline(repository));
});

async function openNewScenario() {
  await renderApp(repository);
  await openScenarioList();
  await pressButton('New scenario');
}

async function openSavedScenario(overrides) {
  await addScenario(repository, { targetId: channelId, ...overrides });
  await renderApp(repository);
  await openScenarioList();
  await fireAndFlush(screen.getByTestId('scenario-card'), 'press');
}

function getBudgetControl() {
  return screen.getByRole('adjustable', { name: 'Budget change' });
}

function getNativeBudgetSlider() {
  return screen.getByTestId('slider-Budget change', { includeHiddenElements: true });
}

/** fraction is the thumb's position on the track, from 0 to 1. */
function dragBudgetSlider(fraction) {
  const slider = getNativeBudgetSlider();
  return fireAndFlush(slider, 'valueChange', slider.props.minimumValue + fraction);
}

describe('slider', () => {
  test('updates the projection without a query', async () => {
    await openNewScenario();
    const selectSpy = jest.spyOn(repository.database, 'getAllAsync');

    await dragBudgetSlider(0.5);

    expect(screen.getByTestId('projection-spend')).toHaveTextContent('Spend$1,000$3,000+$2,000');
    expect(selectSpy).not.toHaveBeenCalled();
  });

  test('passes a position to the native view when a step returns to 0%', async () => {
    await openSavedScenario({ budgetChangePct: 5 });

    await pressButton('Decrease Budget change');

    const { value, minimumValue } = getNativeBudgetSlider().props;
    expect(value - minimumValue).toBeCloseTo(100 / 600);
  });

  test('steps on the increment action of a screen reader', async () => {
    await openNewScenario();

    await fireAndFlush(getBudgetControl(), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getBudgetControl()).toHaveAccessibilityValue({ text: '+5%' });
  });

  test('shows a dash for ROAS at -100%', async () => {
    await openNewScenario();

    await dragBudgetSlider(0);

    expect(screen.getByTestId('projection-roas')).toHaveTextContent('ROAS5.00——');
  });

  test('warns about a large increase', async () => {
    await openNewScenario();

    await dragBudgetSlider(1);

    expect(screen.getByText(/fall short of a straight line/)).toBeOnTheScreen();
  });
});

describe('baseline', () => {
  test('is the channel of the Scale signal that opened the screen', async () => {
    const emailId = await addChannel(repository, { name: 'Email' });
    const newsletterId = await addCampaign(repository, { channelId: emailId, name: 'Newsletter' });
    await addSpendEntry(repository, { campaignId: newsletterId, amountCents: 100_00 });
    await addResultEntry(repository, { campaignId: newsletterId, revenueCents: 4000_00 });
    await renderApp(repository);

    await pressButton('Try a scenario for Email');

    expect(screen.getByRole('button', { name: 'Channel or campaign, Email' })).toBeOnTheScreen();
  });

  test('follows the chosen window', async () => {
    await addSpendEntry(repository, { campaignId, date: getDateDaysAgo(7), amountCents: 500_00 });
    await openNewScenario();

    await pressButton('Baseline, Last 30 days');
    await selectRadio('Last 7 days');

    expect(screen.getByTestId('projection-spend')).toHaveTextContent(/^Spend\$1,000/);
  });

  test('of a saved scenario ends on the current date', async () => {
    await addScenario(repository, { targetId: channelId, baselineDays: 30 });
    await renderApp(repository, { today: getDateDaysAgo(-30) });

    await openScenarioList();

    expect(screen.getByTestId('scenario-card')).toHaveTextContent(/Not enough data/);
  });

  test('shows Not enough data for a target without conversions', async () => {
    await addCampaign(repository, { name: 'Launch' });
    await openNewScenario();

    await pressButton('Channel or campaign, Meta');
    await selectRadio('Launch');

    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
  });

  test('projects conversions and CPA when there is no revenue', async () => {
    repository = await createOnboardedRepository({ conversionEvent: 'leads' });
    campaignId = await addCampaign(repository);
    await addSpendEntry(repository, { campaignId });
    await addResultEntry(repository, { campaignId, type: 'leads', quantity: 4 });

    await openNewScenario();

    const testIds = screen.getAllByTestId(/^projection-/).map((row) => row.props.testID);
    expect(testIds).toEqual(['projection-spend', 'projection-conversions', 'projection-cpa']);
    expect(screen.getByText('Projected conversions')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('lists a saved scenario with its changes and projected result', async () => {
    await openNewScenario();
    await dragBudgetSlider(0.2);

    await pressButton('Save scenario');
    await typeText('Name', 'Push');
    await pressButton('Save');

    expect(screen.getByTestId('scenario-card')).toHaveTextContent(/Push.*Budget \+20%.*\$6,000/);
  });

  test('refuses an empty name', async () => {
    await openNewScenario();
    await pressButton('Save scenario');
    await typeText('Name', ' ');

    await pressButton('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('keeps the sheet open when the write fails', async () => {
    await openNewScenario();
    await pressButton('Save scenario');
    repository.failNextWrite();

    await pressButton('Save');

    expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Meta scenario');
  });

  test.each([
    ['Update', [25]],
    ['Save as new', [25, 20]],
  ])('%s leaves the stored budget changes %j', async (buttonName, expectedPcts) => {
    await openSavedScenario();
    await pressButton('Increase Budget change');

    await pressButton('Update scenario');
    await pressButton(buttonName);

    const scenarios = await repository.listScenarios();
    expect(scenarios.map((scenario) => scenario.budgetChangePct)).toEqual(expectedPcts);
  });

  test('opens a scenario whose values are not among the offered steps', async () => {
    await openSavedScenario({ baselineDays: 45, budgetChangePct: 12.5 });

    expect(screen.getByRole('button', { name: 'Baseline, Last 45 days' })).toBeOnTheScreen();
    expect(getBudgetControl()).toHaveAccessibilityValue({ text: '+12.5%' });
  });

  test('deletes a scenario', async () => {
    await openSavedScenario();

    await pressButton('Delete scenario');
    await pressButton('Delete');

    expect(screen.getByText('No scenarios yet')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('requests confirmation when a saved scenario has changed', async () => {
    await openSavedScenario();
    await pressButton('Increase CTR change');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('requests no confirmation for a new scenario', async () => {
    await openNewScenario();
    await pressButton('Increase CTR change');

    await pressButton('Back');

    expect(screen.getByText('No scenarios yet')).toBeOnTheScreen();
  });
});
