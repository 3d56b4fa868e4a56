import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '../Button';
import { Notice } from '../Notice';

export function SavePermissionNotice() {
  const { t } = useTranslation();

  return (
    <Notice
      tone="muted"
      icon="images-outline"
      message={t('media.savePermissionDenied')}
      action={
        <Button label={t('media.openSettings')} variant="text" size="small" onPress={() => Linking.openSettings()} />
      }
    />
  );
}
