import { createPurchase } from './test/fake-play-module';
import { setUpPlayBilling } from './test/set-up-play-billing';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10') });
});

describe('Play entitlement', () => {
  it('is inactive and trial eligible for a new user', async () => {
    const { billing } = setUpPlayBilling();

    const entitlement = await billing.getEntitlement();

    expect(entitlement).toEqual({
      active: false,
      productId: null,
      inTrial: false,
      expiresAt: null,
      trialEligible: true,
      lastCheckedAt: '2027-01-10T00:00:00.000Z',
    });
  });

  it('is active while Play lists the plan: renewing, cancelled or in a grace period', async () => {
    const { billing } = setUpPlayBilling({ purchases: [createPurchase()] });

    const entitlement = await billing.getEntitlement();

    expect(entitlement).toMatchObject({ active: true, productId: 'monthly', inTrial: false });
  });

  it('ends when Play stops listing the plan after a refund', async () => {
    const { billing, store } = setUpPlayBilling();
    await billing.purchase('yearly');
    store.purchases = [];

    const { active } = await billing.getEntitlement();

    expect(active).toBe(false);
  });

  it('grants nothing for a pending payment', async () => {
    const purchase = createPurchase({ purchaseState: 'pending' });
    const { billing } = setUpPlayBilling({ purchases: [purchase] });

    const entitlement = await billing.getEntitlement();

    expect(entitlement).toMatchObject({ active: false, productId: null });
  });

  it('reports a suspended plan as lapsed', async () => {
    const { billing } = setUpPlayBilling({ purchases: [createPurchase({ isSuspended: true })] });

    const entitlement = await billing.getEntitlement();

    expect(entitlement).toMatchObject({ active: false, productId: 'monthly' });
  });

  it.each([
    { plan: 'weekly', boughtOn: '2027-01-01', today: '2027-01-10', expected: '2027-01-15' },
    { plan: 'weekly', boughtOn: '2027-01-01', today: '2027-01-08', expected: '2027-01-15' },
    { plan: 'monthly', boughtOn: '2025-06-20', today: '2027-01-10', expected: '2027-01-20' },
    { plan: 'monthly', boughtOn: '2027-01-31', today: '2027-02-10', expected: '2027-02-28' },
    { plan: 'monthly', boughtOn: '2027-01-11', today: '2027-01-10', expected: '2027-02-11' },
    { plan: 'yearly', boughtOn: '2028-02-29', today: '2028-06-01', expected: '2029-02-28' },
  ])(
    'estimates on $today that a $plan plan from $boughtOn expires on $expected',
    async ({ plan, boughtOn, today, expected }) => {
      jest.setSystemTime(Date.parse(today));
      const purchase = createPurchase({
        productId: `app.utterpost.${plan}`,
        purchaseTimeMs: Date.parse(boughtOn),
      });
      const { billing } = setUpPlayBilling({ purchases: [purchase] });

      const { expiresAt } = await billing.getEntitlement();

      expect(expiresAt).toBe(`${expected}T00:00:00.000Z`);
    },
  );

  it('stays active when only the product query fails', async () => {
    const { billing, store } = setUpPlayBilling({ purchases: [createPurchase()] });
    store.failingMethod = 'queryProducts';

    const { active } = await billing.getEntitlement();

    expect(active).toBe(true);
  });

  it.each(['queryPurchases', 'queryProducts'] as const)(
    'rejects instead of reporting no plan when %s fails',
    async (failingMethod) => {
      const { billing } = setUpPlayBilling({ failingMethod });

      await expect(billing.getEntitlement()).rejects.toThrow(failingMethod);
    },
  );

  it('is restored on a new installation', async () => {
    const { billing } = setUpPlayBilling({ purchases: [createPurchase()] });

    const { active } = await billing.restore();

    expect(active).toBe(true);
  });
});

describe('Play trial label', () => {
  it('survives a restart', async () => {
    const { billing, createBilling } = setUpPlayBilling();
    await billing.purchase('weekly');

    const entitlement = await createBilling().getEntitlement();

    expect(entitlement).toMatchObject({ inTrial: true, expiresAt: '2027-01-13T00:00:00.000Z' });
  });

  it('ends after three days, when the first paid week starts', async () => {
    const { billing } = setUpPlayBilling();
    await billing.purchase('weekly');
    jest.setSystemTime(Date.parse('2027-01-13'));

    const entitlement = await billing.getEntitlement();

    expect(entitlement).toMatchObject({ inTrial: false, expiresAt: '2027-01-20T00:00:00.000Z' });
  });

  it('does not apply to a second weekly purchase', async () => {
    const { billing, store } = setUpPlayBilling();
    await billing.purchase('weekly');
    store.purchases = [];
    store.plansWithTrial = [];
    await billing.purchase('weekly');

    const entitlement = await billing.getEntitlement();

    expect(entitlement).toMatchObject({ active: true, inTrial: false });
  });

  it('applies to a pending trial purchase after its approval', async () => {
    const { billing, store } = setUpPlayBilling({ newPurchaseState: 'pending' });
    await billing.purchase('weekly');
    store.purchases = store.purchases.map((purchase) => ({
      ...purchase,
      purchaseState: 'purchased',
    }));

    const { inTrial } = await billing.getEntitlement();

    expect(inTrial).toBe(true);
  });

  it('does not block access when it cannot be read', async () => {
    const { billing, storage } = setUpPlayBilling({ purchases: [createPurchase()] });
    storage.getItem = () => Promise.reject(new Error('database is locked'));

    await expect(billing.getEntitlement()).resolves.toMatchObject({ active: true });
  });

  it('does not fail the purchase when it cannot be written', async () => {
    const { billing, storage } = setUpPlayBilling();
    storage.setItem = () => Promise.reject(new Error('disk is full'));

    const { status } = await billing.purchase('weekly');

    expect(status).toBe('success');
  });
});

describe('Play management', () => {
  it('opens the page of the owned plan', async () => {
    const { billing, openedUrls } = setUpPlayBilling({ purchases: [createPurchase()] });

    await billing.openManage();

    expect(openedUrls).toEqual([
      'https://play.google.com/store/account/subscriptions?sku=app.utterpost.monthly&package=app.utterpost',
    ]);
  });

  it('opens the list of subscriptions for a user without a plan', async () => {
    const { billing, openedUrls } = setUpPlayBilling();

    await billing.openManage();

    expect(openedUrls).toEqual(['https://play.google.com/store/account/subscriptions']);
  });
});
