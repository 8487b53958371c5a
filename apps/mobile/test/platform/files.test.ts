import { screen } from '@testing-library/react-native';

import { advanceTime } from '../event-loop';
import { fakeServer } from '../fake-server';
import { evictCacheFiles, getAudioUri, readCacheFiles, writeFile } from '../fakes/cache-directory';
import { device } from '../fakes/device';
import { networkActivity } from '../fakes/phone-fetch';
import { buildPosts } from '../fixtures/build-post';
import { renderApp, renderAppWithRecording, restartApp } from '../render-app';
import { STORED_AUDIO, storePosts, storeRecording, storeSlice } from '../stored-data';
import { getControl, pressControl, recordIdea } from '../user-actions';

const EVICTION_NOTICE = 'Your phone cleared your last recording to free up space.';

describe('audio files', () => {
  it('offers an unsent recording again at launch, and deletes every other audio file', async () => {
    // Given
    await renderApp();
    await recordIdea(3000);
    device.connectionType = 'none';
    await pressControl('Use recording');
    writeFile(getAudioUri('recording-abandoned.m4a'), 'abandoned audio');

    // When
    await restartApp();

    // Then
    expect(getControl('Use recording')).toBeOnTheScreen();
    expect(readCacheFiles()).toEqual(['3 s of audio']);
  });

  it("finds the recording after an update has moved the app's container", async () => {
    // Given
    const recording = storeRecording();
    const fileUri = recording.fileUri.replace('file:///', 'file:///old-container/');
    storeSlice('recording', { pending: { ...recording, fileUri } });
    await renderApp();

    // When
    await pressControl('Play recording');

    // Then
    expect(device.playingUri).toBe(recording.fileUri);
    expect(readCacheFiles()).toEqual([STORED_AUDIO]);
  });

  it('says only once that the OS evicted the recording', async () => {
    // Given
    storeRecording();
    evictCacheFiles();
    await renderApp();
    expect(screen.getByText(EVICTION_NOTICE)).toBeOnTheScreen();

    // When
    await restartApp();

    // Then
    expect(screen.queryByText(EVICTION_NOTICE)).not.toBeOnTheScreen();
    expect(getControl('Tap to record')).toBeOnTheScreen();
  });

  it('reports an eviction while the app runs, instead of offering Retry', async () => {
    // Given
    await renderAppWithRecording();
    evictCacheFiles();

    // When
    await pressControl('Use recording');

    // Then
    expect(screen.getByText(EVICTION_NOTICE)).toBeOnTheScreen();
  });

  it("uploads the file's bytes and name through Expo's form conversion", async () => {
    // Given
    await renderAppWithRecording();

    // When
    await pressControl('Use recording');

    // Then
    expect(fakeServer.transcribe.requests).toEqual([
      { audio: STORED_AUDIO, fileName: 'recording-1.m4a', keywords: [], language: null },
    ]);
  });
});

describe('export', () => {
  async function exportPosts() {
    storePosts(buildPosts(['Größer denken 🚀', '値上げしました。']));
    await renderApp({ location: '/history' });
    await pressControl('More options');
    await pressControl('Export all posts');
  }

  it('shares one text file with every post and its transcript', async () => {
    // When
    await exportPosts();

    // Then
    expect(device.sharedFileUris).toEqual([expect.stringMatching(/utterpost-posts\.txt$/)]);
    expect(readCacheFiles()).toEqual([
      expect.stringMatching(/Größer denken 🚀.*like, ship.*値上げしました。.*like, ship/su),
    ]);
  });

  it('deletes the file at the next launch', async () => {
    // Given
    await exportPosts();

    // When
    await restartApp();

    // Then
    expect(readCacheFiles()).toEqual([]);
  });

  it('reports a failure', async () => {
    // Given
    device.canShare = false;

    // When
    await exportPosts();

    // Then
    expect(screen.getByText(/We couldn't export your posts/)).toBeOnTheScreen();
  });
});

describe('network traffic', () => {
  it('consists of the two API requests, with no reachability probe', async () => {
    // Given
    await renderAppWithRecording();

    // When
    await pressControl('Use recording');
    await advanceTime(61_000);

    // Then
    expect(networkActivity.urls).toEqual([
      `${fakeServer.url}/transcribe`,
      `${fakeServer.url}/generate`,
    ]);
  });
});
