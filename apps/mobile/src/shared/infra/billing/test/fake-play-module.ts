import type {
  PlayModule,
  PlayOffer,
  PlayPurchase,
  PlayPurchaseFlowResult,
  PlayPurchaseRequest,
} from '../../../../../modules/store-billing/src/play-module';
import { FakeChangeEmitter } from './fake-change-emitter';

/** An acknowledged monthly plan bought on 1 January 2027, unless overridden. */
export function createPurchase(overrides?: Partial<PlayPurchase>): PlayPurchase {
  return {
    productId: 'app.utterpost.monthly',
    purchaseToken: 'existing-token',
    purchaseTimeMs: Date.parse('2027-01-01'),
    purchaseState: 'purchased',
    isAcknowledged: true,
    isSuspended: false,
    ...overrides,
  };
}

function createOffers(plan: string, price: number, hasTrial: boolean): PlayOffer[] {
  const paidPhase = { formattedPrice: `¥${price}`, priceAmountMicros: price * 1_000_000 };
  const freePhase = { formattedPrice: 'Free', priceAmountMicros: 0 };
  return [
    { offerToken: `${plan}-trial`, isBasePlan: false, pricingPhases: [freePhase, paidPhase] },
    { offerToken: `${plan}-base`, isBasePlan: true, pricingPhases: [paidPhase] },
  ].filter((offer) => offer.isBasePlan || hasTrial);
}

export class FakePlayModule extends FakeChangeEmitter implements PlayModule {
  prices: Record<string, number> = { yearly: 9800, weekly: 700, monthly: 1900 };
  plansWithTrial = ['weekly'];
  purchases: PlayPurchase[] = [];
  flowStatus: PlayPurchaseFlowResult['status'] = 'ok';
  newPurchaseState: PlayPurchase['purchaseState'] = 'purchased';
  flowRequests: PlayPurchaseRequest[] = [];
  failingMethod: keyof PlayModule | null = null;

  async queryProducts(productIds: string[]) {
    this.throwIfFailing('queryProducts');
    return Object.entries(this.prices)
      .map(([plan, price]) => ({
        id: `app.utterpost.${plan}`,
        offers: createOffers(plan, price, this.plansWithTrial.includes(plan)),
      }))
      .filter(({ id }) => productIds.includes(id));
  }

  async queryPurchases() {
    this.throwIfFailing('queryPurchases');
    return this.purchases;
  }

  async launchPurchaseFlow(request: PlayPurchaseRequest): Promise<PlayPurchaseFlowResult> {
    this.throwIfFailing('launchPurchaseFlow');
    this.flowRequests.push(request);
    if (this.flowStatus !== 'ok') {
      return { status: this.flowStatus, purchases: [] };
    }
    const purchase = createPurchase({
      productId: request.productId,
      purchaseToken: `token-${this.flowRequests.length}`,
      purchaseTimeMs: Date.now(),
      purchaseState: this.newPurchaseState,
      isAcknowledged: false,
    });
    this.purchases = [...this.purchases, purchase].filter(
      ({ purchaseToken }) => purchaseToken !== request.replacedPurchase?.purchaseToken,
    );
    return { status: 'ok', purchases: [purchase] };
  }

  async acknowledgePurchase(purchaseToken: string) {
    this.throwIfFailing('acknowledgePurchase');
    this.purchases = this.purchases.map((purchase) =>
      purchase.purchaseToken === purchaseToken ? { ...purchase, isAcknowledged: true } : purchase,
    );
  }

  private throwIfFailing(methodName: keyof PlayModule) {
    if (this.failingMethod === methodName) {
      throw new Error(`${methodName} failed with responseCode 2`);
    }
  }
}
