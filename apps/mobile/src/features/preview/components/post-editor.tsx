import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import { checkLength } from '@/features/posts/character-count';
import { applyEdit, type Post } from '@/features/posts/post.model';
import { updatePost } from '@/features/posts/posts.thunks';
import { SaveStatus } from '@/features/storage/components/save-status';
import { FIELD_LIMITS } from '@/shared/api/field-limits';
import { useAutosave } from '@/shared/hooks/use-autosave';
import { TextEditor } from '@/shared/ui/text-editor';

import { LengthWarning, PlatformCounter } from './length-indicators';

export function PostEditor({ post, onDone }: { post: Post; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAutosave(post.text, (text) =>
    dispatch(updatePost(post.id, (latest) => applyEdit(latest, text))),
  );
  const check = checkLength(draft.text, post.platform);

  return (
    <TextEditor
      title={t('preview.editTitle')}
      label={t('preview.textLabel')}
      placeholder={t('preview.textPlaceholder')}
      draft={draft}
      maxLength={FIELD_LIMITS.postLength}
      aboveInput={<PlatformCounter platform={post.platform} check={check} />}
      belowInput={
        <View className="flex-row flex-wrap gap-x-3">
          <LengthWarning check={check} />
          <SaveStatus isDirty={draft.isDirty} />
        </View>
      }
      onDone={onDone}
    />
  );
}
