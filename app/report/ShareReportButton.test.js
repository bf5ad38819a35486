import { act, screen } from '@testing-library/react-native';
import Papa from 'papaparse';

import { updateViewState } from '@/context/viewStore';
import { sumBy } from '@/domain/arrays';
import {
  addBudget,
  addCampaign,
  addChannel,
  addResultEntry,
  addSpendEntry,
  getDateDaysAgo,
  saveSettings,
} from '@/test/builders';
import { pressButton } from '@/test/interactions';
import { createOnboardedRepository, flushUpdates, renderApp } from '@/test/renderApp';

const LAST_MONTH = { selection: { preset: 'lastMonth', offset: 0 } };

let repository;
let searchChannelId;
let campaignId;

// Meta has a pacing and a waste signal, and Bing has a scale signal.
beforeEach(async () => {
  repository = await createOnboardedRepository();
  campaignId = await addCampaign(repository);
  await addSpendEntry(repository, { campaignId, amountCents: 90001 });
  await addSpendEntry(repository, { campaignId, amountCents: 50000, date: getDateDaysAgo(40) });
  await addBudget(repository, { targetId: campaignId, amountCents: 100000 });

  searchChannelId = await addChannel(repository, { name: 'Bing', kind: 'search' });
  const brandId = await addCampaign(repository, { name: 'Brand', channelId: searchChannelId });
  await addSpendEntry(repository, { campaignId: brandId, amountCents: 9999, date: '2027-03-02' });
  await addResultEntry(repository, { campaignId: brandId, quantity: 4, revenueCents: 80000 });
});

async function openReportSheet(viewState = {}, options = {}) {
  const services = await renderApp(repository, options);
  act(() => updateViewState(viewState));
  await flushUpdates();
  await pressButton('Share report');
  return services;
}

async function sharePdf(viewState) {
  const { printer } = await openReportSheet(viewState);
  await pressButton('PDF report');
  return printer.sharePdf.mock.lastCall[0].html;
}

async function shareCsv(viewState, options) {
  const { files } = await openReportSheet(viewState, options);
  await pressButton('CSV spreadsheet');
  return Papa.parse(files.shareText.mock.lastCall[0].text, { header: true, skipEmptyLines: true });
}

describe('PDF', () => {
  test.each([
    ['the change in spend', '+100.0%'],
    ['the exact spend of a campaign', '$900.01'],
    ['budget pacing', 'Day 18 of 31'],
    ['signals', 'Room to scale Bing'],
    ['the range with its year', 'Feb 17, 2027 – Mar 18, 2027'],
  ])('contains %s', async (_, expectedText) => {
    expect(await sharePdf()).toContain(expectedText);
  });

  test('names no other channel or its campaigns under a channel filter', async () => {
    const html = await sharePdf({ channelId: searchChannelId });

    expect(html).toContain('Brand');
    expect(html).not.toMatch(/Meta|Spring sale/);
  });

  test('has no signals for a past range', async () => {
    expect(await sharePdf(LAST_MONTH)).not.toContain('Signals');
  });

  test('omits a budget that starts after the range', async () => {
    expect(await sharePdf(LAST_MONTH)).not.toContain('Budget pacing');
  });

  test('omits ROAS when leads are counted without revenue', async () => {
    await saveSettings(repository, { conversionEvent: 'leads' });

    expect(await sharePdf(LAST_MONTH)).not.toContain('ROAS');
  });

  test('escapes a campaign name in every section', async () => {
    await addCampaign(repository, { ...(await repository.getCampaign(campaignId)), name: '<i>A' });

    const html = await sharePdf();

    expect(html).toContain('&lt;i&gt;A');
    expect(html).not.toContain('<i>');
  });

  test('refers to no external resource', async () => {
    expect(await sharePdf()).not.toMatch(/https?:|src=|href=|url\(|@import/);
  });
});

describe('CSV', () => {
  test('has one row per campaign and bucket', async () => {
    const { data: rows } = await shareCsv({ granularity: 'month' });

    expect(rows.map((row) => [row.Campaign, row['Start date']])).toEqual([
      ['Brand', '2027-02-17'],
      ['Brand', '2027-03-01'],
      ['Spring sale', '2027-02-17'],
      ['Spring sale', '2027-03-01'],
    ]);
  });

  test.each(['day', 'week', 'month'])('spend by %s sums to the total', async (granularity) => {
    const { data: rows } = await shareCsv({ granularity });

    expect(sumBy(rows, (row) => Math.round(row.Spend * 100))).toBe(100000);
  });

  test('holds only the filtered channel', async () => {
    const { data: rows } = await shareCsv({ channelId: searchChannelId });

    expect(new Set(rows.map((row) => row.Channel))).toEqual(new Set(['Bing']));
  });

  test('takes its delimiter from the device locale', async () => {
    const { meta } = await shareCsv({}, { locale: { decimalSeparator: ',' } });

    expect(meta.delimiter).toBe(';');
  });
});

describe('sheet', () => {
  test('closes after sharing', async () => {
    await sharePdf();

    expect(screen.queryByRole('button', { name: 'PDF report' })).toBeNull();
  });

  test('names the filtered channel', async () => {
    await openReportSheet({ channelId: searchChannelId });

    expect(screen.getByText('Bing')).toBeOnTheScreen();
  });

  test('shows progress while printing', async () => {
    const { printer } = await openReportSheet();
    printer.sharePdf.mockReturnValue(new Promise(() => {}));

    await pressButton('PDF report');

    expect(screen.getByRole('progressbar', { name: 'Preparing the PDF' })).toBeOnTheScreen();
  });

  test('reports a printing failure', async () => {
    const { printer } = await openReportSheet();
    printer.sharePdf.mockRejectedValue(new Error('PDF not rendered'));

    await pressButton('PDF report');

    expect(screen.getByText('Could not create the report — try again')).toBeOnTheScreen();
  });

  test('shares nothing when closed during the read', async () => {
    const { files } = await openReportSheet();
    let resolveRead;
    const pendingRead = new Promise((resolve) => (resolveRead = resolve));
    repository.getTotalsByBucketKey = () => pendingRead;
    await pressButton('CSV spreadsheet');

    await pressButton('Close');
    resolveRead(new Map());
    await flushUpdates();

    expect(files.shareText).not.toHaveBeenCalled();
  });
});
