import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { advanceTime, runUntilIdle } from './event-loop';
import { emitAppState } from './fakes/device-modules';
import { recorders } from './fakes/expo-audio';

type Name = string | RegExp;
type ControlRole = 'button' | 'radio' | 'switch';

const user = userEvent.setup({ advanceTimers: (delayMs) => jest.advanceTimersByTime(delayMs) });

/** Of several matches, the last is the one in the sheet or toast that covers the others. */
export function getControl(name: Name, role: ControlRole = 'button') {
  return screen.getAllByRole(role, { name }).reduce((_covered, control) => control);
}

/** A press takes 130 ms on the fake clock. */
export async function pressControl(name: Name, role?: ControlRole) {
  await user.press(getControl(name, role));
  await runUntilIdle();
}

/** The second press arrives before the render that the first one causes. */
export function pressTwice(name: Name) {
  const button = getControl(name);
  return runUntilIdle(async () => {
    await fireEvent(button, 'click');
    await fireEvent(button, 'click');
  });
}

export async function openPost(title: RegExp) {
  // userEvent cannot press the Pressable of react-native-gesture-handler.
  await fireEvent.press(getControl(title));
  await runUntilIdle();
}

/** Calls the row's accessibility action, because the swipe is recognized in native code. */
export function deleteRow(title: RegExp) {
  const event = { nativeEvent: { actionName: 'delete' } };
  return runUntilIdle(() => fireEvent(getControl(title), 'accessibilityAction', event));
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await runUntilIdle();
}

export async function startRecording(durationMs: number) {
  await pressControl('Tap to record');
  await advanceTime(durationMs);
}

export async function recordIdea(durationMs: number) {
  await startRecording(durationMs);
  await pressControl('Stop');
}

/** Opens the editor and types, without leaving it. */
export async function typePostText(text: string) {
  await pressControl('Edit');
  await typeText('Post text', text);
}

export async function editPost(text: string) {
  await typePostText(text);
  await pressControl('Done');
}

/** Opens the Regenerate sheet, and presses one of its buttons. */
export async function regeneratePost(buttonName = 'Regenerate') {
  await pressControl('Regenerate');
  await pressControl(buttonName);
}

export async function confirmDeleteAll() {
  await pressControl('More options');
  await pressControl('Delete all');
  await pressControl('Delete all');
}

export async function confirmDeleteAllData() {
  await pressControl('Delete all data');
  await pressControl('Delete everything');
}

export function enterBackground() {
  return runUntilIdle(() => {
    recorders.forEach((recorder) => recorder.pauseForSystem());
    emitAppState('background');
  });
}

export function enterForeground() {
  return runUntilIdle(() => {
    recorders.forEach((recorder) => recorder.resumeAfterSystemPause());
    emitAppState('active');
  });
}

export function pressAndroidBack() {
  return runUntilIdle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
