// Keeps Expo from replacing Node's fetch, which test/fakes/phone-fetch.ts uses as its transport.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// A zone with an offset and daylight saving time, so that local days differ from UTC days.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@lodev09',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'fast-check',
  'heroui-native',
  'immer',
  'ky',
  'pure-rand',
  'react-redux',
  'standard-navigation',
  'uniwind',
];

const sharedConfig = {
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/fakes/stylesheet.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

module.exports = {
  // The first render in a worker transforms every screen.
  testTimeout: 120_000,
  // On a busy machine, a worker can need more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.ts?(x)', '!**/*.android.test.*'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/{acceptance,platform}/*.test.ts?(x)', '!**/*.ios.test.*'],
    },
  ],
};
