import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { SPLASH_SCREEN } from '../apps/mobile/app.config';
import { ALL_SCENES } from './scenes/all-scenes';
import { test } from './support/app-driver';

const ANIMATION_MS = 600;
const NOTCH_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };

async function captureBothThemes(page: Page, name: string) {
  const viewport = page.viewportSize();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_MS);
    const directory = `screenshots/${viewport?.width}x${viewport?.height}-${colorScheme}`;
    await page.screenshot({ path: `${directory}/${name}.png` });
  }
}

for (const [name, arrangeScene] of ALL_SCENES) {
  test(name, async ({ app, page, viewport }) => {
    const session = await page.context().newCDPSession(page);
    const insets = viewport?.width === 320 ? STATUS_BAR_INSETS : NOTCH_INSETS;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await arrangeScene(app);
    await captureBothThemes(page, name);
  });
}

// The OS draws the splash screen, so this page reproduces it from the app's configuration.
test('launch-splash', async ({ page }) => {
  const { image, imageWidth, backgroundColor, dark } = SPLASH_SCREEN;
  const imageData = readFileSync(new URL(`../apps/mobile/${image}`, import.meta.url), 'base64');
  await page.setContent(`<!doctype html><style>
    html {
      height: 100%;
      color-scheme: light dark;
      background: url(data:image/png;base64,${imageData}) center / ${imageWidth}px no-repeat
        light-dark(${backgroundColor}, ${dark.backgroundColor});
    }
  </style>`);
  await captureBothThemes(page, 'launch-splash');
});
