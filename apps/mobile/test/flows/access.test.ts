import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../dev/fake-billing';
import { advanceTime, runUntilIdle } from '../event-loop';
import { fakeServer } from '../fake-server';
import { readCacheFiles } from '../fakes/cache-directory';
import { delayResult } from '../fakes/delay-result';
import { device } from '../fakes/device';
import { isMicrophoneOn } from '../fakes/expo-audio';
import { networkActivity } from '../fakes/phone-fetch';
import { buildEntitlement } from '../fixtures/build-entitlement';
import { buildPost, buildPosts } from '../fixtures/build-post';
import { renderApp, renderAppWithRecording, renderPreview } from '../render-app';
import {
  readStoredPosts,
  readStoredSlice,
  STORED_AUDIO,
  storePosts,
  storeSlice,
} from '../stored-data';
import {
  editPost,
  enterBackground,
  enterForeground,
  getControl,
  openPost,
  pressControl,
  regeneratePost,
  startRecording,
} from '../user-actions';

const HOUR_MS = 60 * 60 * 1000;

describe('a lapsed plan', () => {
  const options = { billing: createFakeBilling('expired') };

  it.each([
    ['Regenerate', () => regeneratePost()],
    ['a spoken instruction', () => regeneratePost('Say the instruction')],
    ['the other platform', () => pressControl('Write an X version')],
  ])('opens the Paywall for %s', async (_feature, startFeature) => {
    // Given
    await renderPreview({}, options);

    // When
    await startFeature();

    // Then
    expect(getControl('Subscribe')).toBeOnTheScreen();
    expect(networkActivity.urls).toEqual([]);
    expect(isMicrophoneOn()).toBe(false);
  });

  it('opens the Paywall for a pending recording, and keeps it', async () => {
    // Given
    await renderAppWithRecording(options);

    // When
    await pressControl('Use recording');

    // Then
    expect(getControl('Subscribe')).toBeOnTheScreen();
    expect(readCacheFiles()).toEqual([STORED_AUDIO]);
    expect(networkActivity.urls).toEqual([]);
  });

  it('still allows History, editing, copying and sharing', async () => {
    // Given
    storePosts(buildPosts(['Pricing']));
    await renderApp({ ...options, location: '/history' });

    // When
    await openPost(/^Pricing/);
    await editPost('Still mine');
    await pressControl('Copy');
    await pressControl('Share to X');

    // Then
    expect(screen.getByText('Copied')).toBeOnTheScreen();
    expect(readStoredPosts()).toMatchObject([{ text: 'Still mine', sharedTo: ['x'] }]);
  });

  it('still allows the export', async () => {
    // Given
    storePosts([buildPost()]);
    await renderApp({ ...options, location: '/history' });

    // When
    await pressControl('More options');
    await pressControl('Export all posts');

    // Then
    expect(device.sharedFileUris).toHaveLength(1);
  });

  it('opens the Paywall on Retry when it lapsed after a failure', async () => {
    // Given
    const billing = createFakeBilling('subscribed');
    fakeServer.transcribe.status = 500;
    await renderAppWithRecording({ billing });
    await pressControl('Use recording');
    await runUntilIdle(() => billing.expirePlan());

    // When
    await pressControl('Retry');

    // Then
    expect(getControl('Subscribe')).toBeOnTheScreen();
    expect(fakeServer.transcribe.requests).toHaveLength(1);
  });
});

describe('the cached entitlement', () => {
  it.each([
    [23.99, 'Stop'],
    [24.01, 'Restore'],
  ])('%d hours after expiry, with the store unreachable, leads to "%s"', async (hours, name) => {
    // Given
    const expiresAt = new Date(Date.now() - hours * HOUR_MS).toISOString();
    storeSlice('subscription', { entitlement: buildEntitlement({ expiresAt }) });
    await renderApp({ billing: createFakeBilling('unreachable') });

    // When
    await pressControl('Tap to record');

    // Then
    expect(getControl(name)).toBeOnTheScreen();
  });

  it("gives way to the store's answer at launch", async () => {
    // Given
    storeSlice('subscription', { entitlement: buildEntitlement() });
    await renderApp({ billing: createFakeBilling('expired') });

    // When
    await pressControl('Tap to record');

    // Then
    expect(getControl('Subscribe')).toBeOnTheScreen();
  });

  it('keeps the name of an expired plan that the store no longer lists', async () => {
    // Given
    storeSlice('subscription', { entitlement: buildEntitlement() });

    // When
    await renderApp({ billing: createFakeBilling('trial-used'), location: '/settings' });

    // Then
    expect(screen.getByText('Weekly plan')).toBeOnTheScreen();
    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('is refreshed on return to the foreground', async () => {
    // Given
    const billing = createFakeBilling('subscribed');
    const silentBilling = { ...billing, addChangeListener: () => () => {} };
    await renderApp({ billing: silentBilling, location: '/settings' });
    await enterBackground();
    billing.expirePlan();

    // When
    await enterForeground();

    // Then
    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('grants access in the last hour of a period that will not renew', async () => {
    // Given
    const expiresAt = new Date(Date.now() + HOUR_MS).toISOString();
    const getEntitlement = async () => buildEntitlement({ expiresAt });
    await renderApp({ billing: { ...createFakeBilling(), getEntitlement } });

    // When
    await pressControl('Tap to record');

    // Then
    expect(isMicrophoneOn()).toBe(true);
  });
});

describe('a slow refresh', () => {
  function createSlowBilling(scenario: 'new' | 'subscribed') {
    const billing = createFakeBilling(scenario);
    return { ...billing, getEntitlement: delayResult(() => billing.getEntitlement(), 5000) };
  }

  it('does not send a subscriber to the Paywall at the first launch', async () => {
    // Given
    await renderApp({ billing: createSlowBilling('subscribed') });

    // When
    await startRecording(5000);

    // Then
    expect(getControl('Stop')).toBeOnTheScreen();
  });

  it('does not overwrite a purchase that finished meanwhile', async () => {
    // Given
    await renderApp({ billing: createSlowBilling('new'), location: '/paywall' });
    await enterBackground();
    await enterForeground();
    await pressControl('Subscribe');

    // When
    await advanceTime(5000);
    await pressControl('Settings');

    // Then
    expect(screen.getByText('Trial')).toBeOnTheScreen();
  });

  it('starts no upload when it ends after Cancel', async () => {
    // Given
    const expiresAt = new Date(Date.now() - 24 * HOUR_MS + 1000).toISOString();
    storeSlice('subscription', { entitlement: buildEntitlement({ expiresAt }) });
    fakeServer.transcribe.status = 500;
    await renderAppWithRecording({ billing: createSlowBilling('subscribed') });
    await pressControl('Use recording');
    await advanceTime(1000);
    await pressControl('Retry');

    // When
    await pressControl('Cancel');
    await advanceTime(5000);

    // Then
    expect(readStoredSlice('recording').pending).toMatchObject({ state: 'recorded' });
    expect(fakeServer.transcribe.requests).toHaveLength(1);
  });
});
