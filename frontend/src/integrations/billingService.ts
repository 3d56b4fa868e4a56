import type { CreditProductId, Receipt } from '@/services/generated/schema';

export type StoreProduct = {
  id: CreditProductId;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
};

/** A pending purchase awaits payment or a parent's approval. `restore` returns its receipt once it completes. */
export type PurchaseResult = { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' | 'pending' };

/** The app store's billing. Each method rejects if the store refuses the request or is unreachable. */
export interface BillingService {
  listProducts(): Promise<StoreProduct[]>;
  /** The server requires `userId` as the App Store's appAccountToken or Google Play's obfuscatedAccountId. */
  purchase(productId: CreditProductId, userId: string): Promise<PurchaseResult>;
  /** Resolves with the receipts of earlier purchases. The server ignores those that it has already redeemed. */
  restore(): Promise<Receipt[]>;
}
