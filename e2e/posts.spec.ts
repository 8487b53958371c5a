import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from './support/app-driver';
import { createHistory, createPost } from './support/sample-posts';

test('the counter turns red over the limit', async ({ app, page }) => {
  // Given
  await app.openPost({ platform: 'x', text: 'Short.' });

  // When
  await app.tapButton('Edit');
  await page.getByRole('textbox').fill('a'.repeat(300));

  // Then
  await expect(page.getByText('300/280')).toHaveCSS('color', 'rgb(198, 40, 40)');
});

test('"Shorter" shortens the post and keeps an edit', async ({ app, page }) => {
  // Given
  await app.openRoute('/');
  await app.recordIdea();
  await app.tapButton('Use recording');
  await app.tapButton('Edit');
  const editedText = `Aoife was right. ${await page.getByRole('textbox').inputValue()}`;
  await page.getByRole('textbox').fill(editedText);
  await app.tapButton('Done');

  // When
  await app.tapButton('Regenerate');
  await app.tapButton('Shorter');
  await app.expectText('Version 2');

  // Then
  await expect(app.getPostText()).toContainText('Aoife was right.');
  expect((await app.getPostText().innerText()).length).toBeLessThan(editedText.length);
});

test('a spoken instruction lands in the field as text', async ({ app, page }) => {
  // Given
  await app.openPost();
  await app.tapButton('Regenerate');

  // When
  await app.tapButton('Say the instruction');
  await app.expectText(/^0:0[2-9]$/);
  const transcription = page.waitForResponse('**/transcribe');
  await app.tapButton('Use spoken instruction');

  // Then
  const { text } = await (await transcription).json();
  await expect(page.getByRole('textbox', { name: 'Instruction' })).toHaveValue(text);
});

test('Trim cuts an over-long instruction to whole sentences', async ({ app, page }) => {
  // Given
  await app.openPost();
  await app.tapButton('Regenerate');
  const field = page.getByRole('textbox', { name: 'Instruction' });
  await field.fill(`Make it warmer. ${'And then more '.repeat(40)}`);

  // When
  await app.tapButton('Trim');

  // Then
  await expect(field).toHaveValue('Make it warmer.');
});

test('the server accepts a writing profile on both routes', async ({ app }) => {
  // Given
  const writingProfile = {
    keywords: ['Zentrik', '株式会社'],
    samplePosts: ['', 'I cancelled every Friday meeting.\r\n\r\nNobody noticed 🙂', ''],
    guidelines: ' British spelling. ',
    spokenLanguage: 'pt-BR',
  };
  await app.openRoute('/', { slices: { writingProfile } });
  await app.recordIdea();

  // When
  await app.tapButton('Use recording');

  // Then
  await expect(app.getPostText()).toHaveText(/\S/);
});

test('"Write an X version" adds a second post', async ({ app, page }) => {
  // Given
  await app.openPost();

  // When
  await app.tapButton('Write an X version');
  await app.expectText(/\/280$/);
  await app.tapButton('History');

  // Then
  await expect(page.getByRole('button', { name: /, (X|LinkedIn) · / })).toHaveCount(2);
});

test('a swipe deletes only the swiped post', async ({ app, page }) => {
  // Given
  const posts = createHistory();
  await app.openRoute('/history', { posts });

  // When
  await app.dragRowLeft(/^The best hire/);
  await page.mouse.up();
  await app.expectText('Post deleted');

  // Then
  await expect(app.getButton(/^The best hire/)).toBeHidden();
  await expect(page.getByRole('button', { name: / · / })).toHaveCount(posts.length - 1);
});

test('the row after a deleted one opens its own post', async ({ app, page }) => {
  // Given
  await app.openRoute('/history', { posts: createHistory() });
  await app.dragRowLeft(/^The best hire/);
  await page.mouse.up();
  await app.expectText('Post deleted');

  // When
  await app.tapButton(/^Ship the boring version/);

  // Then
  await expect(app.getPostText()).toHaveText('Ship the boring version first.');
});

test('Undo returns a swiped row to its position', async ({ app, page }) => {
  // Given
  await app.openRoute('/history', { posts: createHistory() });
  const row = app.getButton(/^The best hire/);
  await row.hover();
  const expectedBox = await row.boundingBox();
  await app.dragRowLeft(/^The best hire/);
  await page.mouse.up();

  // When
  await app.tapButton('Undo');

  // Then
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});

test('the export holds every post', async ({ app, page }) => {
  // Given
  const posts = createHistory();
  await app.openRoute('/history', { posts });

  // When
  const download = page.waitForEvent('download');
  await app.tapButton('More options');
  await app.tapButton('Export all posts');

  // Then
  const exportedText = await readFile(await (await download).path(), 'utf8');
  expect(posts.filter((post) => !exportedText.includes(post.text))).toEqual([]);
});

test('the versions sheet scrolls to the oldest of ten versions', async ({ app }) => {
  // Given
  const previousVersions = Array.from({ length: 10 }, (_, index) =>
    createPost({ version: 10 - index, text: `Draft ${10 - index}` }),
  );
  await app.openPost({ version: 11, previousVersions });

  // When
  await app.tapButton('Version 11');
  await app.tapButton('Restore version 1');

  // Then
  await expect(app.getPostText()).toHaveText('Draft 1');
});

test('the settings sheet scrolls to the last language', async ({ app, page }) => {
  // Given
  await app.openPost();
  await app.tapButton('Change settings');

  // When
  await app.tapButton('Language, Match speech');
  await page.getByRole('radio', { name: 'Vietnamese' }).click();

  // Then
  await expect(app.getButton('Language, Vietnamese')).toBeVisible();
});
