import type { BillingService, PurchaseResult, StoreProduct } from '@/integrations/billingService';
import type { CreditProductId, Receipt } from '@/services/generated/schema';

/** A purchase ends in `purchaseOutcome`. The token of an approved purchase names its buyer. */
export class FakeBillingService implements BillingService {
  purchaseOutcome: PurchaseResult['status'] | 'refused' = 'purchased';
  isReachable = true;
  receipts: Receipt[] = [];

  async listProducts(): Promise<StoreProduct[]> {
    this.requireReachable();
    return [
      { id: 'credits_20', displayPrice: '$1.99' },
      { id: 'credits_60', displayPrice: '$4.99' },
    ];
  }

  async purchase(productId: CreditProductId, userId: string): Promise<PurchaseResult> {
    this.requireReachable();
    if (this.purchaseOutcome === 'refused') throw new Error(`The store refused the purchase of ${productId}`);
    if (this.purchaseOutcome !== 'purchased') return { status: this.purchaseOutcome };
    const receipt: Receipt = { store: 'app_store', productId, token: `token-of-${userId}` };
    this.receipts.push(receipt);
    return { status: 'purchased', receipt };
  }

  async restore() {
    this.requireReachable();
    return [...this.receipts];
  }

  private requireReachable() {
    if (!this.isReachable) throw new Error('The store is unreachable');
  }
}
