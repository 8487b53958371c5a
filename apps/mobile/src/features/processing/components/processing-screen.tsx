import type { ReactNode } from 'react';

import { useProcessing } from '../hooks/use-processing';
import { useSubmissionGuard } from '../hooks/use-submission-guard';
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
  return useSubmissionGuard() && <ConfirmedProcessing />;
}
