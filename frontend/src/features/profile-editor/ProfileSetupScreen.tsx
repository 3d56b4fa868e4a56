import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { useAppDispatch } from '@/hooks/useAppStore';
import { signedOut } from '@/store/account/session';

import { ProfileForm } from './components/ProfileForm';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <Screen>
      <Button
        label={t('profileEditor.useAnotherEmail')}
        icon="chevron-back"
        variant="text"
        size="small"
        className="-ml-1 self-start"
        onPress={() => dispatch(signedOut())}
      />
      <ProfileForm
        defaultValues={{ displayName: '', handle: '', bio: '' }}
        submitLabel={t('profileEditor.finishSetup')}
        header={
          <View className="gap-2">
            <AppText role="heading" variant="title">
              {t('profileEditor.setupTitle')}
            </AppText>
            <AppText color="muted">{t('profileEditor.setupDescription')}</AppText>
          </View>
        }
      />
    </Screen>
  );
}
