import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Recording } from './recording.model';

/** Why the last recording is gone without a post. */
type RecordingNotice = 'silence' | 'evicted';

export interface RecordingSliceState {
  pending: Recording | null;
  notice: RecordingNotice | null;
}

const initialState: RecordingSliceState = { pending: null, notice: null };

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingKept: (_state, action: PayloadAction<Recording>) => ({
      pending: action.payload,
      notice: null,
    }),
    uploadStarted({ pending }) {
      if (pending?.state === 'recorded') {
        pending.state = 'uploading';
      }
    },
    uploadStopped({ pending }) {
      if (pending?.state === 'uploading') {
        pending.state = 'recorded';
      }
    },
    recordingRemoved: (_state, action: PayloadAction<RecordingNotice | undefined>) => ({
      pending: null,
      notice: action.payload ?? null,
    }),
    noticeDismissed(state) {
      state.notice = null;
    },
  },
  selectors: {
    selectPendingRecording: (state) => state.pending,
    selectPendingTranscript: ({ pending }) =>
      pending?.state === 'transcribed' ? pending.transcript : null,
    selectRecordingNotice: (state) => state.notice,
  },
});

export const { recordingKept, uploadStarted, uploadStopped, recordingRemoved, noticeDismissed } =
  recordingSlice.actions;
export const { selectPendingRecording, selectPendingTranscript, selectRecordingNotice } =
  recordingSlice.selectors;
