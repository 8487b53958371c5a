import { screen } from '@testing-library/react-native';

import { advanceTime } from '../event-loop';
import { fakeServer } from '../fake-server';
import { readCacheFiles } from '../fakes/cache-directory';
import { device } from '../fakes/device';
import { isMicrophoneOn } from '../fakes/expo-audio';
import { networkActivity } from '../fakes/phone-fetch';
import { renderPreview } from '../render-app';
import { readStoredSlice, STORED_AUDIO, storeRecording } from '../stored-data';
import { enterBackground, getControl, pressControl, typeText } from '../user-actions';

const CONFIRM = 'Use spoken instruction';
const DISCARD = 'Discard spoken instruction';

async function speakInstruction(durationMs = 2000) {
  await pressControl('Say the instruction');
  await advanceTime(durationMs);
}

describe('a spoken instruction', () => {
  beforeEach(async () => {
    fakeServer.transcribe.text = 'End with a question.';
    await renderPreview();
    await pressControl('Regenerate');
  });

  it('is added to the typed text, without regenerating', async () => {
    // Given
    await typeText('Instruction', 'Shorter. ');
    await speakInstruction();

    // When
    await pressControl(CONFIRM);

    // Then
    expect(screen.getByLabelText('Instruction')).toHaveDisplayValue(
      'Shorter. End with a question.',
    );
    expect(fakeServer.generate.requests).toEqual([]);
    expect(readCacheFiles()).toEqual([]);
  });

  it.each([DISCARD, 'Close'])('is deleted unsent on "%s"', async (buttonName) => {
    // Given
    await speakInstruction();

    // When
    await pressControl(buttonName);

    // Then
    expect(isMicrophoneOn()).toBe(false);
    expect(networkActivity.urls).toEqual([]);
    expect(readCacheFiles()).toEqual([]);
  });

  it('is reported as too short when it is confirmed at once', async () => {
    // Given
    await speakInstruction(0);

    // When
    await pressControl(CONFIRM);

    // Then
    expect(screen.getByRole('alert')).toHaveTextContent(/That was too short/);
  });

  it('shows no message when it is discarded at once', async () => {
    // Given
    await speakInstruction(0);

    // When
    await pressControl(DISCARD);

    // Then
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it.each([
    ['its time limit', () => advanceTime(30_000)],
    ['the background', enterBackground],
  ])('waits for confirmation when %s stops it', async (_cause, stopCapture) => {
    // Given
    await speakInstruction();

    // When
    await stopCapture();

    // Then
    expect(screen.getByText('Recorded. Use it?')).toBeOnTheScreen();
    expect(networkActivity.urls).toEqual([]);
  });

  it.each([
    ['no connection', () => (device.connectionType = 'none'), /You're offline/],
    ['status 500', () => (fakeServer.transcribe.status = 500), /That didn't go through/],
    ['silence', () => (fakeServer.transcribe.text = ''), /We couldn't hear anything/],
  ])('is deleted, with a message, after %s', async (_cause, causeFailure, message) => {
    // Given
    causeFailure();
    await speakInstruction();

    // When
    await pressControl(CONFIRM);

    // Then
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(readCacheFiles()).toEqual([]);
  });

  it.each([DISCARD, 'Close'])('has its upload cancelled on "%s"', async (buttonName) => {
    // Given
    fakeServer.transcribe.isDelayed = true;
    await speakInstruction();
    await pressControl(CONFIRM);
    expect(fakeServer.countHeldResponses()).toBe(1);

    // When
    await pressControl(buttonName);

    // Then
    expect(fakeServer.countHeldResponses()).toBe(0);
    expect(readCacheFiles()).toEqual([]);
  });

  it('offers Open Settings when the microphone is denied', async () => {
    // Given
    device.isMicrophoneAllowed = false;

    // When
    await speakInstruction();

    // Then
    expect(getControl('Open Settings')).toBeOnTheScreen();
  });
});

describe('a pending recording', () => {
  it('is untouched by a spoken instruction', async () => {
    // Given
    const recording = storeRecording();
    await renderPreview();
    await pressControl('Regenerate');
    await speakInstruction();

    // When
    await pressControl(CONFIRM);

    // Then
    expect(fakeServer.transcribe.requests).toMatchObject([{ audio: '2 s of audio' }]);
    expect(readStoredSlice('recording').pending).toEqual(recording);
    expect(readCacheFiles()).toEqual([STORED_AUDIO]);
  });
});
