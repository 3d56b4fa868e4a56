import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

type Props = { count: number; className?: string };

/** An unread count. Renders nothing for 0. */
export function CountBadge({ count, className }: Props) {
  const { t } = useTranslation();
  if (count === 0) return null;

  return (
    <View
      aria-label={t('common.unreadCount', { count })}
      className={clsx('h-5 min-w-5 items-center justify-center rounded-full bg-brand-fill px-1.5', className)}
    >
      <AppText variant="badge" font="bold" color="white" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
