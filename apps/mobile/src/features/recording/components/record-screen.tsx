import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store-hooks';
import { useSingleFlight } from '@/shared/hooks/use-single-flight';
import { useToast } from '@/shared/ui/use-toast';

import { useVoiceRecorder } from '../hooks/use-voice-recorder';
import { MAX_DURATION_MS } from '../recording.model';
import { noticeDismissed, selectPendingRecording } from '../recording.slice';
import { keepRecording } from '../recording.thunks';
import { CaptureView } from './capture-view';
import { IdleView } from './idle-view';
import { MicrophoneDeniedView } from './microphone-denied-view';
import { PendingRecordingView } from './pending-recording-view';

export function RecordScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast, hideToast } = useToast();
  const recording = useAppSelector(selectPendingRecording);
  const { capture, recordAudio } = useVoiceRecorder(MAX_DURATION_MS);
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);

  const [recordIdea, isStarting] = useSingleFlight(async () => {
    hideToast();
    dispatch(noticeDismissed());
    const result = await recordAudio();
    switch (result.status) {
      case 'recorded':
        return dispatch(keepRecording(result.audio));
      case 'denied':
        return setIsMicrophoneDenied(true);
      case 'no-access':
        return router.navigate('/paywall');
      case 'too-short':
      case 'failed':
        return showToast(t(`record.notices.${result.status}`));
      case 'cancelled':
        return undefined;
    }
  });

  if (capture) {
    return <CaptureView capture={capture} />;
  }
  if (recording) {
    return <PendingRecordingView recording={recording} />;
  }
  if (isMicrophoneDenied) {
    return <MicrophoneDeniedView onClose={() => setIsMicrophoneDenied(false)} />;
  }
  return <IdleView isStarting={isStarting} onRecord={recordIdea} />;
}
