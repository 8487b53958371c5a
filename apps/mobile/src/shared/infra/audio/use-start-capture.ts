import { type RecordingOptions, RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useLayoutEffect, useRef } from 'react';

import { Capture } from './capture';

// Five minutes take 1.2 MB, a quarter of the preset's size.
const SPEECH_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

export function useStartCapture(maxDurationMs: number): () => Promise<Capture> {
  const recorder = useAudioRecorder(SPEECH_OPTIONS);
  const captureRef = useRef<Capture>(null);

  // A layout effect runs before the recorder is released, which Android does without a stop.
  useLayoutEffect(() => () => captureRef.current?.stop(), []);

  return async () => {
    captureRef.current = await Capture.start(recorder, maxDurationMs);
    return captureRef.current;
  };
}
