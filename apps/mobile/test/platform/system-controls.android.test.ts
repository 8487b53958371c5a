import { screen } from '@testing-library/react-native';

import { fakeServer } from '../fake-server';
import { readCacheFiles } from '../fakes/cache-directory';
import { device } from '../fakes/device';
import { renderApp, renderAppWithRecording, renderPreview } from '../render-app';
import { readStoredPosts } from '../stored-data';
import {
  getControl,
  pressAndroidBack,
  pressControl,
  startRecording,
  typePostText,
} from '../user-actions';

describe('the back button', () => {
  it('stops a recording and keeps it', async () => {
    // Given
    await renderApp();
    await startRecording(3000);

    // When
    await pressAndroidBack();

    // Then
    expect(getControl('Use recording')).toBeOnTheScreen();
    expect(readCacheFiles()).toEqual(['3 s of audio']);
  });

  it('cancels processing', async () => {
    // Given
    fakeServer.transcribe.isDelayed = true;
    await renderAppWithRecording();
    await pressControl('Use recording');

    // When
    await pressAndroidBack();

    // Then
    expect(fakeServer.countHeldResponses()).toBe(0);
    expect(getControl('Use recording')).toBeOnTheScreen();
  });

  it('closes the editor, saves the edit and stays on Preview', async () => {
    // Given
    await renderPreview();
    await typePostText('Typed just now');

    // When
    await pressAndroidBack();

    // Then
    expect(getControl('Edit')).toBeOnTheScreen();
    expect(readStoredPosts()).toMatchObject([{ text: 'Typed just now' }]);
  });

  it('leads from a new post to Record, not to Processing', async () => {
    // Given
    await renderAppWithRecording();
    await pressControl('Use recording');

    // When
    await pressAndroidBack();

    // Then
    expect(getControl('Tap to record')).toBeOnTheScreen();
  });
});

describe('the share sheet', () => {
  it('receives the text, and leaves the status as it is', async () => {
    // Given
    const post = await renderPreview();

    // When
    await pressControl('Share');

    // Then
    expect(device.sharedMessages).toEqual([post.text]);
    expect(readStoredPosts()).toEqual([post]);
  });

  it('copies the text too', async () => {
    // Given
    const post = await renderPreview();

    // When
    await pressControl('Share');

    // Then
    expect(device.clipboardText).toBe(post.text);
  });

  it('is blocked for a LinkedIn post over 3,000 characters', async () => {
    // Given
    await renderPreview({ text: 'a'.repeat(3001) });

    // When
    await pressControl('Share');

    // Then
    expect(screen.getByText('Too long for LinkedIn')).toBeOnTheScreen();
    expect(device.sharedMessages).toEqual([]);
  });

  it('reports a failure to open', async () => {
    // Given
    device.canShare = false;
    await renderPreview();

    // When
    await pressControl('Share');

    // Then
    expect(screen.getByText(/We couldn't open the share sheet/)).toBeOnTheScreen();
  });
});
