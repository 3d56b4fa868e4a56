import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

export function DraftRestoredNotice() {
  const { t } = useTranslation();

  return <Notice tone="muted" icon="time-outline" message={t('common.draftRestored')} />;
}
