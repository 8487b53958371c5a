import type { Entitlement } from '@/core/ports/billing';

const GRACE_PERIOD_MS = 24 * 60 * 60 * 1000;

export type SubscriptionStatus = 'trial' | 'active' | 'expired' | 'none';

/** Whether a cached entitlement grants access without asking the store. */
export function isCacheTrusted(entitlement: Entitlement | null, nowMs: number): boolean {
  if (!entitlement?.active) {
    return false;
  }
  return nowMs <= Date.parse(entitlement.expiresAt ?? entitlement.lastCheckedAt) + GRACE_PERIOD_MS;
}

export function getSubscriptionStatus(
  entitlement: Entitlement | null,
  nowMs: number,
): SubscriptionStatus {
  if (!entitlement?.productId) {
    return 'none';
  }
  if (!isCacheTrusted(entitlement, nowMs)) {
    return 'expired';
  }
  return entitlement.inTrial ? 'trial' : 'active';
}
