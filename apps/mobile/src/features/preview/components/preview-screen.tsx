import { router, Stack } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@/features/posts/post.model';
import { useRevision } from '@/features/revision/hooks/use-revision';
import { HeaderButton } from '@/shared/ui/header-button';
import { Screen } from '@/shared/ui/screen';

import { PostActions } from './post-actions';
import { PostCard } from './post-card';
import { PostDetails } from './post-details';
import { PostEditor } from './post-editor';
import { TranscriptEditor } from './transcript-editor';
import { UnverifiedNotices } from './unverified-notices';

function HistoryButton(): ReactNode {
  const { t } = useTranslation();
  // dismissTo returns to History when it is in the stack, and otherwise replaces this screen.
  return (
    <HeaderButton
      label={t('history.title')}
      icon="time-outline"
      onPress={() => router.dismissTo('/history')}
    />
  );
}

export function PreviewScreen({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const revision = useRevision(post);
  const [editedField, setEditedField] = useState<'text' | 'transcript' | null>(null);
  const closeEditor = useCallback(() => setEditedField(null), []);

  function editText(): void {
    setEditedField('text');
  }

  if (editedField === 'text') {
    return <PostEditor post={post} onDone={closeEditor} />;
  }
  if (editedField === 'transcript') {
    return (
      <TranscriptEditor
        post={post}
        onDone={closeEditor}
        onRegenerate={() => revision.startRevision({ type: 'from-transcript' })}
      />
    );
  }

  return (
    <Screen
      footer={<PostActions post={post} revision={revision} onEdit={editText} />}
      scrollKey={post.version}
    >
      <Stack.Screen options={{ title: t('preview.title'), headerRight: () => <HistoryButton /> }} />
      <UnverifiedNotices post={post} />
      <PostCard post={post} isRevising={revision.isRevising} onEdit={editText} />
      <PostDetails
        post={post}
        revision={revision}
        onEditTranscript={() => setEditedField('transcript')}
      />
    </Screen>
  );
}
