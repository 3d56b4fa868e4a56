import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MediaImage } from '@/components/MediaImage';
import type { NotificationResponse } from '@/services/generated/schema';
import { formatRelativeTime } from '@/utils/formatDates';

import type { NotificationListItem } from '../groupNotifications';
import { getNotificationText } from '../notificationContent';
import { ActorFollowButton } from './ActorFollowButton';
import { NotificationIcon } from './NotificationIcon';

type Props = Omit<NotificationListItem, 'id'> & { onOpen: (notification: NotificationResponse) => void };

/** Consecutive unread rows draw one card between them. */
export const NotificationRow = memo(function NotificationRow({
  notification,
  isFirstInSection,
  isLastInSection,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const { kind, actor, isActorFollowed, media, isRead, createdAt } = notification;
  const { title, body } = getNotificationText(t, notification);
  const relativeTime = formatRelativeTime(createdAt, 'short');

  return (
    <View className="px-4">
      {isFirstInSection && (
        <AppText role="heading" variant="label" className="pb-2 pt-4">
          {t(isRead ? 'notifications.readSection' : 'notifications.unreadSection')}
        </AppText>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-3 border-x px-3',
          isRead ? 'border-background bg-background' : 'border-border bg-card-background',
          isFirstInSection && 'rounded-t-card border-t pt-0.5',
          isLastInSection && 'rounded-b-card border-b pb-0.5',
        )}
      >
        <Pressable
          role="button"
          onPress={() => onOpen(notification)}
          className="flex-1 flex-row items-center gap-3 py-[11px] active:opacity-60"
        >
          <NotificationIcon notification={notification} />
          <View className="flex-1 gap-0.5">
            <AppText variant="label">{title}</AppText>
            <View className="flex-row gap-1">
              {body ? (
                <AppText variant="caption" color="muted" numberOfLines={1} className="shrink">
                  {body}
                </AppText>
              ) : null}
              <AppText variant="caption" color="muted" className="shrink-0">
                {body ? `· ${relativeTime}` : relativeTime}
              </AppText>
            </View>
          </View>
          {media && kind !== 'proactive_message' && (
            <MediaImage media={media} contentPosition="top" className="h-11 w-11 rounded-[14px]" />
          )}
        </Pressable>
        {actor && kind === 'follow' && <ActorFollowButton actor={actor} isActorFollowed={isActorFollowed} />}
      </View>
    </View>
  );
});
