import type {
  AppStoreModule,
  AppStorePurchaseResult,
  AppStoreTransaction,
} from '../../../../../modules/store-billing/src/app-store-module';
import { FakeChangeEmitter } from './fake-change-emitter';

/** A monthly plan for January 2027, unless overridden. */
export function createTransaction(overrides?: Partial<AppStoreTransaction>): AppStoreTransaction {
  return {
    productId: 'app.utterpost.monthly',
    purchaseTimeMs: Date.parse('2027-01-01'),
    expirationTimeMs: Date.parse('2027-02-01'),
    gracePeriodExpirationTimeMs: null,
    revocationTimeMs: null,
    isUpgraded: false,
    isIntroductoryOffer: false,
    ...overrides,
  };
}

export class FakeAppStoreModule extends FakeChangeEmitter implements AppStoreModule {
  products = [
    { id: 'app.utterpost.yearly', displayPrice: '89,99 €', hasFreeTrialOffer: false },
    { id: 'app.utterpost.weekly', displayPrice: '5,99 €', hasFreeTrialOffer: true },
    { id: 'app.utterpost.monthly', displayPrice: '14,99 €', hasFreeTrialOffer: false },
  ];
  isEligibleForIntroOffer = true;
  isOnline = true;
  currentEntitlements: AppStoreTransaction[] = [];
  latestTransactions: AppStoreTransaction[] = [];
  unsyncedEntitlements: AppStoreTransaction[] = [];
  purchaseResult: AppStorePurchaseResult = { status: 'userCancelled' };
  requestedProductIds: string[] = [];
  isManageSheetShown = false;

  async getProducts(productIds: string[]) {
    this.assertOnline();
    return this.products
      .filter(({ id }) => productIds.includes(id))
      .map((product) => ({ ...product, isEligibleForIntroOffer: this.isEligibleForIntroOffer }));
  }

  async getCurrentEntitlements() {
    return this.currentEntitlements;
  }

  async getLatestTransactions() {
    return this.latestTransactions;
  }

  async purchase(productId: string) {
    this.assertOnline();
    this.requestedProductIds.push(productId);
    return this.purchaseResult;
  }

  async sync() {
    this.assertOnline();
    this.currentEntitlements.push(...this.unsyncedEntitlements);
  }

  async showManageSubscriptions() {
    this.isManageSheetShown = true;
  }

  private assertOnline() {
    if (!this.isOnline) {
      throw new Error('StoreKitError.networkError');
    }
  }
}
