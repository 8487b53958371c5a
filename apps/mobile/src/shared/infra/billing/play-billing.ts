import type { Billing, Entitlement, Plan, ProductId, PurchaseResult } from '@/core/ports/billing';
import { STORAGE_KEY_PREFIX } from '@/shared/storage/storage-keys';

import type {
  PlayModule,
  PlayProduct,
  PlayPurchase,
} from '../../../../modules/store-billing/src/play-module';
import {
  isActivePurchase,
  isPendingPurchase,
  isTrialOffer,
  removeTrialOffers,
  selectOffer,
  toActiveEntitlement,
  toInactiveEntitlement,
  toPlans,
} from './play.mapper';
import { STORE_PRODUCT_IDS, toStoreProductId } from './store-products';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
const PACKAGE_NAME = 'app.utterpost';
// A Play purchase does not name its offer, so the token of the one with the trial is stored.
const TRIAL_TOKEN_KEY = `${STORAGE_KEY_PREFIX}trial-purchase-token`;

interface PlayBillingDependencies {
  nativeModule: PlayModule;
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
  openUrl: (url: string) => Promise<unknown>;
}

export function createPlayBilling({
  nativeModule,
  storage,
  openUrl,
}: PlayBillingDependencies): Billing {
  // Google refunds a purchase that stays unacknowledged for three days. The next query retries.
  async function acknowledgePurchases(purchases: PlayPurchase[]): Promise<void> {
    await Promise.allSettled(
      purchases
        .filter((purchase) => purchase.purchaseState === 'purchased' && !purchase.isAcknowledged)
        .map((purchase) => nativeModule.acknowledgePurchase(purchase.purchaseToken)),
    );
  }

  async function syncPurchases(): Promise<PlayPurchase[]> {
    const purchases = await nativeModule.queryPurchases();
    await acknowledgePurchases(purchases);
    return purchases;
  }

  async function queryOfferedProducts(hasActivePlan: boolean): Promise<PlayProduct[]> {
    const products = await nativeModule.queryProducts(STORE_PRODUCT_IDS);
    return hasActivePlan ? products.map(removeTrialOffers) : products;
  }

  async function getPlans(): Promise<Plan[]> {
    const purchases = await nativeModule.queryPurchases();
    return toPlans(await queryOfferedProducts(purchases.some(isActivePurchase)));
  }

  async function getEntitlement(): Promise<Entitlement> {
    const now = new Date();
    const purchases = await syncPurchases();
    const activePurchase = purchases.find(isActivePurchase);
    if (activePurchase) {
      // A storage failure loses the trial label, not the access.
      const trialToken = await storage.getItem(TRIAL_TOKEN_KEY).catch(() => null);
      return toActiveEntitlement(activePurchase, activePurchase.purchaseToken === trialToken, now);
    }
    // Offline, Play's cache can lack a renewal, so a failed product query must reject here.
    const products = await nativeModule.queryProducts(STORE_PRODUCT_IDS);
    return toInactiveEntitlement(purchases, products, now);
  }

  async function openSubscriptionPage(purchase: PlayPurchase | undefined): Promise<void> {
    const query = purchase ? `?sku=${purchase.productId}&package=${PACKAGE_NAME}` : '';
    await openUrl(SUBSCRIPTIONS_URL + query);
  }

  async function confirmOwnedPlan(): Promise<PurchaseResult> {
    const entitlement = await getEntitlement();
    return entitlement.active ? { status: 'success', entitlement } : { status: 'failed' };
  }

  async function completePurchase(
    purchase: PlayPurchase,
    startedWithTrial: boolean,
  ): Promise<PurchaseResult> {
    if (startedWithTrial) {
      await storage.setItem(TRIAL_TOKEN_KEY, purchase.purchaseToken).catch(() => undefined);
    }
    if (!isActivePurchase(purchase)) {
      return { status: isPendingPurchase(purchase) ? 'pending' : 'failed' };
    }
    await acknowledgePurchases([purchase]);
    return {
      status: 'success',
      entitlement: toActiveEntitlement(purchase, startedWithTrial, new Date()),
    };
  }

  async function runPurchaseFlow(
    productId: ProductId,
    replacedPurchase: PlayPurchase | null,
  ): Promise<PurchaseResult> {
    const offer = selectOffer(await queryOfferedProducts(replacedPurchase !== null), productId);
    const { status, purchases } = await nativeModule.launchPurchaseFlow({
      productId: toStoreProductId(productId),
      offerToken: offer.offerToken,
      replacedPurchase,
    });
    const [purchase] = purchases;
    switch (status) {
      case 'ok':
        return purchase ? completePurchase(purchase, isTrialOffer(offer)) : confirmOwnedPlan();
      case 'alreadyOwned':
        return confirmOwnedPlan();
      case 'userCancelled':
        return { status: 'cancelled' };
      case 'error':
        return { status: 'failed' };
    }
  }

  // Play bills separate products in parallel, so every existing purchase is accounted for first.
  async function purchasePlan(productId: ProductId): Promise<PurchaseResult> {
    const purchases = await syncPurchases();
    const suspendedPurchase = purchases.find((purchase) => purchase.isSuspended);
    if (suspendedPurchase) {
      await openSubscriptionPage(suspendedPurchase);
      return { status: 'cancelled' };
    }
    if (purchases.some(isPendingPurchase)) {
      return { status: 'pending' };
    }
    const activePurchase = purchases.find(isActivePurchase) ?? null;
    if (activePurchase?.productId === toStoreProductId(productId)) {
      return confirmOwnedPlan();
    }
    return runPurchaseFlow(productId, activePurchase);
  }

  return {
    getPlans,
    getEntitlement,
    purchase: (productId) => purchasePlan(productId).catch(() => ({ status: 'failed' })),
    restore: getEntitlement,
    openManage: async () => {
      const purchases = await nativeModule.queryPurchases();
      await openSubscriptionPage(purchases.find((purchase) => !isPendingPurchase(purchase)));
    },
    addChangeListener: (listener) => {
      const subscription = nativeModule.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
