import { fileURLToPath } from 'node:url';

import { defineConfig } from '@playwright/test';

import { loadDevelopmentEnvironment } from '../apps/api/dev/environment';
import { replaceDatabaseName } from '../apps/api/dev/prepare-database';
import { findChromium } from './support/find-chromium';

// Other ports than those of `npm run dev`, so that both can run at once.
const API_PORT = 3100;
const APP_PORT = 8181;
const API_URL = `http://localhost:${API_PORT}`;
const SPEECH_PATH = fileURLToPath(new URL('fixtures/speech.wav', import.meta.url));

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: PHONE,
    locale: 'en-US',
    actionTimeout: 20_000,
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-audio-capture=${SPEECH_PATH}`,
      ],
    },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    {
      name: 'screenshots-390x844',
      testMatch: 'capture-screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'screenshots-320x568',
      testMatch: 'capture-screenshots.ts',
      use: { deviceScaleFactor: 2, viewport: SMALL_PHONE },
    },
  ],
  webServer: [
    {
      command: 'npm run dev:serve',
      cwd: '../apps/api',
      url: `${API_URL}/health`,
      env: {
        PORT: String(API_PORT),
        DATABASE_URL: replaceDatabaseName(
          loadDevelopmentEnvironment().DATABASE_URL,
          'utterpost_e2e',
        ),
        OPENAI_API_KEY: '',
        RATE_LIMIT_PER_MINUTE: '10000',
        RATE_LIMIT_PER_DAY: '10000',
      },
    },
    {
      command: `npm run export:preview && npx sirv dist/preview --single --dotfiles --quiet --port ${APP_PORT}`,
      cwd: '../apps/mobile',
      port: APP_PORT,
      timeout: 600_000,
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_NO_TELEMETRY: '1' },
    },
  ],
});
