// Keeps Node's fetch, so that ky reaches the fake server on loopback.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@lodev09',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'heroui-native',
  'immer',
  'ky',
  'react-redux',
  'standard-navigation',
  'uniwind',
];

const sharedConfig = {
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

module.exports = {
  // The first render in a worker transforms every screen.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
    },
  ],
};
