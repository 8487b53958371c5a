import { createPurchase } from './test/fake-play-module';
import { setUpPlayBilling } from './test/set-up-play-billing';

describe('Play plans', () => {
  it('lists the recurring prices from weekly to yearly', async () => {
    const { billing } = setUpPlayBilling();

    const plans = await billing.getPlans();

    expect(plans.map((plan) => plan.localizedPrice)).toEqual(['¥700', '¥1900', '¥9800']);
  });

  it('offers the trial on the weekly plan only', async () => {
    const { billing } = setUpPlayBilling({ plansWithTrial: ['weekly', 'monthly', 'yearly'] });

    const plans = await billing.getPlans();

    expect(plans.filter((plan) => plan.trialEligible)).toMatchObject([{ id: 'weekly' }]);
  });

  it.each([
    ['Play omits the offer', { plansWithTrial: [] }],
    ['another plan is active', { purchases: [createPurchase()] }],
  ])('offers no trial when %s', async (_condition, storeState) => {
    const { billing } = setUpPlayBilling(storeState);

    const plans = await billing.getPlans();

    expect(plans.filter((plan) => plan.trialEligible)).toEqual([]);
  });

  it('rejects with the ID of a product that the store omits', async () => {
    const { billing } = setUpPlayBilling({ prices: { weekly: 700, monthly: 1900 } });

    await expect(billing.getPlans()).rejects.toThrow('app.utterpost.yearly');
  });
});

describe('Play purchase', () => {
  it.each([
    ['weekly', 'weekly-trial'],
    ['monthly', 'monthly-base'],
    ['yearly', 'yearly-base'],
  ] as const)('buys a first %s plan with the offer %s', async (productId, offerToken) => {
    const { billing, store } = setUpPlayBilling();

    await billing.purchase(productId);

    expect(store.flowRequests).toEqual([
      { productId: `app.utterpost.${productId}`, offerToken, replacedPurchase: null },
    ]);
  });

  it('returns a trial entitlement for the first weekly purchase', async () => {
    const { billing } = setUpPlayBilling();

    const result = await billing.purchase('weekly');

    expect(result).toMatchObject({ entitlement: { active: true, inTrial: true } });
  });

  it('replaces an active weekly plan with the yearly plan', async () => {
    const weeklyPurchase = createPurchase({ productId: 'app.utterpost.weekly' });
    const { billing, store } = setUpPlayBilling({ purchases: [weeklyPurchase] });

    await billing.purchase('yearly');

    expect(store.purchases).toMatchObject([{ productId: 'app.utterpost.yearly' }]);
  });

  it('uses no trial offer for a change to the weekly plan', async () => {
    const { billing, store } = setUpPlayBilling({ purchases: [createPurchase()] });

    await billing.purchase('weekly');

    expect(store.flowRequests).toMatchObject([{ offerToken: 'weekly-base' }]);
  });

  it.each([
    ['the same plan is active', createPurchase({ productId: 'app.utterpost.yearly' }), 'success'],
    ['a payment is pending', createPurchase({ purchaseState: 'pending' }), 'pending'],
    ['a plan is suspended', createPurchase({ isSuspended: true }), 'cancelled'],
  ])('starts no second subscription when %s', async (_condition, purchase, expectedStatus) => {
    const { billing, store } = setUpPlayBilling({ purchases: [purchase] });

    const { status } = await billing.purchase('yearly');

    expect(status).toBe(expectedStatus);
    expect(store.flowRequests).toEqual([]);
  });

  it('sends a user with a suspended plan to its page in Play', async () => {
    const suspendedPurchase = createPurchase({ isSuspended: true });
    const { billing, openedUrls } = setUpPlayBilling({ purchases: [suspendedPurchase] });

    await billing.purchase('yearly');

    expect(openedUrls).toEqual([expect.stringContaining('sku=app.utterpost.monthly')]);
  });

  it.each([
    [{ flowStatus: 'userCancelled' }, 'cancelled'],
    [{ flowStatus: 'error' }, 'failed'],
    [{ flowStatus: 'alreadyOwned' }, 'failed'],
    [{ newPurchaseState: 'pending' }, 'pending'],
    [{ newPurchaseState: 'unspecified' }, 'failed'],
    [{ failingMethod: 'queryPurchases' }, 'failed'],
    [{ failingMethod: 'launchPurchaseFlow' }, 'failed'],
  ] as const)('reports %j as %s', async (storeState, expectedStatus) => {
    const { billing } = setUpPlayBilling(storeState);

    const { status } = await billing.purchase('monthly');

    expect(status).toBe(expectedStatus);
  });

  it('succeeds when Play reveals that the plan was bought on another device', async () => {
    const { billing, store } = setUpPlayBilling();
    store.launchPurchaseFlow = async () => {
      store.purchases = [createPurchase()];
      return { status: 'alreadyOwned', purchases: [] };
    };

    const { status } = await billing.purchase('monthly');

    expect(status).toBe('success');
  });
});

describe('Play acknowledgement', () => {
  it('acknowledges a new purchase', async () => {
    const { billing, store } = setUpPlayBilling();

    await billing.purchase('monthly');

    expect(store.purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  it('does not acknowledge a pending purchase', async () => {
    const pendingPurchase = createPurchase({ purchaseState: 'pending', isAcknowledged: false });
    const { billing, store } = setUpPlayBilling({ purchases: [pendingPurchase] });

    await billing.getEntitlement();

    expect(store.purchases).toEqual([pendingPurchase]);
  });

  it('does not fail the purchase when it fails', async () => {
    const { billing } = setUpPlayBilling({ failingMethod: 'acknowledgePurchase' });

    await expect(billing.purchase('monthly')).resolves.toMatchObject({ status: 'success' });
  });

  it('acknowledges on refresh a purchase that is still unacknowledged', async () => {
    const { billing, store } = setUpPlayBilling({
      purchases: [createPurchase({ isAcknowledged: false })],
    });

    await billing.getEntitlement();

    expect(store.purchases).toMatchObject([{ isAcknowledged: true }]);
  });
});
