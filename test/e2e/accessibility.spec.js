import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { openScene, waitUntilSettled } from '@/dev/screenshots/openScene';
import { SCENES } from '@/dev/screenshots/scenes';

import { test } from './preview';

async function findSeriousViolations(axeBuilder) {
  const { violations } = await axeBuilder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 400)}`));
}

for (const scene of SCENES) {
  test.describe(() => {
    test.use({ locale: scene.options?.locale ?? 'en-US' });

    test(`${scene.name} has no serious axe violation`, async ({ page }) => {
      await openScene(page, scene);
      const lightViolations = await findSeriousViolations(new AxeBuilder({ page }));

      // Only colours differ in the dark theme.
      await page.emulateMedia({ colorScheme: 'dark' });
      await waitUntilSettled(page);
      const darkViolations = await findSeriousViolations(
        new AxeBuilder({ page }).withRules('color-contrast'),
      );

      expect([...lightViolations, ...darkViolations]).toEqual([]);
    });
  });
}
