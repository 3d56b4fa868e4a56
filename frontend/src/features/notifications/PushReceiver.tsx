import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAppSelector } from '@/hooks/useAppStore';
import { isPushTargetDisplayed } from '@/hooks/useDisplayedPushTarget';
import { useIntegrations } from '@/hooks/useIntegrations';
import type { NotificationResponse } from '@/services/generated/schema';
import { useMarkNotificationsReadMutation } from '@/services/notifications';
import { selectAccessToken } from '@/store/account/session';

import { getNotificationText, getTargetPath } from './notificationContent';
import { useOpenNotification } from './useOpenNotification';

/** Displays each push that the open screen does not already show, and opens the target of a tapped push. */
export function PushReceiver() {
  const { t } = useTranslation();
  const { pushService } = useIntegrations();
  const accessToken = useAppSelector(selectAccessToken);
  const pathname = usePathname();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  const handleOpen = useEffectEvent(useOpenNotification());
  const handleReceive = useEffectEvent((notification: NotificationResponse) => {
    const { kind, targetId } = notification;
    const isInBackground = AppState.currentState === 'background';
    const isTargetOpen = pathname === getTargetPath(notification) || isPushTargetDisplayed(targetId);
    if (isTargetOpen && !isInBackground) {
      void markNotificationsRead({ targetId });
    } else if (isInBackground || pathname !== '/notifications') {
      void pushService.displayPush({ ...getNotificationText(t, notification), target: { kind, targetId } });
    }
  });

  useEffect(() => {
    if (!accessToken) return;
    const subscriptions = [
      pushService.register(accessToken),
      pushService.onReceive((notification) => handleReceive(notification)),
      pushService.onOpen((target) => handleOpen(target)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [accessToken, pushService]);

  return null;
}
