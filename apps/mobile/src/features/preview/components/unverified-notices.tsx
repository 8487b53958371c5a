import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import { dismissUnverifiedValue, type Post } from '@/features/posts/post.model';
import { updatePost } from '@/features/posts/posts.thunks';
import { findRemainingValues } from '@/features/posts/unverified-values';
import { Notice } from '@/shared/ui/notice';

export function UnverifiedNotices({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return findRemainingValues(post.unverifiedValues, post.text).map((value) => (
    <Notice
      key={value}
      message={t('preview.unverifiedValue', { value })}
      onDismiss={() =>
        dispatch(updatePost(post.id, (latest) => dismissUnverifiedValue(latest, value)))
      }
    />
  ));
}
