import type { KeyValueStorage } from '@/core/ports/key-value-storage';
import {
  getKeysByPrefix,
  removeKeysByPrefix,
  STORAGE_KEY_PREFIX,
} from '@/shared/storage/storage-keys';
import type { WriteQueue } from '@/shared/storage/write-queue';

import { parsePostRow, serializePostRow } from './post-row';
import type { Post } from './post.model';
import type { PostsState } from './posts.slice';

const POST_KEY_PREFIX = `${STORAGE_KEY_PREFIX}post:`;

/** A redux-persist storage engine that receives the slice's state unserialized. */
interface PostStorage {
  getItem(): Promise<PostsState>;
  setItem(key: string, state: PostsState): Promise<boolean>;
  removeItem(): Promise<void>;
}

function getPostKey(postId: string): string {
  return POST_KEY_PREFIX + postId;
}

/** Removes unreadable rows too. */
export function removeAllPostRows(storage: KeyValueStorage): Promise<void> {
  return removeKeysByPrefix(storage, POST_KEY_PREFIX);
}

/**
 * Stores one row per post. With one row for the slice, every autosave would rewrite the whole
 * history, and Android could not read the row once it passed 2 MB.
 */
export function createPostStorage(storage: KeyValueStorage, writeQueue: WriteQueue): PostStorage {
  /**
   * The posts that were read or written, compared by reference. No other row is ever removed. A
   * batch that fails may have changed some of its rows, so those stay `unknown`.
   */
  const storedPosts = new Map<string, Post | 'unknown'>();

  async function readPosts(): Promise<PostsState> {
    const keys = await getKeysByPrefix(storage, POST_KEY_PREFIX);
    const items: Post[] = [];
    for (const [, json] of keys.length > 0 ? await storage.multiGet(keys) : []) {
      const post = json === null ? null : parsePostRow(json);
      if (post) {
        storedPosts.set(post.id, post);
        items.push(post);
      }
    }
    items.sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
    return { items, unreadableCount: keys.length - items.length };
  }

  async function removeDeletedPosts(posts: Post[]): Promise<void> {
    const ids = new Set(posts.map((post) => post.id));
    const deletedIds = [...storedPosts.keys()].filter((id) => !ids.has(id));
    if (deletedIds.length > 0) {
      deletedIds.forEach((id) => storedPosts.set(id, 'unknown'));
      await storage.multiRemove(deletedIds.map(getPostKey));
      deletedIds.forEach((id) => storedPosts.delete(id));
    }
  }

  async function writeChangedPosts(posts: Post[]): Promise<void> {
    const changedPosts = posts.filter((post) => storedPosts.get(post.id) !== post);
    if (changedPosts.length > 0) {
      changedPosts.forEach((post) => storedPosts.set(post.id, 'unknown'));
      await storage.multiSet(
        changedPosts.map((post) => [getPostKey(post.id), serializePostRow(post)]),
      );
      changedPosts.forEach((post) => storedPosts.set(post.id, post));
    }
  }

  return {
    getItem: readPosts,
    setItem: (key, { items }) =>
      writeQueue.enqueueWrite(key, async () => {
        // Removing first lets a deletion free space on a full disk.
        await removeDeletedPosts(items);
        await writeChangedPosts(items);
      }),
    removeItem: () => removeAllPostRows(storage),
  };
}
