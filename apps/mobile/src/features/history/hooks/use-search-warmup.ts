import { useEffect } from 'react';

import type { Post } from '@/features/posts/post.model';

import { getSearchText } from '../post-search';

const BATCH_SIZE = 100;

/** Normalizes the posts in small batches, so that the first keystroke does not have to. */
export function useSearchWarmup(posts: Post[], isEnabled: boolean): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function normalizeBatch(startIndex: number): void {
      if (isEnabled && startIndex < posts.length) {
        posts.slice(startIndex, startIndex + BATCH_SIZE).forEach(getSearchText);
        timer = setTimeout(() => normalizeBatch(startIndex + BATCH_SIZE));
      }
    }

    normalizeBatch(0);
    return () => clearTimeout(timer);
  }, [isEnabled, posts]);
}
