import type { AppDriver } from '../support/app-driver';
import { createPost } from '../support/sample-posts';
import type { Scenes } from './scene';

async function openRegenerateSheet(app: AppDriver) {
  await app.openPost();
  await app.tapButton('Regenerate');
  await app.expectText('Stronger opening');
}

export const revisionScenes: Scenes = {
  'revision-sheet': openRegenerateSheet,
  'revision-spoken-instruction': async (app) => {
    await openRegenerateSheet(app);
    await app.tapButton('Say the instruction');
    await app.expectText(/^0:0[1-9]$/);
  },
  'revision-in-progress': async (app) => {
    await app.stubRoute('generate', 'pending');
    await openRegenerateSheet(app);
    await app.tapButton('Shorter');
    await app.expectText('Writing a new version…');
  },
  'revision-failure': async (app) => {
    await app.stubRoute('generate', 500);
    await openRegenerateSheet(app);
    await app.tapButton('Shorter');
    await app.expectText('Your post is unchanged');
  },
  'revision-settings-sheet': async (app) => {
    await app.openPost();
    await app.tapButton('Change settings');
    await app.expectText('For this post only');
  },
  'revision-versions': async (app) => {
    const previousVersions = [
      createPost({
        version: 2,
        status: 'edited',
        text: 'Out of 140 customers, two left when we raised our prices 30%.\n\nI had put it off for a year.',
      }),
      createPost({
        version: 1,
        text: 'I put off raising our prices for a year.\n\nLast month we finally did it: 30%. I was sure that everyone would leave. Out of 140 customers, two did, and three wrote back.',
      }),
    ];
    await app.openPost({ version: 3, previousVersions });
    await app.tapButton('Version 3');
    await app.expectText('Current');
  },
};
