import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import type { Post } from '@/features/posts/post.model';
import { updatePost } from '@/features/posts/posts.thunks';
import { SaveStatus } from '@/features/storage/components/save-status';
import { FIELD_LIMITS } from '@/shared/api/field-limits';
import { useAutosave } from '@/shared/hooks/use-autosave';
import { isBlank } from '@/shared/text/lines';
import { Button } from '@/shared/ui/button';
import { Text } from '@/shared/ui/text';
import { TextEditor } from '@/shared/ui/text-editor';

interface TranscriptEditorProps {
  post: Post;
  onDone: () => void;
  onRegenerate: () => void;
}

export function TranscriptEditor({ post, onDone, onRegenerate }: TranscriptEditorProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [originalTranscript] = useState(post.transcript);
  const draft = useAutosave(originalTranscript, (text) => {
    // A blank transcript is not saved, because the audio is already deleted.
    const transcript = isBlank(text) ? originalTranscript : text;
    dispatch(updatePost(post.id, (latest) => ({ ...latest, transcript })));
  });
  const isEmpty = isBlank(draft.text);

  function handleRegenerate(): void {
    draft.saveText();
    onDone();
    onRegenerate();
  }

  return (
    <TextEditor
      title={t('preview.transcript.editTitle')}
      label={t('preview.transcript.title')}
      placeholder={t('preview.transcript.placeholder')}
      draft={draft}
      maxLength={FIELD_LIMITS.transcriptLength}
      belowInput={
        isEmpty ? (
          <Text className="font-bold text-xs text-warning">{t('preview.transcript.empty')}</Text>
        ) : (
          <SaveStatus isDirty={draft.isDirty} />
        )
      }
      action={
        <Button
          label={t('preview.transcript.regenerate')}
          isDisabled={isEmpty}
          onPress={handleRegenerate}
        />
      }
      onDone={onDone}
    />
  );
}
