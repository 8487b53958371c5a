import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getOtherPlatform } from '@/features/post-settings/post-settings.model';
import type { Post } from '@/features/posts/post.model';
import type { RevisionControls } from '@/features/revision/hooks/use-revision';
import { isBlank } from '@/shared/text/lines';
import { DisclosureRow } from '@/shared/ui/disclosure-row';
import { ActionRow, RowGroup } from '@/shared/ui/row-group';
import { Text } from '@/shared/ui/text';
import { TextButton } from '@/shared/ui/text-button';

import { DeletePostRow } from './delete-post-row';
import { FeedOpeningCard } from './feed-opening-card';

interface PostDetailsProps {
  post: Post;
  revision: RevisionControls;
  onEditTranscript: () => void;
}

export function PostDetails({ post, revision, onEditTranscript }: PostDetailsProps): ReactNode {
  const { t } = useTranslation();
  const otherPlatform = getOtherPlatform(post.platform);

  return (
    <>
      <RowGroup>
        <DisclosureRow icon="mic-outline" label={t('preview.transcript.title')}>
          <Text selectable className="text-muted">
            {post.transcript}
          </Text>
          <TextButton
            label={t('preview.transcript.correct')}
            isDisabled={revision.isRevising}
            onPress={onEditTranscript}
          />
        </DisclosureRow>
        {post.platform === 'linkedin' && !isBlank(post.text) && (
          <DisclosureRow icon="eye-outline" label={t('preview.feed.title')}>
            <FeedOpeningCard postText={post.text} />
          </DisclosureRow>
        )}
        <ActionRow
          icon={`logo-${otherPlatform}`}
          label={t(`revision.writeFor.${otherPlatform}`)}
          isDisabled={revision.isRevising}
          onPress={() => revision.startRevision({ type: 'other-platform' })}
        />
      </RowGroup>
      <RowGroup>
        <DeletePostRow post={post} />
      </RowGroup>
    </>
  );
}
