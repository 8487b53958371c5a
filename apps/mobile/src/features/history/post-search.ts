import type { Post } from '@/features/posts/post.model';
import { normalizeForSearch } from '@/shared/text/normalize-for-search';

// Posts are immutable, so an edited post gets a new entry and a deleted one loses its entry.
const searchTexts = new WeakMap<Post, string>();

export function getSearchText(post: Post): string {
  let searchText = searchTexts.get(post);
  if (searchText === undefined) {
    searchText = normalizeForSearch(`${post.text}\n${post.transcript}`);
    searchTexts.set(post, searchText);
  }
  return searchText;
}

/** Returns the posts whose text or transcript has every word of `query`. */
export function searchPosts(posts: Post[], query: string): Post[] {
  const words = normalizeForSearch(query).match(/\S+/g);
  if (words === null) {
    return posts;
  }
  return posts.filter((post) => words.every((word) => getSearchText(post).includes(word)));
}
