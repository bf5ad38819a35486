import { expect } from '@playwright/test';

import { openPreview, pressButton, selectRadio, test, typeText } from './preview';

async function expectSevenDayKpis(page) {
  await selectRadio(page, '7d');
  const expectedFigures = {
    spend: '$100',
    revenue: '$300',
    roas: '3.00',
    conversions: '4',
    cpa: '$25',
  };
  for (const [metricId, text] of Object.entries(expectedFigures)) {
    await expect(
      page.getByTestId(`kpi-${metricId}`).getByText(text, { exact: true }),
    ).toBeVisible();
  }
}

test('check 2: figures entered from onboarding onwards survive a reload', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Add first channel');
  await typeText(page, 'Name', 'Meta');
  await pressButton(page, 'Save and continue');
  await page.getByRole('heading', { name: /campaign/i }).waitFor();
  await typeText(page, 'Name', 'Spring sale');
  await pressButton(page, 'Save and continue');
  await typeText(page, 'Amount', '100');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add result');
  await typeText(page, 'Quantity', '4');
  await typeText(page, 'Revenue', '300');
  await pressButton(page, 'Save');
  await expectSevenDayKpis(page);

  await page.reload();

  await expectSevenDayKpis(page);
});

test('loads the sample data from the dev bar', async ({ page }) => {
  await openPreview(page, { bar: 'on' });

  await pressButton(page, 'Load sample data');

  await expect(page.getByTestId('kpi-spend')).toContainText(/\$\d{2},\d{3}/);
});

test('selects chart buckets while dragging', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  const chart = page.getByRole('slider');
  const { x, y, width, height } = await chart.boundingBox();

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 2, y + height / 2, { steps: 10 });

  await expect(chart).toHaveAttribute('aria-valuetext', /^Wed, Feb 17: /);
});
