import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface StorageState {
  hasUnsavedChanges: boolean;
}

const initialState: StorageState = { hasUnsavedChanges: false };

/** Resets every persisted slice. */
export const allDataDeleted = createAction('storage/allDataDeleted');

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    writeFinished(state, action: PayloadAction<{ isSaved: boolean }>) {
      state.hasUnsavedChanges = !action.payload.isSaved;
    },
  },
  selectors: { selectHasUnsavedChanges: (state) => state.hasUnsavedChanges },
});

export const { writeFinished } = storageSlice.actions;
export const { selectHasUnsavedChanges } = storageSlice.selectors;
