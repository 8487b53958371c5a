import { screen, fireEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFakeBilling } from '../../dev/fake-billing';
import { advanceTime, runUntilIdle } from '../event-loop';
import { device } from '../fakes/device';
import { emitAppState } from '../fakes/device-modules';
import { players } from '../fakes/expo-audio';
import { renderApp, renderAppWithRecording, restartApp } from '../render-app';
import { readStoredSlice, storage } from '../stored-data';
import {
  enterBackground,
  enterForeground,
  getControl,
  pressControl,
  startRecording,
} from '../user-actions';

async function swipeToPanel(index: number) {
  const contentOffset = { x: index * Dimensions.get('window').width, y: 0 };
  await fireEvent.scroll(screen.getByTestId('onboarding-pager'), {
    nativeEvent: { contentOffset },
  });
}

describe('Onboarding', () => {
  beforeEach(async () => {
    storage.rows.clear();
    await renderApp();
  });

  it.each([
    [0, 'Speak your idea'],
    [1, 'Get a finished post'],
    [2, 'Share it in a tap'],
  ])('shows the panel at index %i with the title "%s"', async (index, title) => {
    // When
    await swipeToPanel(index);

    // Then
    expect(screen.getByRole('heading')).toHaveTextContent(title);
  });

  it('says where audio goes before it asks for the microphone', async () => {
    // When
    await swipeToPanel(2);

    // Then
    expect(screen.getByText(/only when you choose to use it/)).toBeOnTheScreen();
    expect(screen.getByText(/OpenAI/)).toBeOnTheScreen();
    expect(device.permissionRequestCount).toBe(0);
  });

  it.each([true, false])('leads to Record when the permission result is %s', async (isAllowed) => {
    // Given
    device.isMicrophoneAllowed = isAllowed;
    await swipeToPanel(2);

    // When
    await pressControl('Allow microphone');

    // Then
    expect(device.permissionRequestCount).toBe(1);
    expect(getControl('Tap to record')).toBeOnTheScreen();
  });

  it('appears on the first launch only', async () => {
    // Given
    await swipeToPanel(2);
    await pressControl('Allow microphone');

    // When
    await restartApp();

    // Then
    expect(getControl('Tap to record')).toBeOnTheScreen();
  });
});

describe('a denied microphone', () => {
  beforeEach(async () => {
    device.isMicrophoneAllowed = false;
    await renderApp({ billing: createFakeBilling('new') });
    await pressControl('Tap to record');
  });

  it('is explained before the Paywall', () => {
    expect(screen.getByText('The microphone is off')).toBeOnTheScreen();
  });

  it("leads to the phone's settings", async () => {
    // When
    await pressControl('Open Settings');

    // Then
    expect(device.settingsOpenCount).toBe(1);
  });

  it.each([
    [true, 'Tap to record'],
    [false, 'Open Settings'],
  ])('is checked again on return: permission %s shows "%s"', async (isAllowed, buttonName) => {
    // Given
    await enterBackground();
    device.isMicrophoneAllowed = isAllowed;

    // When
    await enterForeground();

    // Then
    expect(getControl(buttonName)).toBeOnTheScreen();
  });
});

describe('a recording in progress', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl('Tap to record');
  });

  it('warns when 30 seconds are left', async () => {
    // Given
    await advanceTime(269_000);
    expect(screen.getByText('0:31 left')).toBeOnTheScreen();

    // When
    await advanceTime(1000);

    // Then
    expect(screen.getByText('Time to wrap up · 0:30 left')).toBeOnTheScreen();
    expect(device.haptics).toEqual(['impact', 'warning']);
  });

  it('keeps the screen awake until it stops', async () => {
    // Given
    expect(device.keepAwakeCount).toBe(1);

    // When
    await pressControl('Stop');

    // Then
    expect(device.keepAwakeCount).toBe(0);
  });

  it('keeps the metered levels as the waveform', async () => {
    // Given
    await advanceTime(3000);

    // When
    await pressControl('Stop');

    // Then
    expect(readStoredSlice('recording').pending).toMatchObject({ waveform: Array(30).fill(0.5) });
  });

  it('continues while a system panel covers the app', async () => {
    // When
    await runUntilIdle(() => emitAppState('inactive'));
    await advanceTime(2000);

    // Then
    expect(screen.getByRole('timer')).toHaveTextContent(/^0:02/);
  });
});

describe('rendering during a recording', () => {
  /** React gives a host element a new props object whenever its component renders. */
  async function findRenderedElements(durationMs: number) {
    const elements = screen.container.queryAll(() => true);
    const previousProps = new Map(elements.map((element) => [element, element.props]));
    await advanceTime(durationMs);
    return screen.container.queryAll((element) => element.props !== previousProps.get(element));
  }

  function getSubtree(element: typeof screen.container) {
    return element.queryAll(() => true, { includeSelf: true });
  }

  beforeEach(async () => {
    await renderApp();
    await startRecording(1500);
  });

  it('renders only the meter for a level update', async () => {
    // When
    const renderedElements = await findRenderedElements(100);

    // Then
    const meter = getSubtree(screen.getByTestId('level-meter', { includeHiddenElements: true }));
    expect(renderedElements.map((element) => meter.includes(element))).toEqual(
      meter.map(() => true),
    );
  });

  it('renders no text but the timer when a second passes', async () => {
    // When
    const renderedElements = await findRenderedElements(1000);

    // Then
    const texts = renderedElements.filter(({ type }) => type === 'Text');
    expect(texts.flatMap(({ children }) => children)).toEqual(['0:02', '4:58 left']);
  });
});

describe('playback', () => {
  beforeEach(async () => {
    await renderAppWithRecording();
    await pressControl('Play recording');
  });

  it('is audible with the silent switch on', () => {
    expect(device.playingUri).not.toBeNull();
    expect(device.audioMode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
  });

  it('plays again after reaching the end', async () => {
    // Given
    await runUntilIdle(() => players.at(-1)?.finishPlayback());

    // When
    await pressControl('Play recording');

    // Then
    expect(getControl('Pause playback')).toBeOnTheScreen();
  });

  it('stops in the background', async () => {
    // When
    await enterBackground();

    // Then
    expect(device.playingUri).toBeNull();
  });

  it.each(['Pause playback', 'History', 'Settings', 'Discard'])('stops on %s', async (name) => {
    // When
    await pressControl(name);

    // Then
    expect(device.playingUri).toBeNull();
  });
});
