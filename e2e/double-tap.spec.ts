import { expect } from '@playwright/test';

import { type AppDriver, test } from './support/app-driver';

/** Stops the clock, so that the second tap is quick however slow the machine is. */
async function tapTwice(app: AppDriver, buttonName: string, nextText: string) {
  await app.getButton(buttonName).hover();
  await app.page.clock.pauseAt(Date.now() + 5000);
  await app.page.mouse.down();
  await app.page.mouse.up();
  await app.page.clock.runFor(100);
  await app.expectText(nextText);
  await app.page.mouse.down();
  await app.page.mouse.up();
  await app.page.clock.runFor(1000);
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.stubRoute('transcribe', 'pending');
  await app.openRoute('/');
});

test('a double tap on Cancel does not discard the recording', async ({ app }) => {
  // Given
  await app.recordIdea();
  await app.tapButton('Use recording');

  // When
  await tapTwice(app, 'Cancel', 'Got it.');

  // Then
  await expect(app.getButton('Use recording')).toBeVisible();
});

test('a double tap on Stop does not upload the recording', async ({ app }) => {
  // Given
  await app.startRecording();

  // When
  await tapTwice(app, 'Stop', 'Got it.');

  // Then
  await expect(app.getButton('Use recording')).toBeVisible();
});
