import { nanoid } from '@reduxjs/toolkit';

import type { AsyncAppThunk } from '@/bootstrap/store.types';
import { getOtherPlatform } from '@/features/post-settings/post-settings.model';
import { addVersion, createPost, type Post } from '@/features/posts/post.model';
import { postAdded, selectPost } from '@/features/posts/posts.slice';
import { updatePost } from '@/features/posts/posts.thunks';
import { findRemainingValues } from '@/features/posts/unverified-values';
import { fetchGeneration } from '@/features/requests/api.thunks';
import { type RequestResult, runRequest } from '@/features/requests/requests.thunks';
import type { PostSettings } from '@/shared/api/schema.generated';
import { isBlank } from '@/shared/text/lines';

interface RewriteOptions {
  instruction?: string;
  settings?: PostSettings;
}

export type Revision =
  /** A new version based on the current text, so that the user's edits survive. */
  | ({ type: 'rewrite' } & RewriteOptions)
  /** A new version based on the transcript alone. */
  | { type: 'from-transcript' }
  /** A second post for the other platform. */
  | { type: 'other-platform' };

/** The post's id is the request key. The value is the id of the post that has the new text. */
export function revisePost(
  postId: string,
  revision: Revision,
): AsyncAppThunk<RequestResult<string>> {
  return async (dispatch, getState) => {
    const post = selectPost(getState(), postId);
    if (!post) {
      return { status: 'cancelled' };
    }
    return dispatch(
      runRequest(postId, (signal) => {
        if (revision.type === 'other-platform') {
          return dispatch(generateForOtherPlatform(post, signal));
        }
        const options = revision.type === 'rewrite' ? { ...revision, currentText: post.text } : {};
        return dispatch(generateVersion(post, options, signal));
      }),
    );
  };
}

function omitBlank(text: string | undefined): string | undefined {
  return text === undefined || isBlank(text) ? undefined : text;
}

function generateVersion(
  post: Post,
  options: RewriteOptions & { currentText?: string },
  signal: AbortSignal,
): AsyncAppThunk<string> {
  return async (dispatch) => {
    const settings = options.settings ?? post.settings;
    const currentText = omitBlank(options.currentText);
    const instruction = omitBlank(options.instruction);
    const { text, unverifiedValues = [] } = await dispatch(
      fetchGeneration({ transcript: post.transcript, settings, instruction, currentText }, signal),
    );

    // The server accepts any value in currentText, including one that it flagged earlier.
    const sentValues = findRemainingValues(post.unverifiedValues, currentText ?? '');
    const flaggedValues = new Set([...findRemainingValues(sentValues, text), ...unverifiedValues]);
    const generation = { text, unverifiedValues: [...flaggedValues] };
    dispatch(updatePost(post.id, (latest) => addVersion(latest, settings, generation)));
    return post.id;
  };
}

function generateForOtherPlatform(post: Post, signal: AbortSignal): AsyncAppThunk<string> {
  return async (dispatch, _getState, { flushStorage }) => {
    const { transcript } = post;
    const settings = { ...post.settings, platform: getOtherPlatform(post.platform) };
    const generation = await dispatch(fetchGeneration({ transcript, settings }, signal));
    const id = nanoid();
    dispatch(postAdded(createPost({ id, transcript, settings }, generation)));
    void flushStorage();
    return id;
  };
}
