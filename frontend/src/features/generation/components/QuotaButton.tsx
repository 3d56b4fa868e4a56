import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import type { GenJobKind, GenQuotaResponse } from '@/services/generated/schema';

/** Shows the remaining allowance for `kind`, or the credit balance once that is what pays. */
export function QuotaButton({ quota, kind }: { quota: GenQuotaResponse; kind: GenJobKind }) {
  const { t } = useTranslation();
  const { remainingCount } = quota[kind];
  const summary =
    remainingCount === 0 && quota.creditBalance > 0
      ? t('generation.quota.creditBalance', { count: quota.creditBalance })
      : t('generation.quota.remaining', { count: remainingCount });

  return (
    <Chip
      label={summary}
      leading={<Icon name="flash" size={15} color="warning" />}
      accessibilityLabel={t('generation.quota.openCredits', { summary })}
      onPress={() => router.navigate('/credits')}
    />
  );
}
