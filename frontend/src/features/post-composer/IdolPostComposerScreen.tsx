import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { navigateBack } from '@/utils/navigation';

import { IdolPostForm } from './components/IdolPostForm';

export function IdolPostComposerScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();

  return (
    <Screen>
      <ScreenHeader title={t('composers.idolPost.title')} backKind="close" />
      {role === 'idol_operator' ? (
        <IdolPostForm />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t('composers.idolPost.forbiddenTitle')}
          description={t('composers.idolPost.forbiddenDescription')}
          action={{ label: t('common.goBack'), variant: 'secondary', onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}
