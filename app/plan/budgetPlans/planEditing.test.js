import { screen } from '@testing-library/react-native';

import {
  addBaseline,
  addBudget,
  addCampaign,
  addChannel,
  addPlan,
  allocateToCampaign,
  allocateToChannel,
  TODAY,
} from '@/test/builders';
import {
  openNewPlan,
  openPlan,
  openTab,
  pressButton,
  pressButtonTwice,
  selectRadio,
  typeText,
} from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

let repository;
let channelId;

beforeEach(async () => {
  repository = await createOnboardedRepository();
  ({ channelId } = await addBaseline(repository));
});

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
    await renderApp(repository);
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
    await renderApp(repository);
    await openNewPlan();

    expect(screen.getByText('1 empty row will not be applied')).toBeOnTheScreen();
  });

  test('refuses to apply a plan without an amount', async () => {
    await renderApp(repository);
    await openNewPlan();

    await pressButton('Apply plan');

    expect(screen.getByText('Enter at least one amount to apply')).toBeOnTheScreen();
  });

  test('shows an amount error and saves nothing', async () => {
    await renderApp(repository);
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

  test('offers no second row for a target', async () => {
    await openStoredPlan();

    await pressButton('Add row');

    expect(screen.getByRole('button', { name: 'Spring sale' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Meta' })).toBeNull();
  });

  test('warns when campaigns exceed their channel', async () => {
    await openStoredPlan();
    await pressButton('Add row');
    await pressButton('Spring sale');

    await typeText('Amount for Spring sale in Meta', '600');

    expect(screen.getByText(/^Campaigns exceed their channel in Meta/)).toBeOnTheScreen();
  });

  test('writes one plan for two taps on "Save draft"', async () => {
    await renderApp(repository);
    await openNewPlan();

    await pressButtonTwice('Save draft');

    expect(await repository.listBudgetPlans()).toHaveLength(1);
  });

  test('removes a row from the total', async () => {
    await openStoredPlan();

    await pressButton('Remove Meta');

    expect(screen.getByTestId('plan-total')).toHaveTextContent('$0.00');
  });

  test('scales the current budgets to the chosen period', async () => {
    await addBudget(repository, allocateToChannel(channelId, 3000_00));
    await renderApp(repository);
    await openNewPlan();
    await selectRadio('Next quarter');

    await pressButton('Start from…');
    await pressButton('Current budgets');

    expect(screen.getByLabelText('Amount for Meta')).toHaveDisplayValue('9000.00');
  });

  describe('after a template has filled the rows', () => {
    beforeEach(async () => {
      await addBudget(repository, allocateToChannel(channelId, 3000_00));
      await renderApp(repository);
      await openNewPlan();
      await pressButton('Start from…');
      await pressButton('Current budgets');
    });

    test('scales the amounts again for a new period', async () => {
      await selectRadio('Next quarter');

      expect(screen.getByLabelText('Amount for Meta')).toHaveDisplayValue('9000.00');
    });

    test('keeps an edited amount for a new period', async () => {
      await typeText('Amount for Meta', '2500');

      await selectRadio('Next quarter');

      expect(screen.getByLabelText('Amount for Meta')).toHaveDisplayValue('2500');
    });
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
    await renderApp(repository);
    await openNewPlan();
    repository.failNextWrite();

    await pressButton('Save draft');

    expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save draft' })).toBeOnTheScreen();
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
