import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { AppDependencies } from '@/core/app-dependencies';
import type { ApiClient } from '@/shared/api/api-client';

import type { RootState } from './root-reducer';

/** The extra argument of every thunk. */
export interface AppServices extends AppDependencies {
  apiClient: ApiClient;
  /** The requests in flight, by request key. */
  abortControllers: Map<string, AbortController>;
  /** Writes every change now. Returns whether the whole state is on disk. */
  flushStorage: () => Promise<boolean>;
}

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type AsyncAppThunk<Result = void> = AppThunk<Promise<Result>>;
