import type { AppThunk, AsyncAppThunk } from '@/bootstrap/store.types';
import { createPost } from '@/features/posts/post.model';
import { postAdded, selectPost } from '@/features/posts/posts.slice';
import type { Recording } from '@/features/recording/recording.model';
import {
  recordingKept,
  recordingRemoved,
  selectPendingRecording,
  submissionStarted,
  submissionEnded,
} from '@/features/recording/recording.slice';
import { deleteAudioFile, locateAudioFile } from '@/features/recording/recording.thunks';
import { fetchGeneration, fetchTranscript } from '@/features/requests/api.thunks';
import { cancelRequest, type RequestResult, runRequest } from '@/features/requests/requests.thunks';
import { selectDefaultSettings } from '@/features/settings/preferences.slice';

const REQUEST_KEY = 'pending-recording';

// An idea moves from audio to transcript to post. Each form is deleted only once the next one is
// on disk, and a retry continues from the form that exists.

/** The value is the new post's id, or null for silence or an evicted audio file. */
export function processRecording(): AsyncAppThunk<RequestResult<string | null>> {
  return async (dispatch, getState) => {
    const recording = selectPendingRecording(getState());
    if (!recording) {
      return { status: 'cancelled' };
    }
    const result = await dispatch(
      runRequest(REQUEST_KEY, async (signal) => {
        const transcript = await dispatch(transcribeRecording(recording, signal));
        return transcript === '' ? null : dispatch(generatePost(recording, transcript, signal));
      }),
    );
    if (result.status !== 'cancelled') {
      dispatch(submissionEnded());
    }
    return result;
  };
}

export function cancelProcessing(): AppThunk {
  return (dispatch) => {
    dispatch(cancelRequest(REQUEST_KEY));
    dispatch(submissionEnded());
  };
}

/** Returns an empty string when the recording was removed, as silent or evicted. */
function transcribeRecording(recording: Recording, signal: AbortSignal): AsyncAppThunk<string> {
  return async (dispatch, _getState, { flushStorage }) => {
    if (recording.state === 'transcribed') {
      return recording.transcript;
    }
    dispatch(submissionStarted());
    // The OS can clear the cache directory while the app is suspended.
    if ((await dispatch(locateAudioFile(recording.fileUri))) === null) {
      dispatch(recordingRemoved('evicted'));
      return '';
    }
    const transcript = await dispatch(fetchTranscript(recording.fileUri, signal));
    dispatch(
      transcript === ''
        ? recordingRemoved('silence')
        : recordingKept({ ...recording, state: 'transcribed', transcript }),
    );
    if (await flushStorage()) {
      await dispatch(deleteAudioFile(recording.fileUri));
    }
    return transcript;
  };
}

function generatePost(
  { id, fileUri }: Recording,
  transcript: string,
  signal: AbortSignal,
): AsyncAppThunk<string> {
  return async (dispatch, getState, { flushStorage }) => {
    // The post takes the recording's id, so that a retry cannot create a second post.
    if (!selectPost(getState(), id)) {
      const settings = selectDefaultSettings(getState());
      const generation = await dispatch(fetchGeneration({ transcript, settings }, signal));
      dispatch(postAdded(createPost({ id, transcript, settings }, generation)));
    }
    const isSaved = await flushStorage();
    if (isSaved && selectPendingRecording(getState())?.id === id) {
      dispatch(recordingRemoved());
      await dispatch(deleteAudioFile(fileUri));
    }
    return id;
  };
}
