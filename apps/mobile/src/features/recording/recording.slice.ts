import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Recording } from './recording.model';

/** Why the last recording is gone without a post. */
type RecordingNotice = 'silence' | 'evicted';

export interface RecordingSliceState {
  pending: Recording | null;
  /** Whether the user has just asked to send the pending recording. Never persisted. */
  isSubmitted: boolean;
  notice: RecordingNotice | null;
}

const initialState: RecordingSliceState = { pending: null, isSubmitted: false, notice: null };

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingKept: (_state, action: PayloadAction<Recording>) => ({
      ...initialState,
      pending: action.payload,
    }),
    submissionStarted(state) {
      state.isSubmitted = state.pending !== null;
      if (state.pending?.state === 'recorded') {
        state.pending.state = 'uploading';
      }
    },
    submissionEnded(state) {
      state.isSubmitted = false;
      if (state.pending?.state === 'uploading') {
        state.pending.state = 'recorded';
      }
    },
    recordingRemoved: (_state, action: PayloadAction<RecordingNotice | undefined>) => ({
      ...initialState,
      notice: action.payload ?? null,
    }),
    noticeDismissed(state) {
      state.notice = null;
    },
  },
  selectors: {
    selectIsSubmitted: (state) => state.isSubmitted,
    selectPendingRecording: (state) => state.pending,
    selectPendingTranscript: ({ pending }) =>
      pending?.state === 'transcribed' ? pending.transcript : null,
    selectRecordingNotice: (state) => state.notice,
  },
});

export const {
  recordingKept,
  submissionStarted,
  submissionEnded,
  recordingRemoved,
  noticeDismissed,
} = recordingSlice.actions;
export const {
  selectIsSubmitted,
  selectPendingRecording,
  selectPendingTranscript,
  selectRecordingNotice,
} = recordingSlice.selectors;
