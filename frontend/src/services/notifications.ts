import { api } from './api';
import type { NotificationPage, NotificationReadRequest, UnreadNotificationsResponse } from './generated/schema';
import { CURSOR_PAGINATION, flattenPages, type Cursor } from './pagination';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery<NotificationPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/notifications', params: { cursor: pageParam } }),
      // isActorFollowed changes with a follow, which invalidates User.
      providesTags: ['Notification', 'User'],
    }),
    getUnreadNotifications: build.query<UnreadNotificationsResponse, void>({
      query: () => ({ path: '/notifications/unread' }),
      providesTags: ['Notification'],
    }),
    markNotificationsRead: build.mutation<UnreadNotificationsResponse, NotificationReadRequest>({
      query: (body) => ({ method: 'POST', path: '/notifications/read', body }),
      async onQueryStarted({ targetId }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          notificationsApi.util.updateQueryData('listNotifications', undefined, (data) => {
            for (const notification of flattenPages(data)) {
              if (!targetId || notification.targetId === targetId) notification.isRead = true;
            }
          }),
        );
        await queryFulfilled.then(({ data }) => dispatch(setUnreadNotificationCount(data.unreadCount)), patch.undo);
      },
    }),
  }),
});

export function setUnreadNotificationCount(unreadCount: number) {
  return notificationsApi.util.upsertQueryEntries([
    { endpointName: 'getUnreadNotifications', arg: undefined, value: { unreadCount } },
  ]);
}

export function setActorFollowed(actorId: string, isFollowed: boolean) {
  return notificationsApi.util.updateQueryData('listNotifications', undefined, (data) => {
    for (const notification of flattenPages(data)) {
      if (notification.actor?.id === actorId) notification.isActorFollowed = isFollowed;
    }
  });
}

export const { useListNotificationsInfiniteQuery, useGetUnreadNotificationsQuery, useMarkNotificationsReadMutation } =
  notificationsApi;
