import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/useToast';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDismissToScreen } from '@/hooks/useDismissToScreen';

import { ProfileForm } from './components/ProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const dismissToScreen = useDismissToScreen();
  const { showToast } = useToast();
  const { displayName, handle, bio } = useCurrentUser();

  function closeEditor(): void {
    showToast(t('profileEditor.saved'));
    dismissToScreen('/');
  }

  return (
    <Screen>
      <ScreenHeader title={t('profileEditor.editTitle')} backKind="close" />
      <ProfileForm
        defaultValues={{ displayName, handle, bio }}
        submitLabel={t('profileEditor.saveProfile')}
        onSaved={closeEditor}
      />
    </Screen>
  );
}
