import { Platform } from 'react-native';

import { createStoreBilling } from './store-billing';

describe('createStoreBilling', () => {
  it.each([
    ['ios', 'AppStoreBilling'],
    ['android', 'PlayBilling'],
  ] as const)('on %s, requires the module %s only when called', (platform, moduleName) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(createStoreBilling).toThrow(`Cannot find native module '${moduleName}'`);
  });
});
