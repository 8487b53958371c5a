import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ALL_SCENES } from './scenes/all-scenes';
import { test } from './support/app-driver';

const MIN_TARGET_SIZE = 44;

async function findAxeViolations(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toContainClass(colorScheme);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}: ${id}: ${html}`));
}

function findSmallTargets(page: Page) {
  return page
    .locator('button, input, textarea, [role=radio], [role=switch]')
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`),
      MIN_TARGET_SIZE,
    );
}

// Contrast cannot be measured in the middle of a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, arrangeScene] of ALL_SCENES) {
  test(`${name} has no accessibility violation`, async ({ app, page }) => {
    await arrangeScene(app);

    const violations = [
      ...(await findAxeViolations(page, 'light')),
      ...(await findAxeViolations(page, 'dark')),
      ...(await findSmallTargets(page)),
    ];

    expect(violations).toEqual([]);
  });
}
