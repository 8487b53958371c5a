import { nanoid } from '@reduxjs/toolkit';

import type { AsyncAppThunk } from '@/bootstrap/store.types';
import { selectPost } from '@/features/posts/posts.slice';
import type { CapturedAudio } from '@/shared/infra/audio/capture';

import { createWaveform } from './recording.model';
import {
  recordingKept,
  recordingRemoved,
  selectPendingRecording,
  submissionEnded,
} from './recording.slice';

export function locateAudioFile(fileUri: string): AsyncAppThunk<string | null> {
  return (_dispatch, _getState, { audioFileStore }) => audioFileStore.locateFile(fileUri);
}

export function deleteAudioFile(fileUri: string): AsyncAppThunk {
  return async (_dispatch, _getState, { audioFileStore }) => {
    try {
      await audioFileStore.deleteFile(fileUri);
    } catch {
      // The next launch deletes every audio file that no recording refers to.
    }
  };
}

export function keepRecording({ fileUri, durationMs, levels }: CapturedAudio): AsyncAppThunk {
  return async (dispatch, _getState, { flushStorage }) => {
    dispatch(
      recordingKept({
        id: nanoid(),
        fileUri,
        durationMs,
        createdAt: new Date().toISOString(),
        waveform: createWaveform(levels),
        state: 'recorded',
      }),
    );
    // The capture may have ended because the app entered the background.
    await flushStorage();
  };
}

export function discardRecording(): AsyncAppThunk {
  return async (dispatch, getState) => {
    const recording = selectPendingRecording(getState());
    if (recording) {
      dispatch(recordingRemoved());
      await dispatch(deleteAudioFile(recording.fileUri));
    }
  };
}

/** Reconciles the stored recording with the audio files. Storage must have been read first. */
export function restorePendingRecording(): AsyncAppThunk {
  return async (dispatch, getState, { audioFileStore }) => {
    dispatch(submissionEnded());
    const storedRecording = selectPendingRecording(getState());
    if (storedRecording && selectPost(getState(), storedRecording.id)) {
      // The process ended after the post was stored, but before the recording was removed.
      dispatch(recordingRemoved());
    }
    const recording = selectPendingRecording(getState());
    if (recording?.state !== 'recorded') {
      await audioFileStore.deleteFilesExcept(null);
      return;
    }
    const fileUri = await audioFileStore.locateFile(recording.fileUri);
    dispatch(
      fileUri === null ? recordingRemoved('evicted') : recordingKept({ ...recording, fileUri }),
    );
    await audioFileStore.deleteFilesExcept(fileUri);
  };
}
