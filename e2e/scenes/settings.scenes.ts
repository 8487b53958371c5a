import type { AppDriver } from '../support/app-driver';
import type { Scenes } from './scene';

const writingProfile = {
  keywords: ['Zentrik', 'Aoife', 'ARR'],
  samplePosts: [
    'I cancelled every Friday meeting. Nobody asked for one back.',
    'Three questions I ask on every first call',
    '',
  ],
  guidelines: 'British spelling. I write for first-time founders.',
  spokenLanguage: 'auto',
};

function createScene(path: string, expectedText: string, billing = 'subscribed') {
  return async (app: AppDriver) => {
    await app.openRoute(path, { billing, slices: { writingProfile } });
    await app.expectText(expectedText);
  };
}

export const settingsScenes: Scenes = {
  'settings-active': createScene('/settings', 'Active'),
  'settings-no-plan': createScene('/settings', 'No plan', 'new'),
  'settings-expired': createScene('/settings', 'Expired', 'expired'),
  'settings-trial': async (app) => {
    await app.openRoute('/settings', { billing: 'new', slices: { writingProfile } });
    await app.tapButton('See plans');
    await app.tapButton('Subscribe');
    await app.expectText('Trial ends');
    await app.page.getByRole('alert').waitFor({ state: 'detached' });
  },
  'settings-delete-all-data': async (app) => {
    await app.openRoute('/settings');
    await app.tapButton('Delete all data');
    await app.expectText('It does not cancel your plan');
  },
  'settings-privacy-policy': createScene('/privacy', 'What stays on your phone'),
  'settings-terms': createScene('/terms', 'Plans and renewal'),
  'post-settings': createScene('/post-settings', 'Call to action'),
  'post-settings-language': async (app) => {
    await app.openRoute('/post-settings');
    await app.tapButton(/^Language/);
    await app.expectText('Arabic');
  },
  'writing-profile': createScene('/writing-profile', 'Zentrik'),
  'writing-profile-sample': createScene('/sample-posts/0', 'Remove'),
  'writing-profile-empty': async (app) => {
    await app.openRoute('/writing-profile');
    await app.expectText('Add a post');
  },
  'writing-profile-adding-term': async (app) => {
    await app.openRoute('/writing-profile', { slices: { writingProfile } });
    await app.tapButton('Add a name or term');
    await app.page.getByRole('textbox', { name: 'Name or term' }).fill('Kubeflow');
  },
};
