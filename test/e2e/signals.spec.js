import { expect } from '@playwright/test';

import { openPreview, pressButton, test } from './preview';

const SIGNAL_TITLE = 'Display is losing money';

/** Playwright has no touch drag, so the events go through the DevTools protocol. */
async function swipeLeft(page, locator, distance) {
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoint = (offset) => ({ x: box.x + box.width - offset, y: box.y + box.height / 2 });

  await dispatchTouch('touchStart', [getPoint(0)]);
  for (let offset = 10; offset <= distance; offset += 10) {
    await dispatchTouch('touchMove', [getPoint(offset)]);
  }
  await dispatchTouch('touchEnd', []);
}

test('a leftward swipe dismisses a signal', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await pressButton(page, 'See all');
  const dismissButton = page.getByRole('button', { name: `Dismiss: ${SIGNAL_TITLE}` });
  await dismissButton.waitFor();

  await swipeLeft(page, page.getByRole('button', { name: `days ${SIGNAL_TITLE}` }), 200);

  await expect(page.getByRole('radio', { name: 'Dismissed (1)' })).toBeVisible();
  await expect(dismissButton).toBeHidden();
});
