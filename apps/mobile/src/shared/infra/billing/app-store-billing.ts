import type { Billing, Entitlement, Plan, ProductId, PurchaseResult } from '@/core/ports/billing';

import type { AppStoreModule } from '../../../../modules/store-billing/src/app-store-module';
import {
  findNewestTransaction,
  isExpired,
  isRevoked,
  toActiveEntitlement,
  toInactiveEntitlement,
  toPlans,
} from './app-store.mapper';
import { STORE_PRODUCT_IDS, toStoreProductId } from './store-products';

export function createAppStoreBilling(nativeModule: AppStoreModule): Billing {
  async function getPlans(): Promise<Plan[]> {
    const [products, transactions] = await Promise.all([
      nativeModule.getProducts(STORE_PRODUCT_IDS),
      nativeModule.getLatestTransactions(STORE_PRODUCT_IDS),
    ]);
    return toPlans(products, transactions, new Date());
  }

  async function getEntitlement(): Promise<Entitlement> {
    const now = new Date();
    const entitlements = await nativeModule.getCurrentEntitlements();
    const activeTransaction = findNewestTransaction(
      entitlements.filter((transaction) => !isRevoked(transaction)),
    );
    if (activeTransaction) {
      return toActiveEntitlement(activeTransaction, now);
    }

    const transactions = await nativeModule.getLatestTransactions(STORE_PRODUCT_IDS);
    // Offline, StoreKit's cache can lack a renewal, so a failed product query must reject here.
    const plans = toPlans(await nativeModule.getProducts(STORE_PRODUCT_IDS), transactions, now);
    const trialEligible = plans.some((plan) => plan.trialEligible);
    return toInactiveEntitlement(findNewestTransaction(transactions), trialEligible, now);
  }

  async function purchasePlan(productId: ProductId): Promise<PurchaseResult> {
    const result = await nativeModule.purchase(toStoreProductId(productId));
    const now = new Date();
    switch (result.status) {
      case 'verified':
        // StoreKit can answer with an old unfinished transaction instead of starting a purchase.
        return isExpired(result.transaction, now)
          ? { status: 'failed' }
          : { status: 'success', entitlement: toActiveEntitlement(result.transaction, now) };
      case 'pending':
        return { status: 'pending' };
      case 'userCancelled':
        return { status: 'cancelled' };
      case 'unverified':
      case 'unknown':
        return { status: 'failed' };
    }
  }

  return {
    getPlans,
    getEntitlement,
    purchase: (productId) => purchasePlan(productId).catch(() => ({ status: 'failed' })),
    restore: async () => {
      await nativeModule.sync();
      return getEntitlement();
    },
    openManage: () => nativeModule.showManageSubscriptions(),
    addChangeListener: (listener) => {
      const subscription = nativeModule.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
