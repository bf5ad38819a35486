import { screen, within } from '@testing-library/react-native';

import { addBaseline, addBudget, addPlan, allocateToChannel, APRIL } from '@/test/builders';
import {
  applyOpenPlan,
  fireAndFlush,
  getPacingCard,
  openPlan,
  openScenarioList,
  pressButton,
  typeText,
} from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

const APPLICATION_DATE = '2027-03-20';

let repository;
let channelId;

beforeEach(async () => {
  repository = await createOnboardedRepository();
  ({ channelId } = await addBaseline(repository));
});

function listChannelBudgets() {
  return repository.listTargetBudgets({ targetId: channelId, today: APPLICATION_DATE });
}

async function pressButtonRepeatedly(name, pressCount) {
  for (let index = 0; index < pressCount; index += 1) await pressButton(name);
}

test('check 9: budget +20% and CTR +10% project 66 conversions, revenue 6,600 and ROAS 5.50', async () => {
  await renderApp(repository);
  await openScenarioList();
  await pressButton('New scenario');

  await pressButtonRepeatedly('Increase Budget change', 4);
  await pressButtonRepeatedly('Increase CTR change', 2);

  const getRow = (metricId) => within(screen.getByTestId(`projection-${metricId}`));
  expect(getRow('conversions').getByText('66')).toBeOnTheScreen();
  expect(getRow('revenue').getByText('$6,600')).toBeOnTheScreen();
  expect(getRow('roas').getByText('5.50')).toBeOnTheScreen();
});

describe('a draft for April that allocates 500 to a channel, on 20 March', () => {
  let planId;

  beforeEach(async () => {
    planId = await addPlan(repository, { allocations: [allocateToChannel(channelId, 500_00)] });
  });

  async function openDraft() {
    await renderApp(repository, { today: APPLICATION_DATE });
    await openPlan();
  }

  test('check 12: applying sets the budget for the plan period and the status to applied', async () => {
    await openDraft();

    await applyOpenPlan();

    expect(await listChannelBudgets()).toMatchObject([{ amountCents: 500_00, ...APRIL }]);
    expect(await repository.getBudgetPlan(planId)).toMatchObject({ status: 'applied' });
    expect(screen.getByText('Applied')).toBeOnTheScreen();
  });

  test('the channel shows the applied budget as Not started', async () => {
    await openDraft();
    await applyOpenPlan();

    await fireAndFlush(screen.getByTestId('plan-row'), 'press');

    const card = getPacingCard();
    expect(card.getByText('Not started')).toBeOnTheScreen();
    expect(card.getByText('$0 of $500')).toBeOnTheScreen();
  });

  test('applying leaves the March budget and its pacing unchanged', async () => {
    await addBudget(repository, allocateToChannel(channelId, 1500_00));
    const [marchBudget] = await listChannelBudgets();
    await openDraft();

    await applyOpenPlan();

    expect(await listChannelBudgets()).toEqual([marchBudget, expect.objectContaining(APRIL)]);
  });

  test('a write failure during Apply changes neither the plan nor the budgets', async () => {
    await addBudget(repository, { ...allocateToChannel(channelId, 900_00), ...APRIL });
    const readRecords = () => Promise.all([repository.listBudgetPlans(), listChannelBudgets()]);
    const initialRecords = await readRecords();
    await openDraft();
    await typeText('Amount for Meta', '750');
    repository.failNextWrite();

    await applyOpenPlan();

    expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
    expect(await readRecords()).toEqual(initialRecords);
  });
});
