import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store-hooks';
import { getOtherPlatform } from '@/features/post-settings/post-settings.model';
import type { Post } from '@/features/posts/post.model';
import { selectIsRequestActive } from '@/features/requests/requests.slice';
import { cancelRequest } from '@/features/requests/requests.thunks';
import type { FailureReason } from '@/shared/api/api-client';
import { useFocusCheck } from '@/shared/hooks/use-focus-check';
import { playHaptic } from '@/shared/infra/haptics';
import { useToast } from '@/shared/ui/use-toast';

import { revisePost, type Revision } from '../revision.thunks';

export interface RevisionControls {
  isRevising: boolean;
  failure: { reason: FailureReason; revision: Revision } | null;
  /** Returns whether it succeeded. The request continues when the user leaves the screen. */
  startRevision: (revision: Revision) => Promise<boolean>;
  cancelRevision: () => void;
  dismissFailure: () => void;
}

export function useRevision(post: Post): RevisionControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useFocusCheck();
  const { showToast } = useToast();
  const isRevising = useAppSelector((state) => selectIsRequestActive(state, post.id));
  const [failure, setFailure] = useState<RevisionControls['failure']>(null);

  function showResult(postId: string): void {
    playHaptic('success');
    if (postId === post.id) {
      AccessibilityInfo.announceForAccessibility(t('revision.ready'));
      return;
    }
    const platform = t(`common.platforms.${getOtherPlatform(post.platform)}`);
    showToast(t('revision.adapted', { platform }));
    if (isFocused()) {
      router.push(`/posts/${postId}`);
    }
  }

  function showFailure(reason: FailureReason, revision: Revision): void {
    if (isFocused()) {
      setFailure({ reason, revision });
    } else {
      showToast(t(`requestFailure.${reason}`));
    }
  }

  async function startRevision(revision: Revision): Promise<boolean> {
    setFailure(null);
    const result = await dispatch(revisePost(post.id, revision));
    if (result.status === 'success') {
      showResult(result.value);
    } else if (result.status === 'failed') {
      showFailure(result.reason, revision);
    } else if (result.status === 'no-access' && isFocused()) {
      router.navigate('/paywall');
    }
    return result.status === 'success';
  }

  return {
    isRevising,
    failure,
    startRevision,
    cancelRevision: () => dispatch(cancelRequest(post.id)),
    dismissFailure: () => setFailure(null),
  };
}
