import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { selectIsSignedIn } from '@/store/account/session';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Renders nothing while online. Its background is opaque, so it is legible on top of artwork. */
export function OfflineBanner({ isCompact = false }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  if (useIsOnline()) return null;

  return (
    <View
      role="alert"
      className={clsx('overflow-hidden rounded-tile bg-background', isCompact ? 'self-start' : 'mx-4 mb-2')}
    >
      <View className="flex-row items-center gap-2 bg-warning-tint/15 px-3.5 py-2">
        <Icon name="cloud-offline-outline" size={16} color="warning" />
        <AppText variant="caption" font="semibold" color="warning">
          {t('common.offline')}
        </AppText>
        {isSignedIn && !isCompact && (
          <AppText variant="caption" color="warning" className="flex-1">
            {t('common.offlineDetail')}
          </AppText>
        )}
      </View>
    </View>
  );
}
