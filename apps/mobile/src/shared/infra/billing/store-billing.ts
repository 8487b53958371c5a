import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Billing } from '@/core/ports/billing';

import { createAppStoreBilling } from './app-store-billing';
import { createPlayBilling } from './play-billing';

export function createStoreBilling(): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireNativeModule('AppStoreBilling'))
    : createPlayBilling({
        nativeModule: requireNativeModule('PlayBilling'),
        storage: AsyncStorage,
        openUrl: openURL,
      });
}
