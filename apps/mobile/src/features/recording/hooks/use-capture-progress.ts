import { useSyncExternalStore } from 'react';

import type { Capture } from '@/shared/infra/audio/capture';

// One hook for each value, so that a poll renders only the components whose value changed.

/** The duration, rounded down to whole seconds. */
export function useElapsedMs(capture: Capture): number {
  return useSyncExternalStore(
    capture.subscribe,
    () => capture.durationMs - (capture.durationMs % 1000),
  );
}

export function useLevels(capture: Capture): number[] {
  return useSyncExternalStore(capture.subscribe, () => capture.levels);
}

export function useIsPaused(capture: Capture): boolean {
  return useSyncExternalStore(capture.subscribe, () => capture.isPaused);
}
