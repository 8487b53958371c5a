import { type Billing, type Entitlement, PRODUCT_IDS, type ProductId } from '@/core/ports/billing';

export const BILLING_SCENARIOS = [
  'new',
  'subscribed',
  'trial-used',
  'expired',
  'refused',
  'pending',
  'unreachable',
] as const;
export type BillingScenario = (typeof BILLING_SCENARIOS)[number];

export interface FakeBilling extends Billing {
  /** Ends the active plan now and notifies the listeners. */
  expirePlan(): void;
  /** Completes the purchase made in the `pending` scenario and notifies the listeners. */
  approvePendingPurchase(): void;
  setReachable(reachable: boolean): void;
}

interface Subscription extends Omit<Entitlement, 'lastCheckedAt' | 'trialEligible'> {
  hasBoughtWeekly: boolean;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAYS = 3;
const PRODUCTS: Record<ProductId, { localizedPrice: string; periodDays: number }> = {
  weekly: { localizedPrice: '$4.99', periodDays: 7 },
  monthly: { localizedPrice: '$12.99', periodDays: 30 },
  yearly: { localizedPrice: '$79.99', periodDays: 365 },
};
const NO_SUBSCRIPTION: Subscription = {
  active: false,
  productId: null,
  inTrial: false,
  expiresAt: null,
  hasBoughtWeekly: false,
};

function getTimestampInDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

function createInitialSubscription(scenario: BillingScenario): Subscription {
  const overrides: Partial<Record<BillingScenario, Partial<Subscription>>> = {
    subscribed: { active: true, productId: 'monthly', expiresAt: getTimestampInDays(30) },
    'trial-used': { hasBoughtWeekly: true },
    expired: { productId: 'weekly', expiresAt: getTimestampInDays(-2), hasBoughtWeekly: true },
  };
  return { ...NO_SUBSCRIPTION, ...overrides[scenario] };
}

export function createFakeBilling(scenario: BillingScenario = 'new'): FakeBilling {
  const listeners = new Set<() => void>();
  let subscription = createInitialSubscription(scenario);
  let pendingProductId: ProductId | null = null;
  let isReachable = scenario !== 'unreachable';

  function respondWith<Value>(value: Value): Promise<Value> {
    return isReachable ? Promise.resolve(value) : Promise.reject(new Error('store is unreachable'));
  }

  function isTrialEligible(): boolean {
    return !subscription.active && !subscription.hasBoughtWeekly;
  }

  function readEntitlement(): Entitlement {
    const { active, productId, inTrial, expiresAt } = subscription;
    return {
      active,
      productId,
      inTrial,
      expiresAt,
      trialEligible: isTrialEligible(),
      lastCheckedAt: new Date().toISOString(),
    };
  }

  function activatePlan(productId: ProductId): void {
    const inTrial = productId === 'weekly' && isTrialEligible();
    subscription = {
      active: true,
      productId,
      inTrial,
      expiresAt: getTimestampInDays(inTrial ? TRIAL_DAYS : PRODUCTS[productId].periodDays),
      hasBoughtWeekly: subscription.hasBoughtWeekly || productId === 'weekly',
    };
  }

  function notifyListeners(): void {
    for (const listener of listeners) {
      listener();
    }
  }

  return {
    getPlans: () =>
      respondWith(
        PRODUCT_IDS.map((id) => ({
          id,
          localizedPrice: PRODUCTS[id].localizedPrice,
          trialEligible: id === 'weekly' && isTrialEligible(),
        })),
      ),
    purchase: (productId) => {
      if (!isReachable || scenario === 'refused') {
        return Promise.resolve({ status: 'failed' });
      }
      if (scenario === 'pending') {
        pendingProductId = productId;
        return Promise.resolve({ status: 'pending' });
      }
      activatePlan(productId);
      return Promise.resolve({ status: 'success', entitlement: readEntitlement() });
    },
    restore: () => respondWith(readEntitlement()),
    getEntitlement: () => respondWith(readEntitlement()),
    openManage: () => respondWith(undefined),
    addChangeListener: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    expirePlan: () => {
      if (!subscription.active) {
        throw new Error('expirePlan requires an active plan');
      }
      const expiresAt = new Date().toISOString();
      subscription = { ...subscription, active: false, inTrial: false, expiresAt };
      notifyListeners();
    },
    approvePendingPurchase: () => {
      if (!pendingProductId) {
        throw new Error('approvePendingPurchase requires a pending purchase');
      }
      activatePlan(pendingProductId);
      pendingProductId = null;
      notifyListeners();
    },
    setReachable: (reachable) => {
      isReachable = reachable;
    },
  };
}
