import { format } from 'node:util';

import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/mock'),
);
jest.mock('@lodev09/react-native-true-sheet/reanimated', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/reanimated/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// expo-router's testing library installs this mock, which lacks hooks that heroui-native calls.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  // Animations end at once, so that advancing the clock by minutes computes no frames.
  withSpring: (toValue: unknown) => toValue,
  withTiming: (toValue: unknown) => toValue,
  withDelay: (_delayMs: number, animation: unknown) => animation,
  withRepeat: (animation: unknown) => animation,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (name: string | string[]) =>
    Array.isArray(name) ? name.map(() => '#000000') : '#000000',
}));

// Only the native module is replaced, so that the library's reachability probe could run.
jest.mock('@react-native-community/netinfo', () => {
  const { NativeModules } = jest.requireActual('react-native');
  Object.assign(
    NativeModules.RNCNetInfo,
    jest.requireActual('./fakes/device-modules').nativeNetInfo,
  );
  return jest.requireActual('@react-native-community/netinfo');
});
jest.mock('expo-audio', () => jest.requireActual('./fakes/expo-audio'));
jest.mock('expo-clipboard', () => jest.requireActual('./fakes/device-modules').clipboard);
jest.mock('expo-haptics', () => jest.requireActual('./fakes/device-modules').haptics);
jest.mock('expo-keep-awake', () => jest.requireActual('./fakes/device-modules').keepAwake);
jest.mock('expo-sharing', () => jest.requireActual('./fakes/device-modules').sharing);
jest.mock('expo-web-browser', () => jest.requireActual('./fakes/device-modules').webBrowser);

// Collected, not thrown, because the code under test could catch the error.
const consoleMessages: string[] = [];

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...args) => {
      consoleMessages.push(`console.${method}: ${format(...args)}`);
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(consoleMessages.splice(0).join('\n\n'));
  }
});
