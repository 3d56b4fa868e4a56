import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { InfoRow } from '@/components/InfoRow';
import { SheetSurface } from '@/components/overlays/SheetSurface';
import { useToast } from '@/components/overlays/useToast';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSetUserBlockMutation } from '@/services/blocks';
import { navigateBack } from '@/utils/navigation';

const EFFECTS = [
  { name: 'content', icon: 'eye-off-outline' },
  { name: 'relations', icon: 'people-outline' },
  { name: 'disclosure', icon: 'notifications-off-outline' },
] as const;

export function BlockScreen() {
  const { t } = useTranslation();
  const { userId, handle } = useLocalSearchParams<{ userId: string; handle: string }>();
  const closeScreen = useCloseScreen();
  const { showToast } = useToast();
  const [setUserBlock, { isLoading, error }] = useSetUserBlockMutation();

  async function blockUser(): Promise<void> {
    const result = await setUserBlock({ userId, isBlocked: true });
    if (result.error) return;
    showToast(t('blocking.blocked', { handle }));
    closeScreen();
  }

  return (
    <SheetSurface isOpen title={t('blocking.title')} onClose={navigateBack} contentClassName="gap-2.5 px-4">
      <AppText variant="subheading" color="muted">
        @{handle}
      </AppText>
      <View className="gap-4 pb-3 pt-1">
        {EFFECTS.map(({ name, icon }) => (
          <InfoRow key={name} icon={icon} {...t(`blocking.effects.${name}`, { returnObjects: true })} />
        ))}
      </View>
      <SubmitFooter
        label={t('blocking.block')}
        variant="danger"
        isBusy={isLoading}
        offlineMessage={t('blocking.offline')}
        error={error}
        onPress={blockUser}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={navigateBack} />
    </SheetSurface>
  );
}
