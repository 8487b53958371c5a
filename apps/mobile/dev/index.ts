import '@expo/metro-runtime';
import './preview.css';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/bootstrap/register-app';
import { devicePorts } from '@/shared/infra/device-ports';

import { browserAudioFileStore } from './browser-audio-file-store';
import { browserFileExporter, browserLinkOpener } from './browser-sharing';
import { BILLING_SCENARIOS, type BillingScenario, createFakeBilling } from './fake-billing';

const API_PORT = 3000;
const isBrowser = Platform.OS === 'web';

/** The API runs on the host that serves the bundle. */
function getDefaultApiUrl(): string {
  const host = isBrowser ? window.location.host : (Constants.expoConfig?.hostUri ?? 'localhost');
  return `http://${new URL(`http://${host}`).hostname}:${API_PORT}`;
}

function getBillingScenario(): BillingScenario {
  const queryValue = isBrowser ? new URLSearchParams(window.location.search).get('billing') : null;
  const name = queryValue ?? process.env.EXPO_PUBLIC_BILLING_SCENARIO ?? 'new';
  const scenario = BILLING_SCENARIOS.find((candidate) => candidate === name);
  if (!scenario) {
    throw new Error(`billing scenario "${name}" is not one of ${BILLING_SCENARIOS.join(', ')}`);
  }
  return scenario;
}

registerApp({
  ...devicePorts,
  ...(isBrowser && {
    audioFileStore: browserAudioFileStore,
    fileExporter: browserFileExporter,
    linkOpener: browserLinkOpener,
  }),
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? getDefaultApiUrl(),
  billing: createFakeBilling(getBillingScenario()),
});
