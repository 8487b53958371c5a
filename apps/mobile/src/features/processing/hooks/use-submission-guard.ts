import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppSelector } from '@/bootstrap/store-hooks';
import { selectIsSubmitted } from '@/features/recording/recording.slice';

/**
 * Returns whether the user opened the screen by submitting the recording. A link to the route must
 * send nothing, so it returns to Record.
 */
export function useSubmissionGuard(): boolean {
  // The global router throws during the first render, which is when a launch link arrives.
  const router = useRouter();
  const [wasSubmitted] = useState(useAppSelector(selectIsSubmitted));

  useEffect(() => {
    if (!wasSubmitted) {
      router.dismissTo('/');
    }
  }, [router, wasSubmitted]);

  return wasSubmitted;
}
