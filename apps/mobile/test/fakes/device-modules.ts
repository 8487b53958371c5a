import { useEffect } from 'react';
import { AppState, type AppStateStatus, Linking, Platform, Share } from 'react-native';

import { device } from './device';

function assertAvailable(isAvailable: boolean, operation: string) {
  if (!isAvailable) {
    throw new Error(`${operation} failed`);
  }
}

export const clipboard = {
  async setStringAsync(text: string) {
    assertAvailable(device.canWriteClipboard, 'setStringAsync');
    device.clipboardText = text;
    return true;
  },
};

export const haptics = {
  ImpactFeedbackStyle: { Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  impactAsync: async () => device.haptics.push('impact'),
  notificationAsync: async (type: string) => device.haptics.push(type),
};

function useKeepAwake() {
  useEffect(() => {
    device.keepAwakeCount += 1;
    return () => {
      device.keepAwakeCount -= 1;
    };
  }, []);
}

export const keepAwake = { useKeepAwake };

export const nativeNetInfo = {
  async getCurrentState() {
    const isConnected = device.connectionType === 'wifi';
    // Only Android has a native reachability value.
    const reachability = Platform.OS === 'android' ? { isInternetReachable: isConnected } : {};
    return { type: device.connectionType, isConnected, details: null, ...reachability };
  },
  configure() {},
  addListener() {},
  removeListeners() {},
};

export const sharing = {
  async shareAsync(fileUri: string) {
    assertAvailable(device.canShare, 'shareAsync');
    device.sharedFileUris.push(fileUri);
  },
};

export const webBrowser = {
  async openBrowserAsync(url: string) {
    assertAvailable(device.canOpenBrowser, 'openBrowserAsync');
    device.browserUrls.push(url);
  },
};

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export function emitAppState(state: AppStateStatus) {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
}

/** Connects the modules of React Native itself to `device`. */
export function installReactNativeFakes() {
  AppState.currentState = 'active';
  appStateListeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(Linking, 'openURL').mockImplementation(async (url) => {
    assertAvailable(device.canOpenUrl, 'openURL');
    device.openedUrls.push(url);
  });
  jest.spyOn(Linking, 'openSettings').mockImplementation(async () => {
    device.settingsOpenCount += 1;
  });
  jest.spyOn(Share, 'share').mockImplementation(async ({ message }) => {
    assertAvailable(device.canShare, 'share');
    device.sharedMessages.push(message);
    return { action: 'sharedAction', activityType: undefined };
  });
}
