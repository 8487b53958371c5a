import type { AppThunk, AsyncAppThunk } from '@/bootstrap/store.types';
import { cancelAllRequests, cancelRequest } from '@/features/requests/requests.thunks';

import { removeAllPostRows } from './post-storage';
import type { Post } from './post.model';
import { allPostsDeleted, postDeleted, postReplaced, selectPost } from './posts.slice';

/** Applies `update` to the post as it is now, and saves it. Does nothing for a deleted post. */
export function updatePost(postId: string, update: (post: Post) => Post): AppThunk {
  return (dispatch, getState, { flushStorage }) => {
    const post = selectPost(getState(), postId);
    if (post) {
      dispatch(postReplaced({ ...update(post), updatedAt: new Date().toISOString() }));
      void flushStorage();
    }
  };
}

export function deletePost(postId: string): AppThunk {
  return (dispatch) => {
    dispatch(cancelRequest(postId));
    dispatch(postDeleted(postId));
  };
}

export function deleteAllPosts(): AsyncAppThunk {
  return async (dispatch, _getState, { flushStorage, storage }) => {
    dispatch(cancelAllRequests());
    dispatch(allPostsDeleted());
    await flushStorage();
    await removeAllPostRows(storage);
  };
}
