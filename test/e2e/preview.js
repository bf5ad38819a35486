import { expect, test as baseTest } from '@playwright/test';

import { TODAY } from '../builders';

/** A Playwright test that fails on a console error or on a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text());
    });
    page.context().on('request', (request) => {
      const url = request.url();
      if (!url.includes(baseURL) && !url.startsWith('data:')) problems.push(`Request to ${url}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens the preview on a fixed date. options are those of dev/previewOptions.js. */
export async function openPreview(page, options) {
  await page.goto(`/?${new URLSearchParams({ today: TODAY, bar: 'off', ...options })}`);
  await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export function selectRadio(page, name) {
  return page.getByRole('radio', { name, exact: true }).first().click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function typeText(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Makes the repository method methodName reject from now on. */
export function failRepositoryMethod(page, methodName) {
  return page.evaluate((name) => {
    globalThis.previewRepository[name] = () => Promise.reject(new Error('Injected failure'));
  }, methodName);
}
