import { useRef, useState } from 'react';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import { useVoiceRecorder } from '@/features/recording/hooks/use-voice-recorder';
import { deleteAudioFile } from '@/features/recording/recording.thunks';
import { fetchTranscript } from '@/features/requests/api.thunks';
import { cancelRequest, runRequest } from '@/features/requests/requests.thunks';
import type { FailureReason } from '@/shared/api/api-client';
import { useSingleFlight } from '@/shared/hooks/use-single-flight';
import { useUnmount } from '@/shared/hooks/use-unmount';
import type { Capture } from '@/shared/infra/audio/capture';

const MAX_DURATION_MS = 30_000;
const REQUEST_KEY = 'spoken-instruction';

export type DictationProblem =
  | `record.notices.${'denied' | 'too-short' | 'failed' | 'silence'}`
  | `requestFailure.${FailureReason}`;

export interface Dictation {
  /** `stopped` means that the capture ended by itself and awaits the user's decision. */
  phase: 'idle' | 'recording' | 'stopped' | 'transcribing';
  capture: Capture | null;
  /** The translation key of the message to show. */
  problem: DictationProblem | null;
  startDictation: () => Promise<void>;
  /** Only `confirm` sends the audio. It is deleted either way. */
  finishDictation: (decision: Decision) => void;
}

type Decision = 'confirm' | 'discard';

interface DictationCallbacks {
  onTranscript: (text: string) => void;
  onNoAccess: () => void;
}

export function useDictation({ onTranscript, onNoAccess }: DictationCallbacks): Dictation {
  const dispatch = useAppDispatch();
  const { capture, recordAudio } = useVoiceRecorder(MAX_DURATION_MS);
  const [phase, setPhase] = useState<Dictation['phase']>('idle');
  const [problem, setProblem] = useState<DictationProblem | null>(null);
  const resolveDecisionRef = useRef<(decision: Decision) => void>(null);

  async function transcribeFile(fileUri: string): Promise<void> {
    setPhase('transcribing');
    const result = await dispatch(
      runRequest(REQUEST_KEY, (signal) => dispatch(fetchTranscript(fileUri, signal))),
    );
    if (result.status === 'success' && result.value !== '') {
      onTranscript(result.value);
    } else if (result.status === 'success') {
      setProblem('record.notices.silence');
    } else if (result.status === 'failed') {
      setProblem(`requestFailure.${result.reason}`);
    } else if (result.status === 'no-access') {
      onNoAccess();
    }
  }

  const [startDictation] = useSingleFlight(async () => {
    let isDiscarded = false;
    const decision = new Promise<Decision>((resolve) => {
      resolveDecisionRef.current = (value) => {
        isDiscarded = value === 'discard';
        resolve(value);
      };
    });
    setProblem(null);
    setPhase('recording');
    const result = await recordAudio();
    if (result.status === 'recorded') {
      setPhase('stopped');
      if ((await decision) === 'confirm') {
        await transcribeFile(result.audio.fileUri);
      }
      await dispatch(deleteAudioFile(result.audio.fileUri));
    } else if (result.status === 'no-access') {
      onNoAccess();
    } else if (result.status !== 'cancelled' && !isDiscarded) {
      setProblem(`record.notices.${result.status}`);
    }
    setPhase('idle');
  });

  function finishDictation(decision: Decision): void {
    resolveDecisionRef.current?.(decision);
    capture?.stop();
    if (decision === 'discard') {
      dispatch(cancelRequest(REQUEST_KEY));
    }
  }

  useUnmount(() => finishDictation('discard'));

  return { phase, capture, problem, startDictation, finishDictation };
}
