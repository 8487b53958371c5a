import type { AsyncAppThunk } from '@/bootstrap/store.types';
import type { PostPlatform } from '@/features/post-settings/post-settings.model';
import { markShared, type Post } from '@/features/posts/post.model';
import { updatePost } from '@/features/posts/posts.thunks';
import { copyToClipboard } from '@/shared/infra/clipboard';

import { createShareLink } from './share-link';

/** Rejects, leaving the status as it is, when nothing can open the link. */
export function sharePost({ id, text }: Post, destination: PostPlatform): AsyncAppThunk {
  return async (dispatch, _getState, { flushStorage, linkOpener }) => {
    // LinkedIn's apps are reported to ignore the text in the link.
    await copyToClipboard(text);
    await flushStorage();
    await linkOpener.openLink(createShareLink(destination, text));
    dispatch(updatePost(id, (post) => markShared(post, destination)));
  };
}
