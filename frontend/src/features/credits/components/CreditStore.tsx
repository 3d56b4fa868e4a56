import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { OfflineNotice } from '@/components/states/OfflineNotice';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { BillingService } from '@/integrations/billingService';
import type { CreditProduct } from '@/services/generated/schema';

import { useCreditPurchases } from '../useCreditPurchases';
import { useStoreProducts } from '../useStoreProducts';
import { CreditProductTile } from './CreditProductTile';

type Props = { billingService: BillingService; products: CreditProduct[] };

export function CreditStore({ billingService, products }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { storeProducts, reloadProducts } = useStoreProducts(billingService);
  const { pendingOperation, notice, purchaseProduct, restorePurchases } = useCreditPurchases(billingService);
  // The server defines the credits of a product, and the store its price.
  const offers = products.flatMap((product) => {
    const storeProduct = storeProducts?.find(({ id }) => id === product.id);
    return storeProduct ? [{ ...product, ...storeProduct }] : [];
  });
  const isDisabled = !isOnline || pendingOperation !== null;

  return (
    <View className="gap-2.5">
      <SectionHeader
        title={t('credits.getMore')}
        action={
          <Button
            label={t('credits.restore')}
            variant="text"
            size="small"
            className="-my-3 -mr-4"
            isBusy={pendingOperation === 'restore'}
            isDisabled={isDisabled}
            onPress={restorePurchases}
          />
        }
      />
      {!storeProducts && (
        <Skeleton>
          <SkeletonBlock className="h-40 rounded-card" />
        </Skeleton>
      )}
      {offers.length > 0 && (
        <View className="flex-row gap-2.5">
          {offers.map((offer, index) => (
            <CreditProductTile
              key={offer.id}
              creditCount={offer.creditCount}
              displayPrice={offer.displayPrice}
              iconCount={index + 1}
              isBusy={pendingOperation === offer.id}
              isDisabled={isDisabled}
              onPress={() => purchaseProduct(offer.id)}
            />
          ))}
        </View>
      )}
      {isOnline && storeProducts && offers.length === 0 && (
        <Notice
          message={t('credits.storeUnreachable')}
          action={<Button label={t('common.retry')} variant="secondary" size="small" onPress={reloadProducts} />}
        />
      )}
      {notice && <Notice {...notice} />}
      <OfflineNotice message={t('credits.offline')} />
      <AppText variant="caption" color="muted">
        {t('credits.purchaseHint')}
      </AppText>
    </View>
  );
}
