import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { OcListItem } from '@/services/generated/schema';
import { formatRelativeTime } from '@/utils/formatDates';

import { formatMessagePreview } from '../formatMessagePreview';

export const OcRow = memo(function OcRow({ oc }: { oc: OcListItem }) {
  const { t } = useTranslation();
  const { id, name, image, lastMessage, unreadCount } = oc;
  // A tab stays mounted, so the relative time needs a periodic render.
  useCurrentTime(millisecondsInMinute);

  return (
    <View className="flex-row items-center pl-4">
      <Pressable
        role="button"
        aria-label={t('ocs.list.openProfile', { name })}
        onPress={() => router.navigate(`/oc/${id}`)}
        className="active:opacity-70"
      >
        <Avatar name={name} media={image} size={56} />
      </Pressable>
      <Pressable
        role="button"
        onPress={() => router.navigate(`/oc/${id}/chat`)}
        className="min-h-[76px] flex-1 flex-row items-center gap-3 py-2 pl-3 pr-4 active:opacity-70"
      >
        <View className="flex-1 gap-0.5">
          <AppText font="semibold" numberOfLines={1}>
            {name}
          </AppText>
          <View className="flex-row items-center gap-1">
            {lastMessage?.proactive && <Icon name="moon" size={12} color="ai-accent" />}
            <AppText
              variant="label"
              font="regular"
              color={unreadCount > 0 ? 'foreground' : 'muted'}
              numberOfLines={1}
              className="flex-1"
            >
              {formatMessagePreview(lastMessage)}
            </AppText>
          </View>
        </View>
        {lastMessage ? (
          <View className="items-end gap-1">
            <AppText variant="caption" color="muted">
              {formatRelativeTime(lastMessage.createdAt, 'short')}
            </AppText>
            <CountBadge count={unreadCount} />
          </View>
        ) : (
          <Icon name="chevron-forward" size={18} color="muted" />
        )}
      </Pressable>
    </View>
  );
});
