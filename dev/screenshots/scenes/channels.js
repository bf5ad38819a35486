import { failRepositoryMethod, openTab, pressButton, selectRadio } from '@/test/e2e/preview';

import { EXTREME, LEADS, SAMPLE, SINGLE } from './options';

function openChannels(page) {
  return openTab(page, 'Channels');
}

async function openFirstChannel(page) {
  await openChannels(page);
  await page.getByTestId('channel-card').first().click();
}

async function openCompare(page) {
  await openChannels(page);
  await pressButton(page, 'Compare');
}

function openSignals(page) {
  return pressButton(page, 'See all');
}

export const channelScenes = [
  { name: 'channels', options: SAMPLE, open: openChannels },
  { name: 'channels-extreme', options: EXTREME, open: openChannels },
  { name: 'channels-leads', options: LEADS, open: openChannels },
  {
    name: 'channels-first-use',
    async open(page) {
      await pressButton(page, 'Skip for now');
      await openChannels(page);
    },
  },
  {
    name: 'channels-empty-range',
    options: SINGLE,
    async open(page) {
      await pressButton(page, 'Previous period');
      await openChannels(page);
    },
  },
  { name: 'channel-detail', options: SAMPLE, open: openFirstChannel },
  { name: 'channel-detail-extreme', options: EXTREME, open: openFirstChannel },
  { name: 'compare', options: SAMPLE, open: openCompare },
  { name: 'compare-extreme', options: EXTREME, open: openCompare },
  { name: 'compare-leads', options: LEADS, open: openCompare },
  { name: 'compare-one-channel', options: SINGLE, open: openCompare },
  {
    name: 'compare-selection',
    options: SAMPLE,
    async open(page) {
      await openCompare(page);
      await pressButton(page, 'Choose channels, 4 channels selected');
    },
  },
  { name: 'signals', options: SAMPLE, open: openSignals },
  { name: 'signals-extreme', options: EXTREME, open: openSignals },
  { name: 'signals-all-well', options: SINGLE, open: openSignals },
  {
    name: 'signals-dismissed',
    options: SAMPLE,
    async open(page) {
      await openSignals(page);
      await pressButton(page, 'Dismiss: Display is losing money');
      await selectRadio(page, 'Dismissed (1)');
    },
  },
  {
    name: 'signals-not-enough-data',
    options: SINGLE,
    async open(page) {
      // Spend without results gives no rule anything to evaluate for a leads business.
      await page.evaluate(async () => {
        const repository = globalThis.previewRepository;
        const entries = await repository.listEntries({ limit: 2 });
        const deletedEntries = entries.filter(({ entryType }) => entryType === 'result');
        await repository.writeEntries({ deletedEntries });
        const settings = await repository.getSettings();
        await repository.saveSettings({ ...settings, conversionEvent: 'leads' });
      });
      await openSignals(page);
    },
  },
  {
    name: 'channel-detail-read-error',
    options: SAMPLE,
    async open(page) {
      await failRepositoryMethod(page, 'listTargetBudgets');
      await openFirstChannel(page);
    },
  },
];
