export const PRODUCT_IDS = ['weekly', 'monthly', 'yearly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Plan {
  id: ProductId;
  /** The recurring price, formatted by the store for the user's storefront. */
  localizedPrice: string;
  trialEligible: boolean;
}

export interface Entitlement {
  active: boolean;
  /** The active plan, or the last plan when it has expired and the store still reports it. */
  productId: ProductId | null;
  inTrial: boolean;
  expiresAt: string | null;
  trialEligible: boolean;
  lastCheckedAt: string;
}

export type PurchaseResult =
  | { status: 'success'; entitlement: Entitlement }
  | { status: 'cancelled' | 'pending' | 'failed' };

/** Every method except `purchase` rejects when the store is unreachable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManage(): Promise<void>;
  /** Reports renewals, refunds and approved pending purchases. Returns the unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
}
