import { router } from 'expo-router';
import { memo, type ReactNode, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PlatformIcon } from '@/features/post-settings/components/platform-icon';
import type { Post } from '@/features/posts/post.model';
import { formatDate } from '@/shared/text/format-date';
import { getFirstLine } from '@/shared/text/lines';
import { Icon } from '@/shared/ui/icon';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { LIMITED_FONT_SCALE, Text } from '@/shared/ui/text';

const DELETE_THRESHOLD = 80;
const UNREACHABLE_OFFSET = 10_000;

function DeleteAction(): ReactNode {
  const { t } = useTranslation();

  return (
    <View aria-hidden className="flex-1 items-end justify-center bg-danger">
      <View className="w-22 items-center">
        <Icon name="trash-outline" className="text-danger-foreground" />
        <Text
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          className="font-bold text-xs text-danger-foreground"
        >
          {t('history.delete')}
        </Text>
      </View>
    </View>
  );
}

interface PostListItemProps {
  post: Post;
  dateFormat: 'time' | 'day';
  onDelete: (post: Post) => void;
}

export const PostListItem = memo(({ post, dateFormat, onDelete }: PostListItemProps): ReactNode => {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const title = getFirstLine(post.text) || t('history.emptyPost');
  const details = `${t(`common.platforms.${post.platform}`)} · ${formatDate(post.createdAt, dateFormat)}`;
  const sharedLabel = post.status === 'shared' ? ` · ${t('preview.status.shared')}` : '';

  // FlashList recycles the component of a deleted row for another post.
  useLayoutEffect(() => {
    const swipeable = swipeableRef.current;
    return () => {
      swipeable?.reset();
      // Only close() disables the tap gesture that covers an open row.
      swipeable?.close();
    };
  }, [post.id]);

  return (
    <Swipeable
      ref={swipeableRef}
      // Leaves a rightward swipe to iOS's back gesture.
      dragOffsetFromLeft={UNREACHABLE_OFFSET}
      rightThreshold={DELETE_THRESHOLD}
      renderRightActions={() => <DeleteAction />}
      onSwipeableOpen={() => onDelete(post)}
    >
      <Pressable
        // A TalkBack click arrives at (0, 0), which counts as outside without a hit slop.
        hitSlop={1}
        accessibilityRole="button"
        accessibilityLabel={`${title}, ${details}${sharedLabel}`}
        accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete(post)
        }
        onPress={() => router.navigate(`/posts/${post.id}`)}
      >
        {({ pressed }) => (
          <View
            className={mergeClasses(
              'min-h-17.5 flex-row items-center gap-3 px-4 py-2',
              pressed ? 'bg-surface' : 'bg-background',
            )}
          >
            <View className="size-11 items-center justify-center rounded-xl bg-surface">
              <PlatformIcon platform={post.platform} />
            </View>
            <View className="flex-1">
              <Text numberOfLines={1} className="font-semibold">
                {title}
              </Text>
              <Text className="text-sm text-muted">
                {details}
                <Text className="font-semibold text-sm text-accent">{sharedLabel}</Text>
              </Text>
            </View>
          </View>
        )}
      </Pressable>
    </Swipeable>
  );
});
