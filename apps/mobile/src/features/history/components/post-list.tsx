import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeletePost } from '@/features/posts/hooks/use-delete-post';
import type { Post } from '@/features/posts/post.model';
import { useAppStateChange } from '@/shared/hooks/use-app-state-change';
import { formatDate } from '@/shared/text/format-date';
import { SectionTitle } from '@/shared/ui/text';

import { buildHistoryRows, type HistoryRow } from '../history-rows';
import { PostListItem } from './post-list-item';

// FlashList lays out every item that it is given, so the list grows as it is scrolled.
const PAGE_SIZE = 100;
// About three rows. A swipeable row is costly to mount, which delays the opening of History.
const DRAW_DISTANCE = 200;

function GroupHeading({ group, post }: HistoryRow): ReactNode {
  const { t } = useTranslation();
  const isMonth = group === 'month' || group === 'monthWithYear';

  return (
    <SectionTitle className="px-4 pt-4">
      {isMonth ? formatDate(post.createdAt, group) : t(`history.groups.${group}`)}
    </SectionTitle>
  );
}

export function PostList({ posts }: { posts: Post[] }): ReactNode {
  const deletePost = useDeletePost();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [now, setNow] = useState(() => new Date());
  useAppStateChange(() => setNow(new Date()));

  const rows = useMemo(
    () => buildHistoryRows(posts.slice(0, visibleCount), now),
    [now, posts, visibleCount],
  );

  function renderRow({ item: row }: { item: HistoryRow }): ReactElement {
    if (row.type === 'heading') {
      return <GroupHeading {...row} />;
    }
    const dateFormat = row.group === 'today' || row.group === 'yesterday' ? 'time' : 'day';
    return <PostListItem post={row.post} dateFormat={dateFormat} onDelete={deletePost} />;
  }

  return (
    <FlashList
      data={rows}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderRow}
      keyExtractor={(row) => `${row.type}:${row.post.id}`}
      getItemType={(row) => row.type}
      // Otherwise a restored or newly matching post would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={<View className="pb-safe-offset-20" />}
      onEndReachedThreshold={3}
      onEndReached={() => setVisibleCount(Math.min(visibleCount, posts.length) + PAGE_SIZE)}
    />
  );
}
