import type { NotificationPage, NotificationResponse } from '@/services/generated/schema';
import { flattenPages, type Page } from '@/services/pagination';

export type NotificationListItem = {
  id: string;
  notification: NotificationResponse;
  isFirstInSection: boolean;
  isLastInSection: boolean;
};

function buildSection(notifications: NotificationResponse[]): Page<NotificationListItem> {
  const items = notifications.map((notification, index) => ({
    id: notification.id,
    notification,
    isFirstInSection: index === 0,
    isLastInSection: index === notifications.length - 1,
  }));
  return { items, nextCursor: null };
}

/** Regroups the loaded pages as two: the unread notifications, then the read ones. */
export function groupNotifications(data: { pages: NotificationPage[] }): { pages: Page<NotificationListItem>[] } {
  const notifications = flattenPages(data);
  return {
    pages: [
      buildSection(notifications.filter(({ isRead }) => !isRead)),
      buildSection(notifications.filter(({ isRead }) => isRead)),
    ],
  };
}
