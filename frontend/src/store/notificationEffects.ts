import { notificationsApi, setUnreadNotificationCount } from '@/services/notifications';
import { flattenPages } from '@/services/pagination';

import type { StoreEffect } from './types';

export const synchronizeNotifications: StoreEffect = ({ dispatch, integrations }) => [
  // A notification may be published between the first query and the first connection.
  integrations.realtimeClient.onConnect(() => dispatch(notificationsApi.util.invalidateTags(['Notification']))),
  integrations.realtimeClient.onEvent('notify', ({ notification, unreadCount }) => {
    dispatch(setUnreadNotificationCount(unreadCount));
    dispatch(
      notificationsApi.util.updateQueryData('listNotifications', undefined, (data) => {
        const isListed = flattenPages(data).some(({ id }) => id === notification.id);
        if (!isListed) data.pages[0]?.items.unshift(notification);
      }),
    );
  }),
];
