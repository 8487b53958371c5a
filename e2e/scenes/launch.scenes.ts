import type { AppDriver } from '../support/app-driver';
import type { Scenes } from './scene';

async function openOnboardingPanel(app: AppDriver, panelNumber: number) {
  await app.page.goto('/');
  await app.expectText('Speak your idea');
  for (let step = 2; step <= panelNumber; step += 1) {
    await app.tapButton('Next');
    await app.page.getByRole('img', { name: `Step ${step} of 3` }).waitFor();
  }
}

export const launchScenes: Scenes = {
  'onboarding-1-speak': (app) => openOnboardingPanel(app, 1),
  'onboarding-2-generate': (app) => openOnboardingPanel(app, 2),
  'onboarding-3-share': (app) => openOnboardingPanel(app, 3),
  'launch-read-failure': async (app) => {
    await app.page.addInitScript(() => localStorage.setItem('utterpost:preferences', '{'));
    await app.page.goto('/');
    await app.expectText("We couldn't open your posts");
  },
  'launch-write-failure': async (app) => {
    await app.openPost();
    await app.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('storage is full');
      };
    });
    await app.tapButton('Edit');
    await app.page.getByRole('textbox').fill('We raised our prices 30%.');
    await app.expectText("Your latest changes aren't saved");
  },
  'launch-unexpected-error': async (app) => {
    await app.openRoute('/', {
      slices: { preferences: { onboardingDone: true, defaultSettings: null } },
    });
    await app.expectText('Something went wrong');
  },
  'launch-unknown-route': async (app) => {
    await app.openRoute('/unknown');
    await app.expectText("There's nothing here");
  },
};
