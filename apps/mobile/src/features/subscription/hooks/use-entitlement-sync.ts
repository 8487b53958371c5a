import { useEffect } from 'react';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import { useAppStateChange } from '@/shared/hooks/use-app-state-change';

import { refreshEntitlement, watchEntitlement } from '../subscription.thunks';

/** Refreshes the entitlement at launch, in the foreground and when the store reports a change. */
export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();

  useEffect(() => dispatch(watchEntitlement()), [dispatch]);
  useAppStateChange((state) => {
    if (state === 'active') {
      void dispatch(refreshEntitlement());
    }
  });
}
