import { configureStore, isAction, type Middleware } from '@reduxjs/toolkit';
import { type Persistor, persistStore, REHYDRATE } from 'redux-persist';

import type { AppDependencies } from '@/core/app-dependencies';
import { writeFinished } from '@/features/storage/storage.slice';
import { createApiClient } from '@/shared/api/api-client';
import { STORAGE_KEY_PREFIX } from '@/shared/storage/storage-keys';
import { createWriteQueue } from '@/shared/storage/write-queue';

import { createRootReducer } from './root-reducer';
import type { AppServices, AppStore } from './store.types';

export type OpenStoreResult =
  | { status: 'open'; store: AppStore }
  /** `corruptKeys` hold invalid JSON, so reading them again cannot succeed. */
  | { status: 'failed'; corruptKeys: string[] };

interface FailedRead {
  key: string;
  err: unknown;
}

function isFailedRead(action: unknown): action is FailedRead {
  return isAction(action) && action.type === REHYDRATE && 'err' in action && Boolean(action.err);
}

/** Creates the store and loads every persisted slice into it. */
export async function openStore(dependencies: AppDependencies): Promise<OpenStoreResult> {
  const failedReads: FailedRead[] = [];

  // redux-persist writes a slice only after its REHYDRATE action. Dropping that action after a
  // failed read keeps the initial state from overwriting the stored value.
  const dropFailedReads: Middleware = () => (next) => (action) => {
    if (isFailedRead(action)) {
      failedReads.push(action);
      return action;
    }
    return next(action);
  };

  const writeQueue = createWriteQueue((isSaved) => store.dispatch(writeFinished({ isSaved })));
  const services: AppServices = {
    ...dependencies,
    apiClient: createApiClient(dependencies.apiUrl),
    abortControllers: new Map(),
    flushStorage: async () => {
      await persistor.flush();
      return writeQueue.flushWrites();
    },
  };
  const store: AppStore = configureStore({
    reducer: createRootReducer(dependencies.storage, writeQueue),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse every post on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(dropFailedReads),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const loadingPersistor = persistStore(store, null, () => resolve(loadingPersistor));
  });

  if (failedReads.length === 0) {
    return { status: 'open', store };
  }
  // Leaves no scheduled write that could race with the store that a retry opens.
  await services.flushStorage();
  const corruptKeys = failedReads
    .filter(({ err }) => err instanceof SyntaxError)
    .map(({ key }) => STORAGE_KEY_PREFIX + key);
  return { status: 'failed', corruptKeys };
}
