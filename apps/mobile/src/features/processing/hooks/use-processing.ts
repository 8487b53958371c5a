import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import type { FailureReason } from '@/shared/api/api-client';
import { playHaptic } from '@/shared/infra/haptics';
import { goHome } from '@/shared/navigation/go-back';

import { cancelProcessing, processRecording } from '../processing.thunks';

interface Processing {
  failureReason: FailureReason | null;
  retryProcessing: () => void;
}

function showOutcome(postId: string | null): void {
  if (postId === null) {
    goHome();
  } else {
    playHaptic('success');
    // Replacing the route keeps Back on Preview from returning to Processing.
    router.replace(`/posts/${postId}`);
  }
}

/** Processes the pending recording. Leaving the screen by any means cancels it. */
export function useProcessing(): Processing {
  const dispatch = useAppDispatch();
  const [failureReason, setFailureReason] = useState<FailureReason | null>(null);
  const hasFailed = failureReason !== null;

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    void dispatch(processRecording()).then((result) => {
      if (result.status === 'success') {
        showOutcome(result.value);
      } else if (result.status === 'failed') {
        setFailureReason(result.reason);
      } else if (result.status === 'no-access') {
        router.replace('/paywall');
      }
    });
    return () => dispatch(cancelProcessing());
  }, [dispatch, hasFailed]);

  return { failureReason, retryProcessing: () => setFailureReason(null) };
}
