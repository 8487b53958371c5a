import path from 'node:path';

import { cleanup, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { AppRoot } from '@/bootstrap/app-root';
import type { Billing } from '@/core/ports/billing';
import type { Post } from '@/features/posts/post.model';
import { devicePorts } from '@/shared/infra/device-ports';

import { createFakeBilling } from '../dev/fake-billing';
import { runUntilIdle } from './event-loop';
import { fakeServer } from './fake-server';
import { evictCacheFiles } from './fakes/cache-directory';
import { resetDevice } from './fakes/device';
import { installReactNativeFakes } from './fakes/device-modules';
import { installPhoneFetch, networkActivity } from './fakes/phone-fetch';
import { buildPost } from './fixtures/build-post';
import { storage, storePosts, storeRecording, storeSlice } from './stored-data';

/** The fake clock starts here in every test. */
const START_TIME = new Date('2027-03-17T16:00:00.000Z');

const routes = getMockContext(path.join(__dirname, '../app'));

interface LaunchOptions {
  /** A subscriber's store account by default. */
  billing?: Billing;
  /** The path of the link that launches the app. */
  location?: string;
}

/** Launches the app with its real routes, store and device adapters. */
export async function renderApp({
  billing = createFakeBilling('subscribed'),
  location = '/',
}: LaunchOptions = {}) {
  installReactNativeFakes();
  const dependencies = {
    ...devicePorts,
    apiUrl: fakeServer.url,
    billing,
    storage: storage.openConnection(),
  };
  await render(<AppRoot dependencies={dependencies} context={routes} location={location} />);
  await runUntilIdle();
}

export async function renderAppWithRecording(options?: LaunchOptions) {
  const recording = storeRecording();
  await renderApp(options);
  return recording;
}

export async function renderPreview(overrides?: Partial<Post>, options?: LaunchOptions) {
  const post = buildPost(overrides);
  storePosts([post]);
  await renderApp({ ...options, location: `/posts/${post.id}` });
  return post;
}

/** Ends the app as the OS does, without a chance to save. Storage and files remain. */
async function killApp() {
  storage.closeConnections();
  await cleanup();
  await runUntilIdle(() => fakeServer.closeConnections());
  jest.clearAllTimers();
}

export async function restartApp(options?: LaunchOptions) {
  await killApp();
  await renderApp(options);
}

beforeAll(async () => {
  installPhoneFetch();
  await fakeServer.start();
});

// Every test starts with a user who has finished Onboarding and stored nothing else.
beforeEach(() => {
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  resetDevice();
  evictCacheFiles();
  fakeServer.reset();
  networkActivity.urls = [];
  storage.reset();
  storeSlice('preferences', { onboardingDone: true });
});

afterEach(killApp);

afterAll(() => fakeServer.stop());
