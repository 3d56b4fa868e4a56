import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';

export function NewMessagesDivider() {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <View className="h-px flex-1 bg-brand/40" />
      <AppText variant="caption" font="semibold" color="brand">
        {t('party.room.newMessages')}
      </AppText>
      <View className="h-px flex-1 bg-brand/40" />
    </View>
  );
}
