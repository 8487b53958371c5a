import { screen } from '@testing-library/react-native';

import { advanceTime, releaseResponses } from '../event-loop';
import { fakeServer, GENERATED_TEXT, TRANSCRIPT } from '../fake-server';
import { readCacheFiles } from '../fakes/cache-directory';
import { device } from '../fakes/device';
import { networkActivity } from '../fakes/phone-fetch';
import { renderApp, renderAppWithRecording, restartApp } from '../render-app';
import {
  readStoredPosts,
  readStoredSlice,
  STORED_AUDIO,
  storeRecording,
  storeSlice,
} from '../stored-data';
import {
  enterBackground,
  enterForeground,
  getControl,
  pressControl,
  pressTwice,
} from '../user-actions';

async function submitRecording() {
  await renderAppWithRecording();
  await pressControl('Use recording');
}

describe('during transcription', () => {
  beforeEach(async () => {
    fakeServer.transcribe.isDelayed = true;
    await submitRecording();
  });

  it('shows both steps and keeps the screen awake', () => {
    expect(screen.getByLabelText('Transcribing… in progress')).toBeOnTheScreen();
    expect(screen.getByLabelText('Writing post… waiting')).toBeOnTheScreen();
    expect(device.keepAwakeCount).toBe(1);
  });

  it('ignores a response that arrives after Cancel', async () => {
    // When
    await pressControl('Cancel');
    await releaseResponses('transcribe');

    // Then
    expect(getControl('Use recording')).toBeOnTheScreen();
    expect(readStoredSlice('recording').pending).toMatchObject({ state: 'recorded' });
    expect(readCacheFiles()).toEqual([STORED_AUDIO]);
    expect(readStoredPosts()).toEqual([]);
  });

  it('accepts the recording again after Cancel', async () => {
    // Given
    await pressControl('Cancel');
    fakeServer.transcribe.isDelayed = false;

    // When
    await pressControl('Use recording');

    // Then
    expect(readStoredPosts()).toMatchObject([{ text: GENERATED_TEXT }]);
  });

  it('offers the recording again after a restart, without uploading it', async () => {
    // When
    await restartApp({ location: '/processing' });

    // Then
    expect(getControl('Use recording')).toBeOnTheScreen();
    expect(readCacheFiles()).toEqual([STORED_AUDIO]);
    expect(fakeServer.transcribe.requests).toHaveLength(1);
  });
});

describe('during generation', () => {
  beforeEach(async () => {
    fakeServer.generate.isDelayed = true;
    await submitRecording();
  });

  it('shows the transcript', () => {
    expect(screen.getByLabelText('Writing post… in progress')).toBeOnTheScreen();
    expect(screen.getByText(TRANSCRIPT)).toBeOnTheScreen();
  });

  it('has replaced the audio file with the stored transcript', () => {
    expect(readStoredSlice('recording').pending).toMatchObject({ transcript: TRANSCRIPT });
    expect(readCacheFiles()).toEqual([]);
  });

  it('offers the transcript on Record after Cancel', async () => {
    // When
    await pressControl('Cancel');
    await releaseResponses('generate');

    // Then
    expect(screen.getByText(TRANSCRIPT)).toBeOnTheScreen();
    expect(getControl('Write post')).toBeOnTheScreen();
    expect(readStoredPosts()).toEqual([]);
  });

  it('keeps a post that arrives in the background, and does not offer its idea again', async () => {
    // Given
    await enterBackground();
    await releaseResponses('generate');

    // When
    await restartApp();

    // Then
    expect(readStoredPosts()).toMatchObject([{ text: GENERATED_TEXT }]);
    expect(getControl('Tap to record')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('is a draft at version 1 with the default settings', async () => {
    // When
    await submitRecording();

    // Then
    const settings = {
      platform: 'linkedin',
      tone: 'professional',
      style: 'insight',
      length: 'medium',
      emoji: 'none',
      hashtagCount: 2,
      callToAction: false,
      language: 'auto',
    };
    expect(fakeServer.generate.requests).toEqual([
      { transcript: TRANSCRIPT, settings, charLimit: 3000 },
    ]);
    expect(readStoredPosts()).toMatchObject([{ status: 'draft', version: 1, settings }]);
  });

  it('leads back to Record, not to Processing', async () => {
    // Given
    await submitRecording();

    // When
    await pressControl('Back');

    // Then
    expect(getControl('Tap to record')).toBeOnTheScreen();
  });

  it.each(['', ' \r\n'])('is a notice on Record for the transcript %j', async (text) => {
    // Given
    fakeServer.transcribe.text = text;

    // When
    await submitRecording();

    // Then
    expect(screen.getByText("We couldn't hear anything")).toBeOnTheScreen();
    expect(getControl('Tap to record')).toBeOnTheScreen();
    expect(fakeServer.generate.requests).toEqual([]);
    expect(readCacheFiles()).toEqual([]);
  });

  it('is one request and one post for two quick taps on Use recording', async () => {
    // Given
    await renderAppWithRecording();

    // When
    await pressTwice('Use recording');

    // Then
    expect(fakeServer.transcribe.requests).toHaveLength(1);
    expect(readStoredPosts()).toHaveLength(1);
  });
});

describe('consent', () => {
  it('sends no audio for a link to /processing', async () => {
    // When
    await renderAppWithRecording({ location: '/processing' });

    // Then
    expect(getControl('Use recording')).toBeOnTheScreen();
    expect(networkActivity.urls).toEqual([]);
  });

  it('sends no transcript for a link to /processing', async () => {
    // Given
    const pending = { ...storeRecording(), state: 'transcribed', transcript: TRANSCRIPT };
    storeSlice('recording', { pending });

    // When
    await renderApp({ location: '/processing' });

    // Then
    expect(networkActivity.urls).toEqual([]);
    expect(getControl('Write post')).toBeOnTheScreen();
  });

  it('queues nothing while offline', async () => {
    // Given
    device.connectionType = 'none';
    await submitRecording();

    // When
    device.connectionType = 'wifi';
    await enterBackground();
    await enterForeground();
    await advanceTime(60_000);

    // Then
    expect(networkActivity.urls).toEqual([]);
  });
});
