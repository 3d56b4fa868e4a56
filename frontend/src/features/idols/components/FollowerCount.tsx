import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { formatCompactNumber, formatNumber } from '@/utils/formatNumbers';

// Below this count the exact number is shown, so that a new follower sees it change.
const MIN_COMPACT_COUNT = 10_000;

export function FollowerCount({ count }: { count: number }) {
  const { t } = useTranslation();
  const formattedCount = count < MIN_COMPACT_COUNT ? formatNumber(count) : formatCompactNumber(count);

  return (
    <AppText variant="caption" color="muted">
      {t('idols.followers', { count, formattedCount })}
    </AppText>
  );
}
