import { screen, within } from '@testing-library/react-native';

import {
  addBaseline,
  addBudget,
  addPlan,
  addSpendEntry,
  allocateToCampaign,
  allocateToChannel,
  APRIL,
  MARCH,
  TODAY,
} from '@/test/builders';
import {
  applyOpenPlan,
  openNewPlan,
  openPlan,
  pickDate,
  pressButton,
  pressButtonTwice,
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

async function openStoredPlan(overrides) {
  const allocations = [allocateToChannel(channelId, 500_00)];
  await addPlan(repository, { allocations, ...overrides });
  await renderApp(repository);
  await openPlan();
}

describe('apply', () => {
  test('saves and applies a new plan in one commit', async () => {
    await renderApp(repository);
    await openNewPlan();
    await typeText('Amount for Meta', '500');
    const initialRevision = repository.getRevision();

    await applyOpenPlan();

    expect(await repository.listBudgetPlans()).toMatchObject([{ status: 'applied' }]);
    expect(repository.getRevision()).toBe(initialRevision + 1);
  });

  test('writes one plan for two taps on Apply', async () => {
    await renderApp(repository);
    await openNewPlan();
    await typeText('Amount for Meta', '500');
    await pressButton('Apply plan');

    await pressButtonTwice('Apply');

    expect(await repository.listBudgetPlans()).toHaveLength(1);
  });

  test('sets no budget for an empty row', async () => {
    await openStoredPlan({
      allocations: [allocateToChannel(channelId, null), allocateToCampaign(campaignId, 200_00)],
    });

    await applyOpenPlan();

    expect(await repository.listTargetBudgets({ targetId: channelId, today: TODAY })).toEqual([]);
  });

  test('names a running budget that the plan would replace', async () => {
    await addBudget(repository, allocateToChannel(channelId, 3000_00));
    await openStoredPlan();
    await pickDate(/^Start date/, '2027-03-25');

    await pressButton('Apply plan');

    expect(screen.getByText('Replaces $3,000.00 for Mar 1 – Mar 31')).toBeOnTheScreen();
    expect(screen.getByText(/^1 running budget will be replaced in full/)).toBeOnTheScreen();
  });
});

describe('applied plan', () => {
  test('shows its amounts without an input', async () => {
    await openStoredPlan({ status: 'applied' });

    expect(screen.getByTestId('plan-row')).toHaveTextContent(/\$500\.00/);
    expect(screen.queryByLabelText('Amount for Meta')).toBeNull();
  });

  test('counts actual spend once for a channel and its campaign', async () => {
    await openStoredPlan({
      ...MARCH,
      status: 'applied',
      allocations: [allocateToChannel(channelId, 3000_00), allocateToCampaign(campaignId, 2000_00)],
    });

    const progress = within(screen.getByTestId('plan-progress'));
    expect(progress.getByText('$1,000 of $3,000')).toBeOnTheScreen();
  });

  test('excludes spend dated after today from a row', async () => {
    await addSpendEntry(repository, { campaignId, date: '2027-03-25' });

    await openStoredPlan({ ...MARCH, status: 'applied' });

    expect(screen.getByTestId('plan-row')).toHaveTextContent(/\$1,000 of \$500/);
  });

  test('duplicates into a draft for the next period', async () => {
    await openStoredPlan({ ...MARCH, status: 'applied' });

    await pressButton('Duplicate plan');
    await pressButton('Save draft');

    expect(await repository.listBudgetPlans()).toMatchObject([
      { ...APRIL, status: 'draft', allocations: [{ amountCents: 500_00 }] },
      { ...MARCH, status: 'applied' },
    ]);
  });

  test('leaves its budgets when it is deleted', async () => {
    await openStoredPlan();
    await applyOpenPlan();

    await pressButton('Delete plan');
    await pressButton('Delete');

    expect(await repository.listBudgetPlans()).toEqual([]);
    expect(await repository.listTargetBudgets({ targetId: channelId, today: TODAY })).toHaveLength(
      1,
    );
  });
});
