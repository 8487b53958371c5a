import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { LinkOpener } from '@/core/ports/link-opener';

export const deviceLinkOpener: LinkOpener = {
  async openLink(url) {
    try {
      await openURL(url);
    } catch {
      // Only a fallback, because on iOS the in-app browser lacks the user's sign-in cookies.
      await openBrowserAsync(url);
    }
  },
};
