import { router } from 'expo-router';
import { useCallback } from 'react';

import type { PushTarget } from '@/integrations/pushService';
import { useMarkNotificationsReadMutation } from '@/services/notifications';

import { getTargetPath } from './notificationContent';

/** The returned function marks the notifications of a target as read and opens its screen. */
export function useOpenNotification(): (target: PushTarget) => void {
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  return useCallback(
    (target) => {
      void markNotificationsRead({ targetId: target.targetId });
      router.navigate(getTargetPath(target));
    },
    [markNotificationsRead],
  );
}
