import { setAudioModeAsync } from 'expo-audio';

// iOS replaces the whole mode on every call, so every field is passed.
export function setAudioMode(mode: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    allowsBackgroundRecording: false,
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
