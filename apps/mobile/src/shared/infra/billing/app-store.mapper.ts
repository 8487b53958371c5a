import { type Entitlement, type Plan, PRODUCT_IDS } from '@/core/ports/billing';

import type {
  AppStoreProduct,
  AppStoreTransaction,
} from '../../../../modules/store-billing/src/app-store-module';
import { getStoreProduct, toProductId } from './store-products';

function getExpiryTimeMs(transaction: AppStoreTransaction): number | null {
  // In a grace period, expirationTimeMs is in the past while access continues.
  return (
    transaction.revocationTimeMs ??
    transaction.gracePeriodExpirationTimeMs ??
    transaction.expirationTimeMs
  );
}

function getExpiresAt(transaction: AppStoreTransaction): string | null {
  const expiryTimeMs = getExpiryTimeMs(transaction);
  return expiryTimeMs === null ? null : new Date(expiryTimeMs).toISOString();
}

export function isExpired(transaction: AppStoreTransaction, now: Date): boolean {
  const expiryTimeMs = getExpiryTimeMs(transaction);
  return expiryTimeMs !== null && expiryTimeMs <= now.getTime();
}

export function isRevoked(transaction: AppStoreTransaction): boolean {
  return transaction.revocationTimeMs !== null;
}

export function findNewestTransaction(
  transactions: AppStoreTransaction[],
): AppStoreTransaction | undefined {
  return transactions
    .filter((transaction) => !transaction.isUpgraded)
    .sort((left, right) => right.purchaseTimeMs - left.purchaseTimeMs)
    .at(0);
}

export function toPlans(
  products: AppStoreProduct[],
  transactions: AppStoreTransaction[],
  now: Date,
): Plan[] {
  const hasBoughtWeekly = transactions.some(({ productId }) => toProductId(productId) === 'weekly');
  const hasActivePlan = transactions.some((transaction) => !isExpired(transaction, now));
  return PRODUCT_IDS.map((id) => {
    const product = getStoreProduct(products, id);
    const isTrialOffered = product.hasFreeTrialOffer && product.isEligibleForIntroOffer;
    return {
      id,
      localizedPrice: product.displayPrice,
      trialEligible: id === 'weekly' && isTrialOffered && !hasBoughtWeekly && !hasActivePlan,
    };
  });
}

export function toActiveEntitlement(transaction: AppStoreTransaction, now: Date): Entitlement {
  const isInGracePeriod = transaction.gracePeriodExpirationTimeMs !== null;
  return {
    active: true,
    productId: toProductId(transaction.productId),
    inTrial: transaction.isIntroductoryOffer && !isInGracePeriod,
    expiresAt: getExpiresAt(transaction),
    trialEligible: false,
    lastCheckedAt: now.toISOString(),
  };
}

export function toInactiveEntitlement(
  lastTransaction: AppStoreTransaction | undefined,
  trialEligible: boolean,
  now: Date,
): Entitlement {
  return {
    active: false,
    productId: lastTransaction ? toProductId(lastTransaction.productId) : null,
    inTrial: false,
    expiresAt: lastTransaction ? getExpiresAt(lastTransaction) : null,
    trialEligible,
    lastCheckedAt: now.toISOString(),
  };
}
