import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletePost } from '@/features/posts/hooks/use-delete-post';
import type { Post } from '@/features/posts/post.model';
import { useUnmount } from '@/shared/hooks/use-unmount';
import { goBack } from '@/shared/navigation/go-back';
import { ActionRow } from '@/shared/ui/row-group';

export function DeletePostRow({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const deletePost = useDeletePost();
  const shouldDeleteRef = useRef(false);

  // Deleting earlier would show the not-found state during the back transition.
  useUnmount(() => shouldDeleteRef.current && deletePost(post));

  function leaveAndDelete(): void {
    shouldDeleteRef.current = true;
    goBack();
  }

  return (
    <ActionRow
      tone="danger"
      icon="trash-outline"
      trailingIcon={null}
      label={t('preview.delete')}
      onPress={leaveAndDelete}
    />
  );
}
