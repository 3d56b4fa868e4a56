import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { NotFoundState } from '@/components/states/NotFoundState';

export function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <NotFoundState title={t('navigation.notFoundTitle')} description={t('navigation.notFoundDescription')} />
    </Screen>
  );
}
