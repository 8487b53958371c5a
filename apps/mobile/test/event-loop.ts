import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { fakeServer } from './fake-server';
import { networkActivity } from './fakes/phone-fetch';

/** An event can cause a render, whose effect can start a request or a zero-delay timer. */
const TICK_COUNT = 4;

async function runTick() {
  while (networkActivity.inFlightCount !== fakeServer.countHeldResponses()) {
    await act(() => new Promise(setImmediate));
  }
  // Android stops JavaScript timers in the background, and iOS suspends the process.
  if (AppState.currentState !== 'background') {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/**
 * Runs `action`, then the app, until it waits only for the user, the fake clock or a delayed
 * response. No real timeout is involved, so the result does not depend on the machine's speed.
 */
export async function runUntilIdle(action?: () => unknown) {
  await act(async () => {
    await action?.();
  });
  for (let tick = 0; tick < TICK_COUNT; tick += 1) {
    await runTick();
  }
}

export function releaseResponses(route: 'transcribe' | 'generate') {
  return runUntilIdle(() => fakeServer[route].releaseResponses());
}

export function advanceTime(durationMs: number) {
  return runUntilIdle(() => jest.advanceTimersByTime(durationMs));
}
