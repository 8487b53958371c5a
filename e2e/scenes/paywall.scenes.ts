import type { AppDriver } from '../support/app-driver';
import type { Scenes } from './scene';

function createScene(billing: string, expectedText: string, buttonName?: string) {
  return async (app: AppDriver) => {
    await app.openRoute('/paywall', { billing });
    if (buttonName) {
      await app.tapButton(buttonName);
    }
    await app.expectText(expectedText);
  };
}

export const paywallScenes: Scenes = {
  paywall: createScene('new', '3-day free trial'),
  'paywall-no-trial': createScene('trial-used', '$4.99 per week.'),
  'paywall-long-prices': createScene('long-prices', 'Rp 1.299.000,00'),
  'paywall-loading': createScene('slow', 'Subscribe'),
  'paywall-unreachable': createScene('unreachable', "We can't reach the store"),
  'paywall-purchasing': createScene('slow', 'Weekly', 'Subscribe'),
  'paywall-pending': createScene('pending', 'waiting for approval', 'Subscribe'),
  'paywall-refused': createScene('refused', "couldn't complete the purchase", 'Subscribe'),
  'paywall-nothing-to-restore': createScene('new', 'no active plan', 'Restore'),
};
