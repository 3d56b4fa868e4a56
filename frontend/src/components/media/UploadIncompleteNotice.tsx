import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

export function UploadIncompleteNotice() {
  const { t } = useTranslation();

  return <Notice tone="muted" icon="cloud-upload-outline" message={t('media.uploadIncomplete')} />;
}
