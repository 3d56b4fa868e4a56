import { adjustCommentCount } from '@/services/comments';
import type { NotificationResponse } from '@/services/generated/schema';
import { notificationsApi, setUnreadNotificationCount } from '@/services/notifications';
import { flattenPages } from '@/services/pagination';

import type { AppThunk, StoreEffect } from './types';

const { invalidateTags, updateQueryData } = notificationsApi.util;

function prependNotification(notification: NotificationResponse) {
  return updateQueryData('listNotifications', undefined, (data) => {
    const isListed = flattenPages(data).some(({ id }) => id === notification.id);
    if (!isListed) data.pages[0]?.items.unshift(notification);
  });
}

/** Adds a new comment or follower to the mounted post or profile. */
function refreshTarget({ kind, targetId }: NotificationResponse): AppThunk {
  return (dispatch) => {
    if (kind === 'follow') dispatch(invalidateTags(['User']));
    if (kind === 'comment') {
      dispatch(invalidateTags(['Comment']));
      dispatch(adjustCommentCount(targetId, 1));
    }
  };
}

export const synchronizeNotifications: StoreEffect = ({ dispatch, integrations: { realtimeClient } }) => [
  // A notification may be published between the first query and the first connection.
  realtimeClient.onConnect(() => dispatch(invalidateTags(['Notification']))),
  realtimeClient.onEvent('notify', ({ notification, unreadCount }) => {
    dispatch(setUnreadNotificationCount(unreadCount));
    dispatch(prependNotification(notification));
    dispatch(refreshTarget(notification));
  }),
];
