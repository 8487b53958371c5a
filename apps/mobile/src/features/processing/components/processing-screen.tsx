import { type ReactNode, useEffect, useState } from 'react';

import { useAppSelector } from '@/bootstrap/store-hooks';
import { selectPendingRecording } from '@/features/recording/recording.slice';
import { goHome } from '@/shared/navigation/go-back';

import { useProcessing } from '../hooks/use-processing';
import { FailureView } from './failure-view';
import { ProgressView } from './progress-view';

function ConfirmedProcessing(): ReactNode {
  const { failureReason, retryProcessing } = useProcessing();
  return failureReason ? (
    <FailureView reason={failureReason} onRetry={retryProcessing} />
  ) : (
    <ProgressView />
  );
}

export function ProcessingScreen(): ReactNode {
  const recording = useAppSelector(selectPendingRecording);
  // A link to this route must not upload audio that the user has not chosen to use.
  const [isConfirmed] = useState(recording !== null && recording.state !== 'recorded');

  useEffect(() => {
    if (!isConfirmed) {
      goHome();
    }
  }, [isConfirmed]);

  return isConfirmed && <ConfirmedProcessing />;
}
