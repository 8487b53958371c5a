import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { LinkOpener } from '@/core/ports/link-opener';

export const deviceLinkOpener: LinkOpener = {
  async openLink(url) {
    try {
      await openURL(url);
    } catch {
      // The in-app browser is the fallback because it does not share the user's sessions on iOS.
      await openBrowserAsync(url);
    }
  },
};
