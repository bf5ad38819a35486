import { expect } from '@playwright/test';

import { openPreview, openTab, test } from './preview';

test('a double tap on "Erase all data" leaves its dialog open', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await openTab(page, 'Settings');
  const row = await page.getByRole('button', { name: 'Erase all data' }).boundingBox();
  // The paused clock holds the interval between the taps at 0 ms on a slow machine too.
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);

  await page.mouse.dblclick(row.x + row.width / 2, row.y + row.height / 2, { delay: 50 });

  await expect(page.getByRole('dialog', { name: 'Erase all data?' })).toBeAttached();
});
