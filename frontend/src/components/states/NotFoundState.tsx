import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/utils/navigation';

import { EmptyState } from './EmptyState';

export function NotFoundState({ title }: { title?: string }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="telescope-outline"
      iconColor="ai-accent"
      title={title ?? t('errors.not_found')}
      description={t('common.notFoundDetail')}
      action={{ label: t('common.goBack'), variant: 'secondary', onPress: navigateBack }}
    />
  );
}
