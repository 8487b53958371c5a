import { expect } from '@playwright/test';

import { test } from './support/app-driver';

test('a spoken idea becomes a post that is in History after a reload', async ({ app, page }) => {
  // Given
  await app.openRoute('/');
  await app.recordIdea();

  // When
  const generation = page.waitForResponse('**/generate');
  await app.tapButton('Use recording');
  const { text } = await (await generation).json();
  await expect(app.getPostText()).toHaveText(text);
  await page.reload();
  await app.tapButton('History');

  // Then
  await expect(app.getButton(/, LinkedIn · /)).toContainText(text.split('\n')[0]);
  expect(app.consoleErrors).toEqual([]);
});

test('a new user goes from Onboarding through the trial to a post', async ({ app, page }) => {
  // Given
  await page.goto('/');

  // When
  await app.tapButton('Next');
  await page.getByRole('img', { name: 'Step 2 of 3' }).waitFor();
  await app.tapButton('Next');
  await app.tapButton('Allow microphone');
  await app.tapButton('Tap to record');
  await app.tapButton('Subscribe');
  await app.recordIdea();
  await app.tapButton('Use recording');

  // Then
  await expect(app.getPostText()).toHaveText(/\S/);
  expect(app.consoleErrors).toEqual([]);
});

test('a recording made offline becomes a post after a restart', async ({ app, page, context }) => {
  // Given
  await app.openRoute('/');
  await app.recordIdea();
  await context.setOffline(true);
  await app.tapButton('Use recording');
  await app.expectText("You're offline — keep the recording and try when connected");

  // When
  await context.setOffline(false);
  await page.goto('/?billing=subscribed');
  await app.tapButton('Use recording');

  // Then
  await expect(app.getPostText()).toHaveText(/\S/);
});

test('a recording plays to its end and can be played again', async ({ app }) => {
  // Given
  await app.openRoute('/');
  await app.recordIdea();
  await app.tapButton('Play recording');
  await expect(app.getButton('Pause playback')).toBeVisible();

  // When
  await app.tapButton('Play recording');

  // Then
  await expect(app.getButton('Pause playback')).toBeVisible();
});
