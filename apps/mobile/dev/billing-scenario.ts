import type { Billing, ProductId } from '@/core/ports/billing';

import { BILLING_SCENARIOS, createFakeBilling } from './fake-billing';

const SLOW_RESPONSE_MS = 4000;
const LONG_PRICES: Record<ProductId, string> = {
  weekly: 'Rp 79.000,00',
  monthly: 'Rp 199.000,00',
  yearly: 'Rp 1.299.000,00',
};

function waitForSlowStore(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
}

/** Scenarios that exist to review the Paywall's layout. Each changes the store of a new user. */
const LAYOUT_SCENARIOS: Record<string, (billing: Billing) => Partial<Billing>> = {
  slow: (billing) => ({
    getPlans: () => waitForSlowStore().then(() => billing.getPlans()),
    purchase: (productId) => waitForSlowStore().then(() => billing.purchase(productId)),
  }),
  'long-prices': (billing) => ({
    getPlans: async () =>
      (await billing.getPlans()).map((plan) => ({ ...plan, localizedPrice: LONG_PRICES[plan.id] })),
  }),
};

export function createScenarioBilling(name: string): Billing {
  const scenario = BILLING_SCENARIOS.find((candidate) => candidate === name);
  const createOverrides = LAYOUT_SCENARIOS[name];
  if (!scenario && !createOverrides) {
    const names = [...BILLING_SCENARIOS, ...Object.keys(LAYOUT_SCENARIOS)].join(', ');
    throw new Error(`billing scenario "${name}" is not one of ${names}`);
  }
  const billing = createFakeBilling(scenario);
  return { ...billing, ...createOverrides?.(billing) };
}
