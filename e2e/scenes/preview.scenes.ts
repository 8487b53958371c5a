import type { AppDriver } from '../support/app-driver';
import { ARABIC_TEXT, GERMAN_TEXT, JAPANESE_TEXT, POST_TEXT } from '../support/sample-posts';
import type { Scenes } from './scene';

function createLongText(length: number) {
  return `${POST_TEXT}\n\n`.repeat(12).slice(0, length);
}

async function expandRow(app: AppDriver, label: string, lastText: string) {
  await app.openPost();
  await app.tapButton(label);
  await app.page.getByText(lastText).scrollIntoViewIfNeeded();
}

export const previewScenes: Scenes = {
  preview: (app) => app.openPost({ version: 2 }),
  'preview-german': (app) => app.openPost({ text: GERMAN_TEXT }),
  'preview-arabic': (app) => app.openPost({ text: ARABIC_TEXT }),
  'preview-japanese-x-count': (app) => app.openPost({ text: JAPANESE_TEXT, platform: 'x' }),
  'preview-3000-characters': (app) => app.openPost({ text: createLongText(3000) }),
  'preview-empty-text': (app) => app.openPost({ text: '', status: 'edited' }),
  'preview-unverified-values': (app) =>
    app.openPost({ text: POST_TEXT.replace('30%', '40%'), unverifiedValues: ['40%'] }),
  'preview-transcript': (app) => expandRow(app, 'Transcript', 'Correct the transcript'),
  'preview-feed-opening': (app) => expandRow(app, 'How it opens in the feed', 'Approximate'),
  'preview-transcript-editing': async (app) => {
    await expandRow(app, 'Transcript', 'Correct the transcript');
    await app.tapButton('Correct the transcript');
    await app.expectText('Edit transcript');
  },
  'preview-editing-over-limit': async (app) => {
    await app.openPost({ platform: 'x' });
    await app.tapButton('Edit');
    await app.expectText('characters over');
  },
  'preview-copied': async (app) => {
    await app.openPost();
    await app.tapButton('Copy');
    await app.expectText('Copied');
  },
  'preview-not-found': async (app) => {
    await app.openRoute('/posts/deleted');
    await app.expectText('This post is gone');
  },
  'share-x-warning': async (app) => {
    await app.openPost();
    await app.tapButton('Share to X');
    await app.expectText('Share anyway');
  },
  'share-linkedin-blocked': async (app) => {
    await app.openPost({ text: createLongText(3120) });
    await app.tapButton('Share to LinkedIn');
    await app.expectText('Shorten it to 3,000');
  },
};
