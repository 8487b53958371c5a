import type { AppThunk, AsyncAppThunk } from '@/bootstrap/store.types';
import type { Plan, ProductId, PurchaseResult } from '@/core/ports/billing';

import { isCacheTrusted } from './entitlement.model';
import { entitlementReceived, selectEntitlement } from './subscription.slice';

let lastSequenceNumber = 0;

function takeSequenceNumber(): number {
  lastSequenceNumber += 1;
  return lastSequenceNumber;
}

/** Returns whether the store answered. When it did not, the cache stays as it is. */
export function refreshEntitlement(): AsyncAppThunk<boolean> {
  return async (dispatch, _getState, { billing }) => {
    // Numbered at its start, so that a purchase that finishes meanwhile counts as newer.
    const sequenceNumber = takeSequenceNumber();
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (entitlement) {
      dispatch(entitlementReceived({ entitlement, sequenceNumber }));
    }
    return entitlement !== null;
  };
}

/** Grants access from the cache at once, but refuses it only after asking the store. */
export function checkAccess(): AsyncAppThunk<boolean> {
  return async (dispatch, getState) => {
    if (isCacheTrusted(selectEntitlement(getState()), Date.now())) {
      return true;
    }
    const isRefreshed = await dispatch(refreshEntitlement());
    return isRefreshed && selectEntitlement(getState())?.active === true;
  };
}

/** Returns the function that stops watching. */
export function watchEntitlement(): AppThunk<() => void> {
  return (dispatch, _getState, { billing }) => {
    void dispatch(refreshEntitlement());
    return billing.addChangeListener(() => void dispatch(refreshEntitlement()));
  };
}

export function loadPlans(): AsyncAppThunk<Plan[]> {
  return (dispatch, _getState, { billing }) => {
    // A stale cache would mark a lapsed plan as the current one, which cannot be bought.
    void dispatch(refreshEntitlement());
    return billing.getPlans();
  };
}

export function purchasePlan(productId: ProductId): AsyncAppThunk<PurchaseResult['status']> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing.purchase(productId);
    if (result.status === 'success') {
      const { entitlement } = result;
      dispatch(entitlementReceived({ entitlement, sequenceNumber: takeSequenceNumber() }));
    }
    return result.status;
  };
}

/** Returns whether the store account has an active plan. */
export function restorePlan(): AsyncAppThunk<boolean> {
  return async (dispatch, _getState, { billing }) => {
    const entitlement = await billing.restore();
    dispatch(entitlementReceived({ entitlement, sequenceNumber: takeSequenceNumber() }));
    return entitlement.active;
  };
}

export function openSubscriptionPage(): AsyncAppThunk {
  return async (dispatch, _getState, { billing }) => {
    await billing.openManage();
    await dispatch(refreshEntitlement());
  };
}
