import { screen } from '@testing-library/react-native';

import { advanceTime } from '../event-loop';
import { fakeServer } from '../fake-server';
import { readCacheFiles } from '../fakes/cache-directory';
import { device } from '../fakes/device';
import { getActiveRecorder, isMicrophoneOn } from '../fakes/expo-audio';
import { renderApp, restartApp } from '../render-app';
import {
  enterBackground,
  enterForeground,
  getControl,
  pressControl,
  pressTwice,
  recordIdea,
  startRecording,
} from '../user-actions';

describe('starting a recording', () => {
  it('encodes mono m4a at 16 kHz and 32 kbit/s', async () => {
    // Given
    await renderApp();

    // When
    await pressControl('Tap to record');

    // Then
    expect(device.recordingOptions).toMatchObject({
      extension: '.m4a',
      numberOfChannels: 1,
      sampleRate: 16_000,
      bitRate: 32_000,
    });
  });

  it('holds the haptic and the timer until a slow recorder has started', async () => {
    // Given
    device.recorderStartDelayMs = 1500;
    await renderApp();
    await startRecording(1400);
    expect(device.haptics).toEqual([]);
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();

    // When
    await advanceTime(100);

    // Then
    expect(device.haptics).toEqual(['impact']);
    expect(screen.getByRole('timer')).toHaveTextContent(/^0:00/);
  });

  it('makes one recording for two quick taps', async () => {
    // Given
    await renderApp();

    // When
    await pressTwice('Tap to record');
    await advanceTime(2000);
    await pressControl('Stop');

    // Then
    expect(readCacheFiles()).toEqual(['2 s of audio']);
  });

  it('reports a microphone that another app holds', async () => {
    // Given
    device.isMicrophoneBusy = true;
    await renderApp();

    // When
    await pressControl('Tap to record');

    // Then
    expect(screen.getByText(/The microphone isn't available/)).toBeOnTheScreen();
    expect(device.isAudioActive).toBe(false);
  });

  it("lets another app's audio resume after a recording", async () => {
    // Given
    await renderApp();

    // When
    await recordIdea(2000);

    // Then
    expect(device.isAudioActive).toBe(false);
  });

  it('records after an earlier failure to start', async () => {
    // Given
    device.isMicrophoneBusy = true;
    await renderApp();
    await pressControl('Tap to record');
    device.isMicrophoneBusy = false;

    // When
    await recordIdea(2000);

    // Then
    expect(getControl('Use recording')).toBeOnTheScreen();
  });

  it.each([
    ['opens History', () => pressControl('History')],
    ['leaves the app', enterBackground],
  ])('turns the microphone off when the user %s while it starts', async (_action, leaveScreen) => {
    // Given
    device.recorderStartDelayMs = 1500;
    await renderApp();
    await pressControl('Tap to record');

    // When
    await leaveScreen();
    await advanceTime(1500);

    // Then
    expect(isMicrophoneOn()).toBe(false);
    expect(readCacheFiles()).toEqual([]);
  });
});

describe('duration', () => {
  it.each([0, 800])(
    'discards a recording stopped after %i ms, with a toast',
    async (durationMs) => {
      // Given
      await renderApp();

      // When
      await recordIdea(durationMs);

      // Then
      expect(screen.getByText(/That was too short/)).toBeOnTheScreen();
      expect(readCacheFiles()).toEqual([]);
    },
  );

  it('keeps a recording of just over a second', async () => {
    // Given
    await renderApp();

    // When
    await recordIdea(1000);

    // Then
    expect(readCacheFiles()).toEqual(['1 s of audio']);
  });

  it('stops by itself at 5:00', async () => {
    // Given
    await renderApp();

    // When
    await startRecording(310_000);

    // Then
    expect(screen.getByText('5:00')).toBeOnTheScreen();
    expect(readCacheFiles()).toEqual(['300 s of audio']);
  });

  it('leaves a pause out of the recording', async () => {
    // Given
    await renderApp();
    await startRecording(3000);

    // When
    await pressControl('Pause');
    await advanceTime(10_000);
    await pressControl('Resume');
    await advanceTime(2000);
    await pressControl('Stop');

    // Then
    expect(screen.getByText('0:05')).toBeOnTheScreen();
    expect(readCacheFiles()).toEqual(['5 s of audio']);
  });
});

describe('an interruption', () => {
  it.each([
    ['a call pauses the recorder', () => getActiveRecorder().pauseForSystem()],
    ['the media service crashes', () => getActiveRecorder().crashMediaService()],
  ])('keeps the audio so far when %s', async (_cause, interruptRecorder) => {
    // Given
    await renderApp();
    await startRecording(4000);

    // When
    interruptRecorder();
    await advanceTime(300);
    await pressControl('Use recording');

    // Then
    expect(fakeServer.transcribe.requests).toMatchObject([{ audio: '4 s of audio' }]);
  });

  it('shows the audio so far, and does not resume, after a stay in the background', async () => {
    // Given
    await renderApp();
    await startRecording(4000);

    // When
    await enterBackground();
    await enterForeground();

    // Then
    expect(getControl('Use recording')).toBeOnTheScreen();
    expect(screen.getByText('0:04')).toBeOnTheScreen();
    expect(isMicrophoneOn()).toBe(false);
  });

  it('keeps the audio when the OS ends the app in the background', async () => {
    // Given
    await renderApp();
    await startRecording(4000);
    await enterBackground();

    // When
    await restartApp();

    // Then
    expect(getControl('Use recording')).toBeOnTheScreen();
    expect(readCacheFiles()).toEqual(['4 s of audio']);
  });
});
