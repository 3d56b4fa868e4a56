import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

export function EditProfileButton() {
  const { t } = useTranslation();

  return (
    <Button
      label={t('profiles.editProfile')}
      icon="create-outline"
      variant="secondary"
      size="small"
      onPress={() => router.navigate('/edit-profile')}
    />
  );
}
