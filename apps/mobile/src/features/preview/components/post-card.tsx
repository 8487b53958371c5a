import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { checkLength } from '@/features/posts/character-count';
import type { Post } from '@/features/posts/post.model';
import { VersionsSheet } from '@/features/revision/components/versions-sheet';
import { isBlank } from '@/shared/text/lines';
import { Card } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { useSheet } from '@/shared/ui/use-sheet';

import { LengthWarning, PlatformCounter } from './length-indicators';

const HASHTAG_PATTERN = /(?<!\S)(#\p{L}[\p{L}\p{M}\p{N}_]*)/u;

function highlightHashtags(text: string): ReactNode[] {
  // split() puts the captured hashtags at the odd indexes.
  return text.split(HASHTAG_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} className="text-accent">
        {part}
      </Text>
    ),
  );
}

interface PostCardProps {
  post: Post;
  isRevising: boolean;
  onEdit: () => void;
}

export function PostCard({ post, isRevising, onEdit }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const versionsSheet = useSheet();
  const check = checkLength(post.text, post.platform);
  const isEmpty = isBlank(post.text);

  return (
    <Card className="pb-1">
      <PlatformCounter platform={post.platform} check={check} />
      <Text
        suppressHighlighting
        testID="post-text"
        accessibilityRole="text"
        className={mergeClasses('pt-3 pb-1', (isEmpty || isRevising) && 'text-muted')}
        onPress={isRevising ? undefined : onEdit}
      >
        {isEmpty ? t('preview.emptyText') : highlightHashtags(post.text)}
      </Text>
      <LengthWarning check={check} />
      <View className="flex-row items-center justify-between">
        <Touchable
          disabled={isRevising}
          className="flex-row items-center gap-1"
          onPress={versionsSheet.open}
        >
          <Text className="font-semibold text-xs text-muted">
            {t('revision.versions.name', { version: post.version })}
          </Text>
          <Icon name="chevron-down" size={14} className="text-muted" />
        </Touchable>
        <Text
          className={mergeClasses(
            'font-semibold text-xs',
            post.status === 'shared' ? 'text-accent' : 'text-muted',
          )}
        >
          {t(`preview.status.${post.status}`)}
        </Text>
      </View>
      <VersionsSheet controller={versionsSheet} post={post} />
    </Card>
  );
}
