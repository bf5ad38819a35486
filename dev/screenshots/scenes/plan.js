import {
  failRepositoryMethod,
  openTab,
  pressButton,
  selectRadio,
  typeText,
} from '@/test/e2e/preview';

import { EXTREME, LEADS, SAMPLE, SINGLE } from './options';

async function openPlan(page, index = 0) {
  await openTab(page, 'Plan');
  await page.getByTestId('plan-card').nth(index).click();
}

async function openNewPlan(page) {
  await openTab(page, 'Plan');
  await pressButton(page, 'New plan');
}

async function startFrom(page, templateLabel) {
  await openNewPlan(page);
  await pressButton(page, 'Start from…');
  await pressButton(page, templateLabel);
}

async function openScenarios(page) {
  await openTab(page, 'Plan');
  await selectRadio(page, 'Scenarios');
}

async function openScenario(page) {
  await openScenarios(page);
  await page.getByTestId('scenario-card').first().click();
}

async function openNewScenario(page) {
  await openScenarios(page);
  await pressButton(page, 'New scenario');
}

export const planScenes = [
  { name: 'plan-list', options: SAMPLE, open: (page) => openTab(page, 'Plan') },
  { name: 'plan-empty', options: SINGLE, open: (page) => openTab(page, 'Plan') },
  {
    name: 'plan-no-channel',
    async open(page) {
      await pressButton(page, 'Skip for now');
      await openTab(page, 'Plan');
    },
  },
  { name: 'plan-editor', options: SAMPLE, open: openPlan },
  { name: 'plan-editor-extreme', options: EXTREME, open: openPlan },
  {
    name: 'plan-editor-leads',
    options: LEADS,
    async open(page) {
      await startFrom(page, 'Last 30 days’ spend');
      await page.getByTestId('expected-results').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'plan-editor-errors',
    options: SAMPLE,
    async open(page) {
      await openNewPlan(page);
      await typeText(page, 'Name', '');
      await typeText(page, 'Amount for Display', '12abc');
      await pressButton(page, 'Save draft');
    },
  },
  {
    name: 'plan-apply-failure',
    options: SAMPLE,
    async open(page) {
      await openPlan(page);
      await typeText(page, 'Amount for Display', '');
      await failRepositoryMethod(page, 'applyBudgetPlan');
      await pressButton(page, 'Apply plan');
      await pressButton(page, 'Apply');
    },
  },
  {
    name: 'plan-apply-replacing',
    options: SAMPLE,
    async open(page) {
      await openPlan(page);
      await pressButton(page, 'Apply plan');
      await pressButton(page, 'Apply');
      await pressButton(page, 'Back');
      await pressButton(page, 'New plan');
      await pressButton(page, 'Start from…');
      await pressButton(page, 'Current budgets');
      await pressButton(page, 'Apply plan');
    },
  },
  { name: 'plan-applied-running', options: SAMPLE, open: (page) => openPlan(page, 1) },
  {
    name: 'plan-applied-extreme',
    options: EXTREME,
    async open(page) {
      await openPlan(page);
      await pressButton(page, 'Apply plan');
      await pressButton(page, 'Apply');
    },
  },
  { name: 'scenario-list', options: SAMPLE, open: openScenarios },
  { name: 'scenario-list-extreme', options: EXTREME, open: openScenarios },
  { name: 'scenario-saved', options: SAMPLE, open: openScenario },
  { name: 'scenario-extreme', options: EXTREME, open: openScenario },
  {
    name: 'scenario-leads',
    options: LEADS,
    async open(page) {
      await openNewScenario(page);
      await pressButton(page, 'Decrease Budget change');
    },
  },
  {
    name: 'scenario-not-enough-data',
    options: SAMPLE,
    async open(page) {
      await openScenario(page);
      await page.getByRole('button', { name: /^Channel or campaign/ }).click();
      await selectRadio(page, 'New collection launch');
    },
  },
  {
    name: 'scenario-name-sheet',
    options: SAMPLE,
    async open(page) {
      await openScenario(page);
      await pressButton(page, 'Update scenario');
    },
  },
];
