import { screen, within } from '@testing-library/react-native';

import {
  addBudget,
  addCampaign,
  addResultEntry,
  addSpendEntry,
  FEBRUARY,
  getDateDaysAgo,
} from '@/test/builders';
import {
  fireAndFlush,
  openFirstCampaign,
  openTab,
  pressButton,
  selectRadio,
  typeText,
} from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

let repository;

beforeEach(async () => {
  repository = await createOnboardedRepository();
});

describe('list', () => {
  async function renderList() {
    await renderApp(repository);
    await openTab('Campaigns');
  }

  const getFirstCard = () => within(screen.getAllByTestId('campaign-card')[0]);

  test('opens the campaign form from the first-use state', async () => {
    await renderList();

    await pressButton('Add first campaign');

    expect(screen.getByRole('heading', { name: 'New campaign' })).toBeOnTheScreen();
  });

  test('shows totals for the shared range', async () => {
    const campaignId = await addCampaign(repository);
    await addSpendEntry(repository, { campaignId });
    await addSpendEntry(repository, { campaignId, date: getDateDaysAgo(10) });
    await renderList();

    await pressButton(/^Date range/);
    await selectRadio('Last 7 days');

    expect(getFirstCard().getByLabelText('Spend $100.00')).toBeOnTheScreen();
  });

  test('marks a campaign that has not started as Scheduled under Active', async () => {
    await addCampaign(repository, { startDate: getDateDaysAgo(-1) });

    await renderList();

    expect(getFirstCard().getByText('Scheduled')).toBeOnTheScreen();
  });

  test('applies the chosen sort order', async () => {
    await addCampaign(repository, { name: 'Autumn' });
    await addSpendEntry(repository, { campaignId: await addCampaign(repository) });
    await renderList();

    await pressButton('Sort by, Spend');
    await selectRadio('Name');

    expect(getFirstCard().getByText('Autumn')).toBeOnTheScreen();
  });

  test('restores the list when a search without matches is reset', async () => {
    await addCampaign(repository);
    await renderList();
    await typeText('Search campaigns', '%');

    await pressButton('Reset search');

    expect(screen.getByText('Spring sale')).toBeOnTheScreen();
  });

  test('"Show all campaigns" lists a search match that the filter excludes', async () => {
    await addCampaign(repository, { name: 'Winter sale', endDate: getDateDaysAgo(1) });
    await renderList();
    await typeText('Search campaigns', 'winter');

    await pressButton('Show all campaigns');

    expect(screen.getByText('Winter sale')).toBeOnTheScreen();
  });

  test('renders a subset of a long list', async () => {
    for (let index = 0; index < 60; index += 1) await addCampaign(repository);

    await renderList();

    expect(screen.getAllByTestId('campaign-card').length).toBeLessThan(30);
  });
});

describe('detail', () => {
  let campaignId;

  beforeEach(async () => {
    campaignId = await addCampaign(repository);
  });

  async function renderDetail() {
    await renderApp(repository);
    await openFirstCampaign();
  }

  test('shows conversions in the header', async () => {
    await addResultEntry(repository, { campaignId, quantity: 4 });

    await renderDetail();

    expect(screen.getByTestId('campaign-conversions')).toHaveTextContent('4');
  });

  describe('with an entry before the shared range', () => {
    beforeEach(() => addSpendEntry(repository, { campaignId, date: getDateDaysAgo(60) }));

    test('excludes it from the KPIs', async () => {
      await renderDetail();

      expect(screen.getByTestId('campaign-spend')).toHaveTextContent('$0');
    });

    test('lists it in the timeline', async () => {
      await renderDetail();

      expect(screen.getByRole('button', { name: 'Media, $100.00' })).toBeOnTheScreen();
    });

    test('includes it in the all-time KPIs', async () => {
      await renderDetail();

      await selectRadio('All time');

      expect(screen.getByTestId('campaign-spend')).toHaveTextContent('$100');
    });

    test('includes it in the all-time breakdown', async () => {
      await renderDetail();
      await selectRadio('All time');

      await pressButton('Breakdown');

      expect(screen.getAllByText('$100.00')[0]).toBeOnTheScreen();
    });
  });

  test('defaults to all time for a campaign that ended before the shared range', async () => {
    await addCampaign(repository, { id: campaignId, endDate: getDateDaysAgo(40) });
    await renderApp(repository);
    await openTab('Campaigns');
    await selectRadio('Past');

    await fireAndFlush(screen.getByTestId('campaign-card'), 'press');

    expect(screen.getByRole('radio', { name: 'All time' })).toBeChecked();
  });

  test('does not collapse a single future entry', async () => {
    await addSpendEntry(repository, { campaignId, date: getDateDaysAgo(-1) });

    await renderDetail();

    expect(screen.getByRole('button', { name: 'Media, $100.00' })).toBeOnTheScreen();
  });

  describe('with 8 future entries', () => {
    beforeEach(async () => {
      for (let dayCount = 1; dayCount <= 8; dayCount += 1) {
        await addSpendEntry(repository, { campaignId, date: getDateDaysAgo(-dayCount) });
      }
      await renderDetail();
    });

    test('collapses them', () => {
      expect(screen.queryByText('Media')).not.toBeOnTheScreen();
    });

    test('expands them on request', async () => {
      await pressButton('8 scheduled entries');

      expect(screen.getAllByText('Media')[0]).toBeOnTheScreen();
    });
  });

  test('preselects the campaign in the entry form', async () => {
    await renderDetail();

    await pressButton('Add spend');
    await typeText('Amount', '25');
    await pressButton('Save');

    expect(screen.getByTestId('campaign-spend')).toHaveTextContent('$25');
  });

  test('opens an ended budget when there is no current one', async () => {
    await addBudget(repository, { targetId: campaignId, ...FEBRUARY });
    await renderDetail();

    await pressButton('Past budgets');

    expect(screen.getByText('Finished $6,000 under budget')).toBeOnTheScreen();
  });
});
