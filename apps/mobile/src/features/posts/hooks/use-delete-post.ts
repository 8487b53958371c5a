import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import { useToast } from '@/shared/ui/use-toast';

import type { Post } from '../post.model';
import { postAdded } from '../posts.slice';
import { deletePost } from '../posts.thunks';

/** Deletes a post at once, and offers Undo. */
export function useDeletePost(): (post: Post) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  return useCallback(
    (post) => {
      dispatch(deletePost(post.id));
      showToast(t('history.deleted'), {
        label: t('common.undo'),
        onPress: () => dispatch(postAdded(post)),
      });
    },
    [dispatch, showToast, t],
  );
}
