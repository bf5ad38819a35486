import { openPreview } from '@/test/e2e/preview';

// Covers the queries that follow the last interaction, and a list's second render batch.
const SETTLE_DELAY_MS = 400;

export function waitUntilSettled(page) {
  return page.waitForTimeout(SETTLE_DELAY_MS);
}

export async function openScene(page, { options, open }) {
  await openPreview(page, options);
  await open?.(page);
  await waitUntilSettled(page);
}
