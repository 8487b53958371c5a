import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

/** Rejects on iOS while a call holds the session. */
export async function activateAudioSession(mode: 'recording' | 'playback'): Promise<void> {
  // iOS replaces the whole mode on every call, so every field is passed.
  await setAudioModeAsync({
    allowsRecording: mode === 'recording',
    allowsBackgroundRecording: false,
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
  await setIsAudioActiveAsync(true);
}

/** Lets another app's audio resume. Stopping the recorder does not do that. */
export async function releaseAudioSession(): Promise<void> {
  try {
    await setIsAudioActiveAsync(false);
  } catch {
    // An interruption has already ended the session.
  }
}
