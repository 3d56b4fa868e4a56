import { useCallback, useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { BillingService, StoreProduct } from '@/integrations/billingService';

type StoreProducts = {
  /** Null while loading. Empty if the store is unreachable. */
  storeProducts: StoreProduct[] | null;
  reloadProducts: () => void;
};

/** Loads the products on mount and after each change of connectivity. Prices are never persisted. */
export function useStoreProducts(billingService: BillingService): StoreProducts {
  const isOnline = useIsOnline();
  const [storeProducts, setStoreProducts] = useState<StoreProduct[] | null>(null);

  const loadProducts = useCallback(() => {
    billingService.listProducts().then(setStoreProducts, () => setStoreProducts([]));
  }, [billingService]);

  useEffect(() => loadProducts(), [loadProducts, isOnline]);

  function reloadProducts(): void {
    setStoreProducts(null);
    loadProducts();
  }

  return { storeProducts, reloadProducts };
}
