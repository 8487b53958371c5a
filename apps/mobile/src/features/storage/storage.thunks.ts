import type { AsyncAppThunk } from '@/bootstrap/store.types';
import { cancelAllRequests } from '@/features/requests/requests.thunks';
import { refreshEntitlement } from '@/features/subscription/subscription.thunks';
import { removeKeysByPrefix, STORAGE_KEY_PREFIX } from '@/shared/storage/storage-keys';

import { allDataDeleted } from './storage.slice';

export function saveChanges(): AsyncAppThunk<boolean> {
  return (_dispatch, _getState, { flushStorage }) => flushStorage();
}

export function deleteAllData(): AsyncAppThunk {
  return async (dispatch, _getState, { audioFileStore, flushStorage, storage }) => {
    dispatch(cancelAllRequests());
    dispatch(allDataDeleted());
    // Flushing first keeps a scheduled write from recreating a removed row.
    await flushStorage();
    await Promise.all([
      removeKeysByPrefix(storage, STORAGE_KEY_PREFIX),
      audioFileStore.clearCacheDirectory(),
    ]);
    void dispatch(refreshEntitlement());
  };
}
