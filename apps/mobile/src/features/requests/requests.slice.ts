import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface RequestsState {
  activeKeys: string[];
}

const initialState: RequestsState = { activeKeys: [] };

export const requestsSlice = createSlice({
  name: 'requests',
  initialState,
  reducers: {
    requestStarted(state, action: PayloadAction<string>) {
      state.activeKeys.push(action.payload);
    },
    requestEnded(state, action: PayloadAction<string>) {
      state.activeKeys = state.activeKeys.filter((key) => key !== action.payload);
    },
  },
  selectors: { selectIsRequestActive: (state, key: string) => state.activeKeys.includes(key) },
});

export const { requestStarted, requestEnded } = requestsSlice.actions;
export const { selectIsRequestActive } = requestsSlice.selectors;
