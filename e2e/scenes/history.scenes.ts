import type { AppDriver } from '../support/app-driver';
import {
  ARABIC_TEXT,
  createHistory,
  createPost,
  GERMAN_TEXT,
  JAPANESE_TEXT,
} from '../support/sample-posts';
import type { Scenes } from './scene';

async function openHistory(app: AppDriver, posts = createHistory()) {
  await app.openRoute('/history', { posts });
  await app.page.getByRole('searchbox').waitFor();
}

export const historyScenes: Scenes = {
  history: (app) => openHistory(app),
  'history-other-scripts': (app) =>
    openHistory(
      app,
      [GERMAN_TEXT, JAPANESE_TEXT, ARABIC_TEXT].map((text, hoursAgo) =>
        createPost({ text, hoursAgo }),
      ),
    ),
  'history-empty': async (app) => {
    await app.openRoute('/history');
    await app.expectText('No posts yet');
  },
  'history-no-results': async (app) => {
    await openHistory(app);
    await app.page.getByRole('searchbox').fill('fundraising');
    await app.expectText('No matching posts');
  },
  'history-swiping': async (app) => {
    await openHistory(app);
    await app.dragRowLeft(/^The best hire/);
  },
  'history-undo': async (app) => {
    await openHistory(app);
    await app.dragRowLeft(/^The best hire/);
    await app.page.mouse.up();
    await app.expectText('Post deleted');
  },
  'history-menu': async (app) => {
    await openHistory(app);
    await app.tapButton('More options');
    await app.expectText('Export all posts');
  },
  'history-delete-all': async (app) => {
    await openHistory(app);
    await app.tapButton('More options');
    await app.tapButton('Delete all');
    await app.expectText("This can't be undone");
  },
};
