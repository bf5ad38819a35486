import { test } from '@/test/e2e/preview';

import { openScene, waitUntilSettled } from './openScene';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = 'dev/output/screenshots';
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  // A tall window shows what lies below the first screenful.
  { width: 320, height: 1500 },
];

for (const scene of SCENES) {
  test.describe(() => {
    test.use({ locale: scene.options?.locale ?? 'en-US' });

    test(`captures ${scene.name}`, async ({ page }) => {
      await openScene(page, scene);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await waitUntilSettled(page);
        for (const { width, height } of VIEWPORTS) {
          await page.setViewportSize({ width, height });
          await waitUntilSettled(page);
          const fileName = `${scene.name}.${width}x${height}.${colorScheme}.png`;
          await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}` });
        }
      }
    });
  });
}
