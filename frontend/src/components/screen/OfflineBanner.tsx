import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Renders nothing while online. Its background is opaque, so it is legible on top of artwork. */
export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  return (
    <View role="alert" className="mx-4 mb-2 overflow-hidden rounded-tile bg-background">
      <View className="flex-row items-center gap-2 bg-warning/15 px-3.5 py-2">
        <Icon name="cloud-offline-outline" size={16} color="warning" />
        <AppText variant="caption" font="semibold" color="warning">
          {t('common.offline')}
        </AppText>
        <AppText variant="caption" color="warning" className="flex-1">
          {t('common.offlineDetail')}
        </AppText>
      </View>
    </View>
  );
}
