import { randomUUID } from 'expo-crypto';

import type { BillingService, StoreProduct } from '@/integrations/billingService';
import type { Receipt } from '@/services/generated/schema';

const PRODUCTS: StoreProduct[] = [
  { id: 'credits_20', displayPrice: '$1.99' },
  { id: 'credits_60', displayPrice: '$4.99' },
  { id: 'credits_150', displayPrice: '$9.99' },
];

/** Approves every purchase without payment. Only the development server accepts its receipts. */
export function createStubBillingService(): BillingService {
  const receipts: Receipt[] = [];

  return {
    listProducts: async () => PRODUCTS,

    async purchase(productId) {
      const receipt: Receipt = { store: 'app_store', productId, token: randomUUID() };
      receipts.push(receipt);
      return { status: 'purchased', receipt };
    },

    restore: async () => [...receipts],
  };
}
