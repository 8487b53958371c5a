import '@expo/metro-runtime';
import './preview.css';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/bootstrap/register-app';
import { devicePorts } from '@/shared/infra/device-ports';

import { createScenarioBilling } from './billing-scenario';
import { browserAudioFileStore } from './browser-audio-file-store';
import { defineConnectionType } from './browser-connection';
import { browserFileExporter, browserLinkOpener } from './browser-sharing';

const API_PORT = 3000;
const isBrowser = Platform.OS === 'web';

/** The API runs on the host that serves the bundle. */
function getDefaultApiUrl(): string {
  const host = isBrowser ? window.location.host : (Constants.expoConfig?.hostUri ?? 'localhost');
  return `http://${new URL(`http://${host}`).hostname}:${API_PORT}`;
}

function getBillingScenario(): string {
  const queryValue = isBrowser ? new URLSearchParams(window.location.search).get('billing') : null;
  return queryValue ?? process.env.EXPO_PUBLIC_BILLING_SCENARIO ?? 'new';
}

if (isBrowser) {
  defineConnectionType();
}

registerApp({
  ...devicePorts,
  ...(isBrowser && {
    audioFileStore: browserAudioFileStore,
    fileExporter: browserFileExporter,
    linkOpener: browserLinkOpener,
  }),
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? getDefaultApiUrl(),
  billing: createScenarioBilling(getBillingScenario()),
});
