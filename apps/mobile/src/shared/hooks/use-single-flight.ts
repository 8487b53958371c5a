import { useRef, useState } from 'react';

/** Ignores calls to `task` while an earlier call is running, so that a double tap acts once. */
export function useSingleFlight<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): [runTask: (...args: Args) => Promise<void>, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // The second tap can arrive before the render that updates isRunning.
  const isRunningRef = useRef(false);

  async function runTask(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runTask, isRunning];
}
