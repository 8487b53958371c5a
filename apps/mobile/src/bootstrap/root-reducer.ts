import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistConfig,
  persistReducer,
} from 'redux-persist';

import type { KeyValueStorage } from '@/core/ports/key-value-storage';
import { createPostStorage } from '@/features/posts/post-storage';
import { postsSlice, type PostsState } from '@/features/posts/posts.slice';
import { recordingSlice, type RecordingSliceState } from '@/features/recording/recording.slice';
import { requestsSlice, type RequestsState } from '@/features/requests/requests.slice';
import { type AppPrefs, preferencesSlice } from '@/features/settings/preferences.slice';
import { allDataDeleted, storageSlice, type StorageState } from '@/features/storage/storage.slice';
import {
  subscriptionSlice,
  type SubscriptionState,
} from '@/features/subscription/subscription.slice';
import {
  writingProfileSlice,
  type WritingProfileState,
} from '@/features/writing-profile/writing-profile.slice';
import { STORAGE_KEY_PREFIX } from '@/shared/storage/storage-keys';
import type { WriteQueue } from '@/shared/storage/write-queue';

const STORAGE_VERSION = 1;
/** Migrations by slice name, then by the version that each one produces. */
const MIGRATIONS: Record<string, MigrationManifest> = {};

export interface RootState {
  posts: PostsState;
  preferences: AppPrefs;
  recording: RecordingSliceState;
  requests: RequestsState;
  storage: StorageState;
  subscription: SubscriptionState;
  writingProfile: WritingProfileState;
}

export function createRootReducer(
  storage: KeyValueStorage,
  writeQueue: WriteQueue,
): Reducer<RootState> {
  function persistSlice<State>(
    slice: { name: string; reducer: Reducer<State> },
    overrides: Partial<PersistConfig<State>> = {},
  ): Reducer<State> {
    const config: PersistConfig<State> = {
      key: slice.name,
      keyPrefix: STORAGE_KEY_PREFIX,
      version: STORAGE_VERSION,
      migrate: createMigrate(MIGRATIONS[slice.name] ?? {}),
      // After its default timeout of 5 s, redux-persist overwrites the row with the initial state.
      timeout: 0,
      storage: {
        getItem: (key: string) => storage.getItem(key),
        setItem: (key: string, value: string) =>
          writeQueue.enqueueWrite(key, () => storage.multiSet([[key, value]])),
        removeItem: (key: string) => storage.multiRemove([key]),
      },
      ...overrides,
    };
    return persistReducer(config, (state, action) =>
      slice.reducer(allDataDeleted.match(action) ? undefined : state, action),
    );
  }

  return combineReducers({
    posts: persistSlice(postsSlice, {
      storage: createPostStorage(storage, writeQueue),
      serialize: false,
      deserialize: false,
    }),
    preferences: persistSlice(preferencesSlice),
    recording: persistSlice(recordingSlice, { whitelist: ['pending'] }),
    requests: requestsSlice.reducer,
    storage: storageSlice.reducer,
    subscription: persistSlice(subscriptionSlice, { whitelist: ['entitlement'] }),
    writingProfile: persistSlice(writingProfileSlice),
  });
}
