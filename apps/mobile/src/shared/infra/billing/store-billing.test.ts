import { Platform } from 'react-native';

import { createStoreBilling } from './store-billing';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

describe('createStoreBilling', () => {
  it.each([
    ['ios', 'AppStoreBilling'],
    ['android', 'PlayBilling'],
  ] as const)('on %s, requires the module %s only when called', (platform, moduleName) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(createStoreBilling).toThrow(`Cannot find native module '${moduleName}'`);
  });
});
