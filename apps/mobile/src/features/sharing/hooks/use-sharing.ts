import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import type { PostPlatform } from '@/features/post-settings/post-settings.model';
import { checkLength } from '@/features/posts/character-count';
import type { Post } from '@/features/posts/post.model';
import { useSingleFlight } from '@/shared/hooks/use-single-flight';
import { copyToClipboard } from '@/shared/infra/clipboard';
import { playHaptic } from '@/shared/infra/haptics';
import { type SheetController, useSheet } from '@/shared/ui/use-sheet';
import { useToast } from '@/shared/ui/use-toast';

import { sharePost } from '../sharing.thunks';

export interface Sharing {
  tooLongSheet: SheetController;
  /** The platform that `tooLongSheet` is about. */
  tooLongPlatform: PostPlatform;
  copyPost: () => Promise<void>;
  /** Opens the link, or `tooLongSheet` when the post exceeds the destination's limit. */
  requestShare: (destination: PostPlatform) => void;
  openShareLink: (destination: PostPlatform) => Promise<void>;
  openSystemSheet: () => void;
}

export function useSharing(post: Post): Sharing {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const tooLongSheet = useSheet();
  const [tooLongPlatform, setTooLongPlatform] = useState(post.platform);

  function showTooLong(platform: PostPlatform): void {
    setTooLongPlatform(platform);
    tooLongSheet.open();
  }

  async function copyPost(): Promise<void> {
    if (await copyToClipboard(post.text)) {
      playHaptic('success');
      showToast(t('preview.copied'));
    } else {
      showToast(t('preview.copyFailed'));
    }
  }

  const [openShareLink] = useSingleFlight(async (destination: PostPlatform) => {
    try {
      await dispatch(sharePost(post, destination));
    } catch {
      showToast(t('sharing.linkFailed', { platform: t(`common.platforms.${destination}`) }));
    }
  });

  function requestShare(destination: PostPlatform): void {
    const { isOverLimit, excessiveXLength } = checkLength(post.text, destination);
    if (isOverLimit || excessiveXLength !== null) {
      showTooLong(destination);
    } else {
      void openShareLink(destination);
    }
  }

  // Android reports success even for a dismissed sheet, so the post's status stays as it is.
  function openSystemSheet(): void {
    if (post.platform === 'linkedin' && checkLength(post.text, 'linkedin').isOverLimit) {
      showTooLong('linkedin');
    } else {
      void copyToClipboard(post.text);
      Share.share({ message: post.text }).catch(() => showToast(t('sharing.systemSheetFailed')));
    }
  }

  return { tooLongSheet, tooLongPlatform, copyPost, requestShare, openShareLink, openSystemSheet };
}
