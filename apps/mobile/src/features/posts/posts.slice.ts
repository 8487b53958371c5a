import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Post } from './post.model';

export interface PostsState {
  /** Newest first. */
  items: Post[];
  /** The number of stored rows that could not be parsed. They stay in storage untouched. */
  unreadableCount: number;
}

const initialState: PostsState = { items: [], unreadableCount: 0 };

// Iterating the draft would make Immer create a proxy for every post.
function getPlainItems(state: PostsState): Post[] {
  return original(state.items) ?? state.items;
}

export const postsSlice = createSlice({
  name: 'posts',
  initialState,
  reducers: {
    postAdded(state, { payload: post }: PayloadAction<Post>) {
      const items = getPlainItems(state).filter(({ id }) => id !== post.id);
      const index = items.findLastIndex(({ createdAt }) => createdAt > post.createdAt) + 1;
      state.items = items.toSpliced(index, 0, post);
    },
    postReplaced(state, { payload: post }: PayloadAction<Post>) {
      const index = getPlainItems(state).findIndex(({ id }) => id === post.id);
      if (index !== -1) {
        state.items[index] = post;
      }
    },
    postDeleted(state, { payload: postId }: PayloadAction<string>) {
      state.items = getPlainItems(state).filter(({ id }) => id !== postId);
    },
    allPostsDeleted: () => initialState,
  },
  selectors: {
    selectPosts: (state) => state.items,
    selectPost: (state, postId: string) => state.items.find(({ id }) => id === postId),
    selectUnreadableCount: (state) => state.unreadableCount,
  },
});

export const { postAdded, postReplaced, postDeleted, allPostsDeleted } = postsSlice.actions;
export const { selectPosts, selectPost, selectUnreadableCount } = postsSlice.selectors;
