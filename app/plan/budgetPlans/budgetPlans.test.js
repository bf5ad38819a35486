import { screen, within } from '@testing-library/react-native';

import { addBudget, addCampaign, addChannel, addSpendEntry, TODAY } from '@/test/builders';
import { openTab, pickDate, pressButton, selectRadio, typeText } from '@/test/interactions';
import {
  addBaseline,
  addPlan,
  allocateToCampaign,
  allocateToChannel,
  APRIL,
  openPlan,
} from '@/test/planFixtures';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

const MARCH = { periodStart: '2027-03-01', periodEnd: '2027-03-31' };

let repository;
let channelId;
let campaignId;

beforeEach(async () => {
  repository = await createOnboardedRepository();
  ({ channelId, campaignId } = await addBaseline(repository));
});

async function openNewPlan() {
  await renderApp(repository);
  await openTab('Plan');
  await pressButton('New plan');
}

async function openStoredPlan(overrides) {
  const allocations = [allocateToChannel(channelId, 500_00)];
  await addPlan(repository, { allocations, ...overrides });
  await renderApp(repository);
  await openPlan();
}

describe('list', () => {
  test('offers a first plan after the first channel is added from the tab', async () => {
    await renderApp(await createOnboardedRepository());
    await openTab('Plan');

    await pressButton('Add channel');
    await typeText('Name', 'Meta');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'New plan' })).toBeOnTheScreen();
  });

  test('shows a draft after it is saved', async () => {
    await openNewPlan();
    await typeText('Amount for Meta', '1,200');

    await pressButton('Save draft');

    expect(screen.getByTestId('plan-card')).toHaveTextContent(/Apr 2027 plan.*\$1,200.*Draft/);
  });

  test('duplicates a draft without changing the original', async () => {
    await addPlan(repository);
    await renderApp(repository);
    await openTab('Plan');

    await pressButton('More for Spring push');
    await pressButton('Duplicate');
    await pressButton('Save draft');

    const names = (await repository.listBudgetPlans()).map((plan) => plan.name);
    expect(names.sort()).toEqual(['Spring push', 'Spring push (copy)']);
  });
});

describe('editor', () => {
  test('warns about an empty row', async () => {
    await openNewPlan();

    expect(screen.getByText('1 empty row will not be applied')).toBeOnTheScreen();
  });

  test('refuses to apply a plan without an amount', async () => {
    await openNewPlan();

    await pressButton('Apply plan');

    expect(screen.getByText('Enter at least one amount to apply')).toBeOnTheScreen();
  });

  test('shows an amount error and saves nothing', async () => {
    await openNewPlan();
    await typeText('Amount for Meta', '0');

    await pressButton('Save draft');

    expect(screen.getByText('Enter an amount above 0')).toBeOnTheScreen();
    expect(await repository.listBudgetPlans()).toEqual([]);
  });

  test('counts an added campaign inside its channel', async () => {
    await openStoredPlan();
    await pressButton('Add row');
    await pressButton('Spring sale');

    await typeText('Amount for Spring sale in Meta', '200');

    expect(screen.getByTestId('plan-total')).toHaveTextContent('$500.00');
    expect(screen.getByText('$300 unassigned to campaigns')).toBeOnTheScreen();
  });

  test('removes a row from the total', async () => {
    await openStoredPlan();

    await pressButton('Remove Meta');

    expect(screen.getByTestId('plan-total')).toHaveTextContent('$0.00');
  });

  test('scales the current budgets to the chosen period', async () => {
    await addBudget(repository, allocateToChannel(channelId, 3000_00));
    await openNewPlan();
    await selectRadio('Next quarter');

    await pressButton('Start from…');
    await pressButton('Current budgets');

    expect(screen.getByLabelText('Amount for Meta')).toHaveDisplayValue('9000.00');
  });

  test('keeps typed amounts when their replacement is cancelled', async () => {
    await openStoredPlan();
    await pressButton('Start from…');
    await pressButton('Last 30 days’ spend');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Amount for Meta')).toHaveDisplayValue('500.00');
  });

  test('shows expected results and names the rows without a baseline', async () => {
    const emailId = await addChannel(repository, { name: 'Email' });
    await openStoredPlan({
      allocations: [allocateToChannel(channelId, 2000_00), allocateToChannel(emailId, 100_00)],
    });

    expect(screen.getByTestId('expected-results')).toHaveTextContent(
      /Conversions100Revenue\$10,000ROAS5\.00.*Not enough data for Email\./,
    );
  });

  test('explains an expired draft and refuses to apply it', async () => {
    await openStoredPlan({ periodStart: '2027-03-01', periodEnd: TODAY });

    await pressButton('Apply plan');

    expect(screen.getByText(/choose a period that ends after today/)).toBeOnTheScreen();
    expect(screen.getByText('A plan must end after today')).toBeOnTheScreen();
  });

  test('keeps the form open when saving a draft fails', async () => {
    await openNewPlan();
    repository.failNextWrite();

    await pressButton('Save draft');

    expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
  });

  test('deletes a changed draft after one confirmation', async () => {
    await openStoredPlan();
    await typeText('Name', 'Changed');

    await pressButton('Delete plan');
    await pressButton('Delete');

    expect(screen.getByText('No budget plans yet')).toBeOnTheScreen();
  });

  test('renders only the first rows of a long plan', async () => {
    const allocations = [];
    for (let index = 0; index < 100; index += 1) {
      const id = await addCampaign(repository, { name: `Campaign ${index}` });
      allocations.push(allocateToCampaign(id, 10_00));
    }

    await openStoredPlan({ allocations });

    expect(screen.getAllByTestId('allocation-row').length).toBeLessThan(20);
  });
});

describe('apply', () => {
  test('saves and applies a new plan in one commit', async () => {
    await openNewPlan();
    await typeText('Amount for Meta', '500');
    const revision = repository.getRevision();

    await pressButton('Apply plan');
    await pressButton('Apply');

    expect(await repository.listBudgetPlans()).toMatchObject([{ status: 'applied' }]);
    expect(repository.getRevision()).toBe(revision + 1);
  });

  test('sets no budget for an empty row', async () => {
    await openStoredPlan({
      allocations: [allocateToChannel(channelId, null), allocateToCampaign(campaignId, 200_00)],
    });

    await pressButton('Apply plan');
    await pressButton('Apply');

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
    await pressButton('Apply plan');
    await pressButton('Apply');

    await pressButton('Delete plan');
    await pressButton('Delete');

    expect(await repository.listBudgetPlans()).toEqual([]);
    expect(await repository.listTargetBudgets({ targetId: channelId, today: TODAY })).toHaveLength(
      1,
    );
  });
});
