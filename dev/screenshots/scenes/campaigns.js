import {
  failRepositoryMethod,
  openTab,
  pressButton,
  selectRadio,
  typeText,
} from '@/test/e2e/preview';

import { EXTREME, LEADS, SAMPLE, SINGLE } from './options';

const openList = (page) => openTab(page, 'Campaigns');

function pressButtonMatching(page, pattern) {
  return page.getByRole('button', { name: pattern }).first().click();
}

async function openCampaign(page, name) {
  await openList(page);
  await typeText(page, 'Search campaigns', name);
  await page.getByTestId('campaign-card').first().click();
}

async function openCampaignForm(page, name) {
  await openCampaign(page, name);
  await pressButton(page, 'Edit campaign');
}

async function openBudget(page, campaignName) {
  await openCampaign(page, campaignName);
  await page.getByTestId('pacing-card').click();
}

export const campaignScenes = [
  { name: 'campaigns', options: SAMPLE, open: openList },
  { name: 'campaigns-extreme', options: EXTREME, open: openList },
  { name: 'campaigns-leads', options: LEADS, open: openList },
  {
    name: 'campaigns-first-use',
    async open(page) {
      await pressButton(page, 'Skip for now');
      await openList(page);
    },
  },
  {
    name: 'campaigns-no-match',
    options: SAMPLE,
    async open(page) {
      await openList(page);
      await typeText(page, 'Search campaigns', 'Warehouse');
    },
  },
  { name: 'campaign-detail', options: SAMPLE, open: (page) => openCampaign(page, 'Spring sale') },
  {
    name: 'campaign-detail-scheduled-entries',
    options: SAMPLE,
    open: (page) => openCampaign(page, 'Shopping feed'),
  },
  {
    name: 'campaign-detail-empty',
    options: SAMPLE,
    open: (page) => openCampaign(page, 'New collection'),
  },
  {
    name: 'campaign-detail-extreme',
    options: EXTREME,
    open: (page) => openCampaign(page, 'End of season'),
  },
  {
    name: 'campaign-form',
    options: SAMPLE,
    async open(page) {
      await openCampaignForm(page, 'Spring sale');
      await selectRadio(page, 'Next month');
    },
  },
  {
    name: 'campaign-form-errors',
    options: SAMPLE,
    async open(page) {
      await openList(page);
      await pressButton(page, 'Add campaign');
      await typeText(page, 'Budget amount', '0');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'campaign-form-channels',
    options: SAMPLE,
    async open(page) {
      await openCampaignForm(page, 'Spring sale');
      await pressButton(page, 'Channel, Meta');
    },
  },
  { name: 'channel-form-setup', open: (page) => pressButton(page, 'Add first channel') },
  {
    name: 'channel-form-delete',
    options: SAMPLE,
    async open(page) {
      await openCampaignForm(page, 'Spring sale');
      await pressButton(page, 'Channel, Meta');
      await pressButton(page, 'Edit channel');
      await pressButton(page, 'Delete channel');
    },
  },
  { name: 'budget', options: SAMPLE, open: (page) => openBudget(page, 'Spring sale') },
  { name: 'budget-upcoming', options: SAMPLE, open: (page) => openBudget(page, 'New collection') },
  { name: 'budget-extreme', options: EXTREME, open: (page) => openBudget(page, 'End of season') },
  {
    name: 'budget-ended',
    options: LEADS,
    async open(page) {
      await page.getByTestId('pacing-strip').getByRole('button').first().click();
      await pressButtonMatching(page, /^Feb/);
    },
  },
  {
    name: 'budget-form-failed-save',
    options: SINGLE,
    async open(page) {
      await openCampaign(page, 'Spring sale');
      await pressButton(page, 'Set a budget');
      await typeText(page, 'Budget amount', '3000');
      await failRepositoryMethod(page, 'saveBudget');
      await pressButton(page, 'Save');
    },
  },
];
