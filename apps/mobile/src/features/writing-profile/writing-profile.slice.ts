import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { AUTO_LANGUAGE } from '@/features/post-settings/languages';
import { FIELD_LIMITS } from '@/shared/api/field-limits';

export interface WritingProfileState {
  keywords: string[];
  /** A fixed number of slots; a blank one is unused. */
  samplePosts: string[];
  guidelines: string;
  spokenLanguage: string;
}

const initialState: WritingProfileState = {
  keywords: [],
  samplePosts: Array.from({ length: FIELD_LIMITS.samplePostCount }, () => ''),
  guidelines: '',
  spokenLanguage: AUTO_LANGUAGE,
};

export const writingProfileSlice = createSlice({
  name: 'writingProfile',
  initialState,
  reducers: {
    writingProfileChanged(state, action: PayloadAction<Partial<WritingProfileState>>) {
      Object.assign(state, action.payload);
    },
    samplePostChanged(state, action: PayloadAction<{ index: number; text: string }>) {
      state.samplePosts[action.payload.index] = action.payload.text;
    },
  },
  selectors: { selectWritingProfile: (state) => state },
});

export const { writingProfileChanged, samplePostChanged } = writingProfileSlice.actions;
export const { selectWritingProfile } = writingProfileSlice.selectors;
