import { createTransaction } from './test/fake-app-store-module';
import { setUpAppStoreBilling } from './test/set-up-app-store-billing';

jest.useFakeTimers({ now: Date.parse('2027-01-10') });

const expiredWeeklyTransaction = createTransaction({
  productId: 'app.utterpost.weekly',
  expirationTimeMs: Date.parse('2027-01-08'),
});

describe('App Store plans', () => {
  it('lists localized prices from weekly to yearly, with the trial on weekly only', async () => {
    const { billing } = setUpAppStoreBilling();

    const plans = await billing.getPlans();

    expect(plans).toEqual([
      { id: 'weekly', localizedPrice: '5,99 €', trialEligible: true },
      { id: 'monthly', localizedPrice: '14,99 €', trialEligible: false },
      { id: 'yearly', localizedPrice: '89,99 €', trialEligible: false },
    ]);
  });

  it.each([
    ['the store reports it as used', { isEligibleForIntroOffer: false }],
    ['the weekly plan was bought before', { latestTransactions: [expiredWeeklyTransaction] }],
    ['another plan is active', { latestTransactions: [createTransaction()] }],
  ])('offers no trial when %s', async (_condition, storeState) => {
    const { billing } = setUpAppStoreBilling(storeState);

    const [weeklyPlan] = await billing.getPlans();

    expect(weeklyPlan?.trialEligible).toBe(false);
  });

  it('offers no trial when the weekly product has no free offer', async () => {
    const { billing, store } = setUpAppStoreBilling();
    store.products = store.products.map((product) => ({ ...product, hasFreeTrialOffer: false }));

    const [weeklyPlan] = await billing.getPlans();

    expect(weeklyPlan?.trialEligible).toBe(false);
  });

  it('rejects with the ID of a product that the store omits', async () => {
    const { billing } = setUpAppStoreBilling({ products: [] });

    await expect(billing.getPlans()).rejects.toThrow('app.utterpost.weekly');
  });
});

describe('App Store purchase', () => {
  it('requests the product of the chosen plan', async () => {
    const { billing, store } = setUpAppStoreBilling();

    await billing.purchase('yearly');

    expect(store.requestedProductIds).toEqual(['app.utterpost.yearly']);
  });

  it('starts the trial before StoreKit lists it as a current entitlement', async () => {
    const transaction = createTransaction({
      productId: 'app.utterpost.weekly',
      isIntroductoryOffer: true,
    });
    const { billing } = setUpAppStoreBilling({
      purchaseResult: { status: 'verified', transaction },
    });

    const result = await billing.purchase('weekly');

    expect(result).toMatchObject({
      status: 'success',
      entitlement: { active: true, productId: 'weekly', inTrial: true },
    });
  });

  it.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unverified', 'failed'],
    ['unknown', 'failed'],
  ] as const)('reports the StoreKit result %s as %s', async (storeStatus, expectedStatus) => {
    const { billing } = setUpAppStoreBilling({ purchaseResult: { status: storeStatus } });

    const result = await billing.purchase('monthly');

    expect(result).toEqual({ status: expectedStatus });
  });

  it('fails when StoreKit answers with an expired transaction', async () => {
    const { billing } = setUpAppStoreBilling({
      purchaseResult: { status: 'verified', transaction: expiredWeeklyTransaction },
    });

    const result = await billing.purchase('weekly');

    expect(result).toEqual({ status: 'failed' });
  });

  it('fails without rejecting when offline', async () => {
    const { billing } = setUpAppStoreBilling({ isOnline: false });

    await expect(billing.purchase('weekly')).resolves.toEqual({ status: 'failed' });
  });
});
