import { DeviceEventEmitter } from 'react-native';

import type { PushService } from '@/integrations/pushService';
import type { RealtimeClient } from '@/integrations/realtimeClient';

/** The payload is the displayed PushMessage, or null to remove it. */
export const PUSH_DISPLAY_EVENT = 'pushDisplay';
/** The payload is a PushTarget. */
export const PUSH_OPEN_EVENT = 'pushOpen';

/** Logs each push and raises a local event, which PushBanner displays in place of the system. */
export function createConsolePushService(realtimeClient: RealtimeClient): PushService {
  return {
    register: () => () => DeviceEventEmitter.emit(PUSH_DISPLAY_EVENT, null),
    onReceive: (handler) => realtimeClient.onEvent('notify', ({ notification }) => handler(notification)),
    async displayPush(message) {
      console.info(`Push: ${message.title}`);
      DeviceEventEmitter.emit(PUSH_DISPLAY_EVENT, message);
    },
    onOpen(handler) {
      const subscription = DeviceEventEmitter.addListener(PUSH_OPEN_EVENT, handler);
      return () => subscription.remove();
    },
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
  };
}
