import { type Entitlement, type Plan, PRODUCT_IDS, type ProductId } from '@/core/ports/billing';

import type {
  PlayOffer,
  PlayProduct,
  PlayPurchase,
} from '../../../../modules/store-billing/src/play-module';
import { getStoreProduct, toProductId } from './store-products';

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DURATION_MS = 3 * DAY_MS;

function addBillingPeriod(timeMs: number, productId: ProductId | null): number {
  if (productId === 'weekly') {
    return timeMs + 7 * DAY_MS;
  }
  const date = new Date(timeMs);
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + (productId === 'yearly' ? 12 : 1));
  // A month without that day overflows into the next one; Play renews on its last day.
  return date.getUTCDate() === dayOfMonth ? date.getTime() : date.setUTCDate(0);
}

export function isActivePurchase(purchase: PlayPurchase): boolean {
  return purchase.purchaseState === 'purchased' && !purchase.isSuspended;
}

export function isPendingPurchase(purchase: PlayPurchase): boolean {
  return purchase.purchaseState === 'pending';
}

export function isTrialOffer(offer: PlayOffer): boolean {
  return offer.pricingPhases.some((phase) => phase.priceAmountMicros === 0);
}

export function removeTrialOffers(product: PlayProduct): PlayProduct {
  return { ...product, offers: product.offers.filter((offer) => !isTrialOffer(offer)) };
}

/** Returns the offer that the Paywall shows and that a purchase uses. */
export function selectOffer(products: PlayProduct[], productId: ProductId): PlayOffer {
  const { id, offers } = getStoreProduct(products, productId);
  const trialOffer = productId === 'weekly' ? offers.find(isTrialOffer) : undefined;
  const offer = trialOffer ?? offers.find(({ isBasePlan }) => isBasePlan);
  if (!offer) {
    throw new Error(`product ${id} has no base plan`);
  }
  return offer;
}

export function toPlans(products: PlayProduct[]): Plan[] {
  return PRODUCT_IDS.map((id) => {
    const offer = selectOffer(products, id);
    const recurringPhase = offer.pricingPhases.at(-1);
    if (!recurringPhase) {
      throw new Error(`the offer of plan ${id} has no pricing phase`);
    }
    return {
      id,
      localizedPrice: recurringPhase.formattedPrice,
      trialEligible: isTrialOffer(offer),
    };
  });
}

/** A Play purchase has no expiry time, so `expiresAt` is the next period boundary after `now`. */
export function toActiveEntitlement(
  purchase: PlayPurchase,
  startedWithTrial: boolean,
  now: Date,
): Entitlement {
  const productId = toProductId(purchase.productId);
  const firstRenewalTimeMs = startedWithTrial
    ? purchase.purchaseTimeMs + TRIAL_DURATION_MS
    : addBillingPeriod(purchase.purchaseTimeMs, productId);
  let expiryTimeMs = firstRenewalTimeMs;
  while (expiryTimeMs <= now.getTime()) {
    expiryTimeMs = addBillingPeriod(expiryTimeMs, productId);
  }
  return {
    active: true,
    productId,
    inTrial: startedWithTrial && now.getTime() < firstRenewalTimeMs,
    expiresAt: new Date(expiryTimeMs).toISOString(),
    trialEligible: false,
    lastCheckedAt: now.toISOString(),
  };
}

export function toInactiveEntitlement(
  purchases: PlayPurchase[],
  products: PlayProduct[],
  now: Date,
): Entitlement {
  const suspendedPurchase = purchases.find((purchase) => purchase.isSuspended);
  return {
    active: false,
    productId: suspendedPurchase ? toProductId(suspendedPurchase.productId) : null,
    inTrial: false,
    expiresAt: null,
    trialEligible: isTrialOffer(selectOffer(products, 'weekly')),
    lastCheckedAt: now.toISOString(),
  };
}
