import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '@/core/ports/billing';

export interface SubscriptionState {
  entitlement: Entitlement | null;
  /** Orders the store's answers, which can arrive out of order. */
  sequenceNumber: number;
}

const initialState: SubscriptionState = { entitlement: null, sequenceNumber: 0 };

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    entitlementReceived(
      state,
      action: PayloadAction<{ entitlement: Entitlement; sequenceNumber: number }>,
    ) {
      const { entitlement, sequenceNumber } = action.payload;
      if (sequenceNumber < state.sequenceNumber) {
        return;
      }
      // Google Play stops listing an expired plan, so only the cache knows that there was one.
      const productId = entitlement.productId ?? state.entitlement?.productId ?? null;
      state.entitlement = { ...entitlement, productId };
      state.sequenceNumber = sequenceNumber;
    },
  },
  selectors: {
    selectEntitlement: (state) => state.entitlement,
    selectActiveProductId: ({ entitlement }) =>
      entitlement?.active ? entitlement.productId : null,
  },
});

export const { entitlementReceived } = subscriptionSlice.actions;
export const { selectEntitlement, selectActiveProductId } = subscriptionSlice.selectors;
