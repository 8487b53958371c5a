import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/bootstrap/store-hooks';
import type { Post } from '@/features/posts/post.model';
import { selectPosts, selectUnreadableCount } from '@/features/posts/posts.slice';
import { goHome } from '@/shared/navigation/go-back';
import { Button } from '@/shared/ui/button';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { Notice } from '@/shared/ui/notice';
import { CONTENT_COLUMN_CLASS, Screen } from '@/shared/ui/screen';
import { SearchInput } from '@/shared/ui/search-input';
import { StatusView } from '@/shared/ui/status-view';

import { useSearchWarmup } from '../hooks/use-search-warmup';
import { searchPosts } from '../post-search';
import { HistoryMenu } from './history-menu';
import { PostList } from './post-list';

function EmptyHistory(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <StatusView icon="mic" tone="accent" title={t('history.empty')}>
        <Button
          variant="soft"
          icon="mic"
          label={t('common.recordIdea')}
          className="mt-4 mb-12 px-6"
          onPress={goHome}
        />
      </StatusView>
    </Screen>
  );
}

function SearchablePosts({ posts }: { posts: Post[] }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [hasSearchStarted, setHasSearchStarted] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchPosts(posts, deferredQuery), [deferredQuery, posts]);
  useSearchWarmup(posts, hasSearchStarted);

  return (
    <>
      <View className="px-4 pt-2 pb-1">
        <SearchInput
          label={t('history.search')}
          query={query}
          onChange={setQuery}
          onFocus={() => setHasSearchStarted(true)}
        />
      </View>
      {matches.length > 0 ? (
        <PostList posts={matches} />
      ) : (
        // Stays in the upper half, which the keyboard leaves visible.
        <Screen contentClassName="grow-0 pt-8">
          <StatusView
            icon="search"
            tone="neutral"
            title={t('history.noResults.title')}
            message={t('history.noResults.message')}
          />
        </Screen>
      )}
    </>
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const posts = useAppSelector(selectPosts);
  const unreadableCount = useAppSelector(selectUnreadableCount);

  return (
    <View className={mergeClasses(CONTENT_COLUMN_CLASS, 'flex-1 px-0')}>
      {unreadableCount > 0 && (
        <View className="px-4 pt-2">
          <Notice message={t('history.unreadable', { count: unreadableCount })} />
        </View>
      )}
      {posts.length > 0 ? <SearchablePosts posts={posts} /> : <EmptyHistory />}
      <HistoryMenu />
    </View>
  );
}
