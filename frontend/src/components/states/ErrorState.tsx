import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/integrations/apiResult';
import { getErrorMessage } from '@/services/errorMessages';

import { EmptyState } from './EmptyState';

type Props = { error: unknown; onRetry: () => void; isRetrying?: boolean };

export function ErrorState({ error, onRetry, isRetrying }: Props) {
  const { t } = useTranslation();
  const isNetworkError = hasErrorCode(error, 'network_error');

  return (
    <EmptyState
      icon={isNetworkError ? 'cloud-offline-outline' : 'alert-circle-outline'}
      iconColor={isNetworkError ? 'warning' : 'danger'}
      title={t('common.loadFailed')}
      description={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', variant: 'secondary', isBusy: isRetrying, onPress: onRetry }}
    />
  );
}
