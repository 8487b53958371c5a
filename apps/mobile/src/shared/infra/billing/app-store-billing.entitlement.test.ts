import { createTransaction } from './test/fake-app-store-module';
import { setUpAppStoreBilling } from './test/set-up-app-store-billing';

jest.useFakeTimers({ now: Date.parse('2027-01-10') });

describe('App Store entitlement', () => {
  it('is inactive and trial eligible for a new user', async () => {
    const { billing } = setUpAppStoreBilling();

    const entitlement = await billing.getEntitlement();

    expect(entitlement).toMatchObject({ active: false, productId: null, trialEligible: true });
  });

  it('is active until the end of the paid period, whether or not the plan renews', async () => {
    const { billing } = setUpAppStoreBilling({ currentEntitlements: [createTransaction()] });

    const entitlement = await billing.getEntitlement();

    expect(entitlement).toEqual({
      active: true,
      productId: 'monthly',
      inTrial: false,
      expiresAt: '2027-02-01T00:00:00.000Z',
      trialEligible: false,
      lastCheckedAt: '2027-01-10T00:00:00.000Z',
    });
  });

  describe('in the grace period after a trial', () => {
    const transaction = createTransaction({
      productId: 'app.utterpost.weekly',
      isIntroductoryOffer: true,
      expirationTimeMs: Date.parse('2027-01-08'),
      gracePeriodExpirationTimeMs: Date.parse('2027-01-14'),
    });

    it('is active until the grace period ends', async () => {
      const { billing } = setUpAppStoreBilling({ currentEntitlements: [transaction] });

      const entitlement = await billing.getEntitlement();

      expect(entitlement).toMatchObject({ active: true, expiresAt: '2027-01-14T00:00:00.000Z' });
    });

    it('is no longer a trial', async () => {
      const { billing } = setUpAppStoreBilling({ currentEntitlements: [transaction] });

      const { inTrial } = await billing.getEntitlement();

      expect(inTrial).toBe(false);
    });
  });

  it('ends at the time of a refund', async () => {
    const transactions = [createTransaction({ revocationTimeMs: Date.parse('2027-01-05') })];
    const { billing } = setUpAppStoreBilling({
      currentEntitlements: transactions,
      latestTransactions: transactions,
    });

    const entitlement = await billing.getEntitlement();

    expect(entitlement).toMatchObject({ active: false, expiresAt: '2027-01-05T00:00:00.000Z' });
  });

  it('ignores a plan that an upgrade replaced', async () => {
    const { billing } = setUpAppStoreBilling({
      currentEntitlements: [
        createTransaction({ isUpgraded: true }),
        createTransaction({ productId: 'app.utterpost.yearly' }),
      ],
    });

    const { productId } = await billing.getEntitlement();

    expect(productId).toBe('yearly');
  });

  it('names the most recent plan after it has expired', async () => {
    const olderTransaction = createTransaction({
      productId: 'app.utterpost.yearly',
      purchaseTimeMs: Date.parse('2025-03-01'),
      expirationTimeMs: Date.parse('2026-03-01'),
    });
    const newerTransaction = createTransaction({ expirationTimeMs: Date.parse('2027-01-08') });
    const { billing } = setUpAppStoreBilling({
      latestTransactions: [olderTransaction, newerTransaction],
    });

    const entitlement = await billing.getEntitlement();

    expect(entitlement).toMatchObject({ active: false, productId: 'monthly' });
  });

  it('stays active for a subscriber who is offline', async () => {
    const { billing } = setUpAppStoreBilling({
      currentEntitlements: [createTransaction()],
      isOnline: false,
    });

    const { active } = await billing.getEntitlement();

    expect(active).toBe(true);
  });

  it('rejects instead of reporting no plan when offline', async () => {
    const { billing } = setUpAppStoreBilling({ isOnline: false });

    await expect(billing.getEntitlement()).rejects.toThrow('networkError');
  });
});

describe('App Store restore', () => {
  it('finds a plan that the device has not synced', async () => {
    const { billing } = setUpAppStoreBilling({ unsyncedEntitlements: [createTransaction()] });

    const entitlement = await billing.restore();

    expect(entitlement).toMatchObject({ active: true, productId: 'monthly' });
  });

  it('rejects when offline', async () => {
    const { billing } = setUpAppStoreBilling({ isOnline: false });

    await expect(billing.restore()).rejects.toThrow('networkError');
  });
});

describe('App Store management', () => {
  it('shows the subscriptions sheet', async () => {
    const { billing, store } = setUpAppStoreBilling();

    await billing.openManage();

    expect(store.isManageSheetShown).toBe(true);
  });
});
