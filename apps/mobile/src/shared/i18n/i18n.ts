import { createInstance } from 'i18next';

import { common, launch, onboarding, requestFailure } from './en/common';
import { legal } from './en/legal';
import { history, preview, revision, sharing } from './en/posts';
import { processing, record } from './en/recording';
import { postSettings, settings, writingProfile } from './en/settings';
import { paywall, subscription } from './en/subscription';

const translation = {
  common,
  history,
  launch,
  legal,
  onboarding,
  paywall,
  postSettings,
  preview,
  processing,
  record,
  requestFailure,
  revision,
  settings,
  sharing,
  subscription,
  writingProfile,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, never as HTML.
  interpolation: { escapeValue: false },
});
