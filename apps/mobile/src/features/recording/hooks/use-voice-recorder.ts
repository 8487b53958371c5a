import { useState } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import { checkAccess } from '@/features/subscription/subscription.thunks';
import { useFocusCheck } from '@/shared/hooks/use-focus-check';
import type { Capture, CapturedAudio } from '@/shared/infra/audio/capture';
import { requestMicrophonePermission } from '@/shared/infra/audio/microphone-permission';
import { useStartCapture } from '@/shared/infra/audio/use-start-capture';
import { playHaptic } from '@/shared/infra/haptics';

import { MIN_DURATION_MS } from '../recording.model';
import { deleteAudioFile, locateAudioFile } from '../recording.thunks';

type RecordResult =
  | { status: 'recorded'; audio: CapturedAudio }
  | { status: 'denied' | 'no-access' | 'too-short' | 'failed' | 'cancelled' };

interface VoiceRecorder {
  /** Null until the microphone is really capturing. */
  capture: Capture | null;
  /** Resolves when the whole recording has ended, or could not start. */
  recordAudio: () => Promise<RecordResult>;
}

export function useVoiceRecorder(maxDurationMs: number): VoiceRecorder {
  const dispatch = useAppDispatch();
  const isFocused = useFocusCheck();
  const startCapture = useStartCapture(maxDurationMs);
  const [capture, setCapture] = useState<Capture | null>(null);

  async function captureAudio(): Promise<CapturedAudio | null> {
    const startedCapture = await startCapture();
    // The microphone must not stay on when the user left the screen or the app while it started.
    if (isFocused() && AppState.currentState !== 'background') {
      setCapture(startedCapture);
      playHaptic('impact');
    } else {
      startedCapture.stop();
    }
    return startedCapture.result;
  }

  async function validateAudio(audio: CapturedAudio): Promise<RecordResult> {
    if (audio.durationMs < MIN_DURATION_MS) {
      await dispatch(deleteAudioFile(audio.fileUri));
      return { status: isFocused() ? 'too-short' : 'cancelled' };
    }
    const fileUri = await dispatch(locateAudioFile(audio.fileUri));
    if (fileUri === null) {
      return { status: 'failed' };
    }
    playHaptic('impact');
    return { status: 'recorded', audio: { ...audio, fileUri } };
  }

  async function recordAudio(): Promise<RecordResult> {
    // The microphone comes first, so that nobody pays for an app that cannot record.
    if (!(await requestMicrophonePermission())) {
      return { status: 'denied' };
    }
    const hasAccess = await dispatch(checkAccess());
    if (!isFocused()) {
      return { status: 'cancelled' };
    }
    if (!hasAccess) {
      return { status: 'no-access' };
    }
    const audio = await captureAudio().catch(() => null);
    const result: RecordResult = audio ? await validateAudio(audio) : { status: 'failed' };
    setCapture(null);
    return result;
  }

  return { capture, recordAudio };
}
