import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '@/hooks/useCloseScreen';

import { EmptyState } from './EmptyState';

export function NotFoundState({ title, description }: { title?: string; description?: string }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  return (
    <EmptyState
      icon="telescope-outline"
      iconColor="ai-accent"
      title={title ?? t('errors.not_found')}
      description={description ?? t('common.notFoundDetail')}
      action={{ label: t('common.goBack'), variant: 'secondary', onPress: closeScreen }}
    />
  );
}
