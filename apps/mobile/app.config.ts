import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.utterpost';

export const SPLASH_SCREEN = {
  image: './assets/splash-icon.png',
  imageWidth: 112,
  backgroundColor: '#ffffff',
  dark: { image: './assets/splash-icon.png', backgroundColor: '#101311' },
};

const config: ExpoConfig = {
  name: 'Utterpost',
  slug: 'utterpost',
  scheme: 'utterpost',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: '#0b6b4f',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#083d2e',
    },
    allowBackup: false,
    // Expo's template, expo-file-system and NetInfo declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-audio',
      {
        microphonePermission:
          'Utterpost records your voice to turn your idea into a post. Audio leaves your phone only when you choose to use it.',
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-splash-screen', SPLASH_SCREEN],
    './plugins/with-async-storage-size',
    './plugins/with-data-extraction-rules',
  ],
};

export default config;
