import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUnreadNotificationsQuery } from '@/services/notifications';

import { IconButton } from '../IconButton';

export function NotificationBell() {
  const { t } = useTranslation();
  const { data, refetch } = useGetUnreadNotificationsQuery();
  const count = data?.unreadCount ?? 0;

  // Other screens change the count too, as when the user reads a chat or deletes a post.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return (
    <IconButton
      icon="notifications-outline"
      variant="filled"
      accessibilityLabel={count > 0 ? t('notifications.titleWithCount', { count }) : t('notifications.title')}
      badgeCount={count}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
