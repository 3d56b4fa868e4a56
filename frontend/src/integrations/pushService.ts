import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n';
import type { NotificationResponse } from '@/services/generated/schema';
import { decodeAccessToken } from '@/utils/accessTokens';
import type { Unsubscribe } from '@/utils/subscriptions';

import type { RealtimeClient } from './realtimeClient';

export type PushPermission = 'granted' | 'denied' | 'undetermined';
export type PushTarget = Pick<NotificationResponse, 'kind' | 'targetId'>;
export type PushMessage = { title: string; body: string; target: PushTarget };

export interface PushService {
  /** Addresses pushes to the account of the access token `token`. Unsubscribing removes the displayed ones. */
  register(token: string): Unsubscribe;
  onReceive(handler: (notification: NotificationResponse) => void): Unsubscribe;
  displayPush(message: PushMessage): Promise<void>;
  /** `handler` runs when the user taps a push of the registered account, including the tap that launched the app. */
  onOpen(handler: (target: PushTarget) => void): Unsubscribe;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
}

type PushData = { userId: string; target: PushTarget };

const ANDROID_CHANNEL_ID = 'default';

function mapPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  // Android reports the status "denied" even before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Receives pushes on the app's own socket, so none arrives while the app is closed. */
export function createPushService(realtimeClient: RealtimeClient): PushService {
  let registeredUserId: string | undefined;

  return {
    register(token) {
      registeredUserId = decodeAccessToken(token).userId;
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          // Android shows no banner for a silent notification.
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      void Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: i18n.t('notifications.title'),
        importance: Notifications.AndroidImportance.HIGH,
      });
      return () => void Notifications.dismissAllNotificationsAsync();
    },

    onReceive: (handler) => realtimeClient.onEvent('notify', ({ notification }) => handler(notification)),

    async displayPush({ title, body, target }) {
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: { userId: registeredUserId, target } },
        trigger: { channelId: ANDROID_CHANNEL_ID },
      });
    },

    onOpen(handler) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const { userId, target } = response.notification.request.content.data as PushData;
        if (userId === registeredUserId) handler(target);
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    getPermission: async () => mapPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => mapPermission(await Notifications.requestPermissionsAsync()),
  };
}
