import { ALL_SCENES } from './scenes/all-scenes';
import { test } from './support/app-driver';

const ANIMATION_MS = 600;
const NOTCH_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };

for (const [name, arrangeScene] of ALL_SCENES) {
  test(name, async ({ app, page, viewport }) => {
    const session = await page.context().newCDPSession(page);
    const insets = viewport?.width === 320 ? STATUS_BAR_INSETS : NOTCH_INSETS;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await arrangeScene(app);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_MS);
      const directory = `screenshots/${viewport?.width}x${viewport?.height}-${colorScheme}`;
      await page.screenshot({ path: `${directory}/${name}.png` });
    }
  });
}
