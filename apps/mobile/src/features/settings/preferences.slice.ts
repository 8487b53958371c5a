import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_POST_SETTINGS } from '@/features/post-settings/post-settings.model';
import type { PostSettings } from '@/shared/api/schema.generated';

export interface AppPrefs {
  onboardingDone: boolean;
  defaultSettings: PostSettings;
}

const initialState: AppPrefs = { onboardingDone: false, defaultSettings: DEFAULT_POST_SETTINGS };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    onboardingFinished(state) {
      state.onboardingDone = true;
    },
    defaultSettingsChanged(state, action: PayloadAction<Partial<PostSettings>>) {
      Object.assign(state.defaultSettings, action.payload);
    },
  },
  selectors: {
    selectIsOnboardingDone: (state) => state.onboardingDone,
    selectDefaultSettings: (state) => state.defaultSettings,
  },
});

export const { onboardingFinished, defaultSettingsChanged } = preferencesSlice.actions;
export const { selectIsOnboardingDone, selectDefaultSettings } = preferencesSlice.selectors;
