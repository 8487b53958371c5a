import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, runUntilIdle } from '../event-loop';
import { fakeServer, GENERATED_TEXT, TRANSCRIPT } from '../fake-server';
import { readCacheFiles } from '../fakes/cache-directory';
import { device } from '../fakes/device';
import { renderAppWithRecording, restartApp } from '../render-app';
import { readStoredPosts, readStoredSlice, storage, STORED_AUDIO } from '../stored-data';
import { getControl, pressControl } from '../user-actions';

describe('a failed transcription', () => {
  it.each([
    ['status 400', { status: 400 }, "That didn't go through"],
    ['status 429', { status: 429 }, 'Give it a minute'],
    ['status 504', { status: 504 }, 'That took too long'],
    ['a dropped connection', { dropsConnection: true }, "That didn't go through"],
    ["a captive portal's page", { rawBody: '<html>Sign in</html>' }, "That didn't go through"],
    ['JSON without text', { rawBody: '{}' }, "That didn't go through"],
  ])('keeps the audio and offers Retry after %s', async (_cause, response, title) => {
    // Given
    Object.assign(fakeServer.transcribe, response);
    await renderAppWithRecording();

    // When
    await pressControl('Use recording');

    // Then
    expect(screen.getByRole('heading')).toHaveTextContent(title);
    expect(getControl('Retry')).toBeOnTheScreen();
    expect(readCacheFiles()).toEqual([STORED_AUDIO]);
  });

  describe('on screen', () => {
    beforeEach(async () => {
      fakeServer.transcribe.status = 500;
      await renderAppWithRecording();
      await pressControl('Use recording');
      fakeServer.reset();
    });

    it('uploads the same audio on Retry', async () => {
      // When
      await pressControl('Retry');

      // Then
      expect(fakeServer.transcribe.requests).toMatchObject([{ audio: STORED_AUDIO }]);
      expect(screen.getByText(GENERATED_TEXT)).toBeOnTheScreen();
    });

    it('sends nothing on Retry while offline', async () => {
      // Given
      device.connectionType = 'none';

      // When
      await pressControl('Retry');

      // Then
      expect(screen.getByText("You're offline")).toBeOnTheScreen();
      expect(fakeServer.transcribe.requests).toEqual([]);
    });

    it('attempts the request when the connection type is unknown', async () => {
      // Given
      device.connectionType = 'unknown';

      // When
      await pressControl('Retry');

      // Then
      expect(screen.getByText(GENERATED_TEXT)).toBeOnTheScreen();
    });

    it('deletes the audio on Discard', async () => {
      // When
      await pressControl('Discard');

      // Then
      expect(getControl('Tap to record')).toBeOnTheScreen();
      expect(readCacheFiles()).toEqual([]);
    });

    it('sends nothing for a link to /processing after Back', async () => {
      // Given
      await pressControl('Back');

      // When
      await runUntilIdle(() => router.navigate('/processing'));

      // Then
      expect(getControl('Use recording')).toBeOnTheScreen();
      expect(fakeServer.transcribe.requests).toEqual([]);
    });
  });
});

describe('a failed generation', () => {
  beforeEach(async () => {
    fakeServer.generate.status = 500;
    await renderAppWithRecording();
    await pressControl('Use recording');
    fakeServer.reset();
  });

  it('only generates on Retry', async () => {
    // When
    await pressControl('Retry');

    // Then
    expect(screen.getByText(GENERATED_TEXT)).toBeOnTheScreen();
    expect(fakeServer.transcribe.requests).toEqual([]);
  });

  it('offers the transcript after a restart, and writes the post without an upload', async () => {
    // Given
    await restartApp();
    expect(screen.getByText(TRANSCRIPT)).toBeOnTheScreen();

    // When
    await pressControl('Write post');

    // Then
    expect(readStoredPosts()).toMatchObject([{ transcript: TRANSCRIPT, text: GENERATED_TEXT }]);
    expect(fakeServer.transcribe.requests).toEqual([]);
  });

  it('removes the stored transcript on Discard', async () => {
    // When
    await pressControl('Discard');

    // Then
    expect(readStoredSlice('recording').pending).toBeNull();
  });
});

describe('a slow server', () => {
  it.each([
    ['transcribe', 60_000],
    ['generate', 45_000],
  ] as const)('times out /%s after %i ms', async (route, timeoutMs) => {
    // Given
    fakeServer[route].isDelayed = true;
    await renderAppWithRecording();
    await pressControl('Use recording');
    await advanceTime(timeoutMs - 100);
    expect(getControl('Cancel')).toBeOnTheScreen();

    // When
    await advanceTime(100);

    // Then
    expect(screen.getByText('That took too long')).toBeOnTheScreen();
    expect(getControl('Retry')).toBeOnTheScreen();
    expect(fakeServer.countHeldResponses()).toBe(0);
  });
});

describe('a full disk', () => {
  beforeEach(async () => {
    await renderAppWithRecording();
    storage.faults.isFull = true;
    await pressControl('Use recording');
  });

  it('keeps the audio while neither the transcript nor the post is stored', async () => {
    // When
    await restartApp();

    // Then
    expect(getControl('Use recording')).toBeOnTheScreen();
    expect(readCacheFiles()).toEqual([STORED_AUDIO]);
  });

  it('creates no second post from the same idea once there is space', async () => {
    // Given
    await pressControl('Back');
    storage.faults = {};

    // When
    await pressControl('Write post');

    // Then
    expect(fakeServer.generate.requests).toHaveLength(1);
    expect(readStoredPosts()).toHaveLength(1);
    expect(readCacheFiles()).toEqual([]);
  });
});
