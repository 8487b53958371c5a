import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../dev/fake-billing';
import { fakeServer, GENERATED_TEXT, TRANSCRIPT } from '../fake-server';
import { readCacheFiles } from '../fakes/cache-directory';
import { device } from '../fakes/device';
import { isMicrophoneOn } from '../fakes/expo-audio';
import { networkActivity } from '../fakes/phone-fetch';
import { buildPosts } from '../fixtures/build-post';
import { renderApp, renderAppWithRecording, renderPreview } from '../render-app';
import { getHistoryTitles } from '../screen-queries';
import { readStoredPosts, STORED_AUDIO, storePosts } from '../stored-data';
import {
  confirmDeleteAll,
  editPost,
  getControl,
  pressControl,
  recordIdea,
  regeneratePost,
} from '../user-actions';

describe('recording', () => {
  it('turns a 10-second recording into a post on Preview and in History', async () => {
    // Given
    await renderApp();
    await recordIdea(10_000);

    // When
    await pressControl('Use recording');
    await pressControl('Transcript');

    // Then
    expect(fakeServer.transcribe.requests).toMatchObject([{ audio: '10 s of audio' }]);
    expect(screen.getByText(GENERATED_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(TRANSCRIPT)).toBeOnTheScreen();
    expect(screen.getByText('41/3000')).toBeOnTheScreen();
    await pressControl('History');
    expect(getHistoryTitles()).toEqual([GENERATED_TEXT]);
  });

  it('deletes a discarded recording without any network request', async () => {
    // Given
    await renderApp();
    await recordIdea(3000);
    expect(readCacheFiles()).toEqual(['3 s of audio']);

    // When
    await pressControl('Discard');

    // Then
    expect(readCacheFiles()).toEqual([]);
    expect(networkActivity.urls).toEqual([]);
    expect(getControl('Tap to record')).toBeOnTheScreen();
  });

  it('explains a denied microphone and starts no recording', async () => {
    // Given
    device.isMicrophoneAllowed = false;
    await renderApp();

    // When
    await pressControl('Tap to record');

    // Then
    expect(screen.getByText('The microphone is off')).toBeOnTheScreen();
    expect(getControl('Open Settings')).toBeOnTheScreen();
    expect(isMicrophoneOn()).toBe(false);
  });

  it('keeps the recording and says so when the phone is offline', async () => {
    // Given
    await renderAppWithRecording();
    device.connectionType = 'none';

    // When
    await pressControl('Use recording');

    // Then
    expect(screen.getByRole('alert')).toHaveTextContent(
      "You're offline — keep the recording and try when connected",
    );
    expect(getControl('Use recording')).toBeEnabled();
    expect(readCacheFiles()).toEqual([STORED_AUDIO]);
  });

  it('offers Retry and keeps the audio file when transcription returns 500', async () => {
    // Given
    fakeServer.transcribe.status = 500;
    await renderAppWithRecording();

    // When
    await pressControl('Use recording');

    // Then
    expect(screen.getByText("That didn't go through")).toBeOnTheScreen();
    expect(getControl('Retry')).toBeOnTheScreen();
    expect(readCacheFiles()).toEqual([STORED_AUDIO]);
  });
});

describe('posts', () => {
  it('shows 300/280 in red for a long X post, and warns before sharing it', async () => {
    // Given
    await renderPreview({ platform: 'x' });
    await editPost('a'.repeat(300));

    // When
    await pressControl('Share to X');

    // Then
    expect(screen.getByText('300/280').props.className).toContain('text-danger');
    expect(screen.getByText('Too long for X')).toBeOnTheScreen();
    expect(device.openedUrls).toEqual([]);
  });

  it('copies the text and shows a toast', async () => {
    // Given
    const post = await renderPreview();

    // When
    await pressControl('Copy');

    // Then
    expect(device.clipboardText).toBe(post.text);
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  it('regenerates the text as version 2 with the same transcript', async () => {
    // Given
    const { transcript } = await renderPreview();

    // When
    await regeneratePost();

    // Then
    expect(screen.getByText(GENERATED_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Version 2')).toBeOnTheScreen();
    expect(readStoredPosts()).toMatchObject([{ text: GENERATED_TEXT, version: 2, transcript }]);
  });

  it("opens LinkedIn's compose page in the browser when no app takes the link", async () => {
    // Given
    device.canOpenUrl = false;
    await renderPreview({ text: 'Ship it.' });

    // When
    await pressControl('Share to LinkedIn');

    // Then
    expect(device.browserUrls).toEqual([
      'https://www.linkedin.com/feed/?shareActive=true&text=Ship%20it.',
    ]);
    expect(screen.getByText('Shared')).toBeOnTheScreen();
    expect(readStoredPosts()).toMatchObject([{ status: 'shared', sharedTo: ['linkedin'] }]);
  });

  it('empties History and its storage after Delete all is confirmed', async () => {
    // Given
    storePosts(buildPosts(['First', 'Second', 'Third']));
    await renderApp({ location: '/history' });

    // When
    await confirmDeleteAll();

    // Then
    expect(screen.getByText('No posts yet — tap the mic to start.')).toBeOnTheScreen();
    expect(readStoredPosts()).toEqual([]);
  });
});

describe('subscriptions', () => {
  it('offers a new user the 3-day trial, which unlocks recording and shows in Settings', async () => {
    // Given
    await renderApp({ billing: createFakeBilling('new') });
    await pressControl('Tap to record');
    expect(getControl(/Weekly/, 'radio')).toHaveTextContent(/3-day free trial/);

    // When
    await pressControl('Subscribe');
    await recordIdea(2000);
    await pressControl('Settings');

    // Then
    expect(readCacheFiles()).toEqual(['2 s of audio']);
    expect(screen.getByText('Trial')).toBeOnTheScreen();
  });

  it('shows no trial badge to a user who has used the trial', async () => {
    // Given
    await renderApp({ billing: createFakeBilling('trial-used') });

    // When
    await pressControl('Tap to record');

    // Then
    expect(getControl(/Weekly/, 'radio')).toBeOnTheScreen();
    expect(screen.queryByText(/trial|free/i)).not.toBeOnTheScreen();
  });
});
