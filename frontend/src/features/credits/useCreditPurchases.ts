import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/useToast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { hasErrorCode } from '@/integrations/apiResult';
import type { BillingService } from '@/integrations/billingService';
import { useRedeemReceiptMutation } from '@/services/credits';
import { getErrorMessage } from '@/services/errorMessages';
import type { CreditProductId, Receipt } from '@/services/generated/schema';
import { playLightHaptic } from '@/utils/haptics';

type Operation = CreditProductId | 'restore';
type PurchaseNotice = { message: string; tone: 'danger' | 'warning' };

type CreditPurchases = {
  pendingOperation: Operation | null;
  /** Describes the last operation, if it did not complete. */
  notice: PurchaseNotice | null;
  purchaseProduct: (productId: CreditProductId) => Promise<void>;
  restorePurchases: () => Promise<void>;
};

export function useCreditPurchases(billingService: BillingService): CreditPurchases {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const userId = useCurrentUser().id;
  const [redeemReceipt] = useRedeemReceiptMutation();
  const [pendingOperation, setPendingOperation] = useState<Operation | null>(null);
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  function buildRedemptionNotice(error: unknown): PurchaseNotice {
    if (hasErrorCode(error, 'receipt_invalid')) return { message: getErrorMessage(error), tone: 'danger' };
    const isPending = hasErrorCode(error, 'purchase_pending');
    return { message: t(isPending ? 'errors.purchase_pending' : 'credits.redemptionFailed'), tone: 'warning' };
  }

  async function redeemReceipts(receipts: Receipt[]): Promise<void> {
    const results = await Promise.all(receipts.map((receipt) => redeemReceipt(receipt)));
    const grantedCount = results.reduce((total, { data }) => total + (data?.grantedCreditCount ?? 0), 0);
    const error = results.find((result) => result.error)?.error;

    if (error) setNotice(buildRedemptionNotice(error));
    if (grantedCount > 0) {
      playLightHaptic();
      showToast(t('credits.granted', { creditCount: grantedCount }));
    } else if (!error) {
      showToast(t('credits.upToDate'));
    }
  }

  async function runOperation(operation: Operation, failureMessage: string, run: () => Promise<void>): Promise<void> {
    setPendingOperation(operation);
    setNotice(null);
    await run().catch(() => setNotice({ message: failureMessage, tone: 'danger' }));
    setPendingOperation(null);
  }

  return {
    pendingOperation,
    notice,
    purchaseProduct: (productId) =>
      runOperation(productId, t('credits.purchaseRefused'), async () => {
        const result = await billingService.purchase(productId, userId);
        if (result.status === 'purchased') await redeemReceipts([result.receipt]);
        if (result.status === 'pending') setNotice({ message: t('errors.purchase_pending'), tone: 'warning' });
      }),
    restorePurchases: () =>
      runOperation('restore', t('credits.storeUnreachable'), async () =>
        redeemReceipts(await billingService.restore()),
      ),
  };
}
