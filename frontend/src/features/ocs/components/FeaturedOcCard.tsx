import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CountBadge } from '@/components/CountBadge';
import { InitialFill } from '@/components/InitialFill';
import { MediaImage } from '@/components/MediaImage';
import { AwayLabel } from '@/components/ocs/AwayLabel';
import { Panel } from '@/components/Panel';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import type { OcListItem } from '@/services/generated/schema';

import { formatMessagePreview } from '../formatMessagePreview';

const WIDE_IMAGE_MIN_WIDTH = 360;

export const FeaturedOcCard = memo(function FeaturedOcCard({ oc }: { oc: OcListItem }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth(WIDE_IMAGE_MIN_WIDTH);
  const { id, name, image, lastMessage, unreadCount } = oc;

  return (
    <Panel className="mx-4 mb-2 min-h-[216px] flex-row">
      <Pressable
        role="button"
        aria-label={t('ocs.list.openProfile', { name })}
        onPress={() => router.navigate(`/oc/${id}`)}
        className={clsx('active:opacity-70', isCompact ? 'w-[40%]' : 'w-[46%]')}
      >
        {image ? (
          <MediaImage media={image} contentPosition="top" className="flex-1" />
        ) : (
          <InitialFill name={name} fontSize={72} />
        )}
      </Pressable>
      <View className="flex-1 gap-2 p-3.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="heading" numberOfLines={2} className="flex-1">
            {name}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
        {lastMessage?.proactive && <AwayLabel />}
        <View className="grow pb-1">
          <AppText color={lastMessage ? 'foreground' : 'muted'} numberOfLines={3}>
            {formatMessagePreview(lastMessage)}
          </AppText>
        </View>
        <Button
          label={t(lastMessage?.sender === 'oc' ? 'ocs.list.reply' : 'ocs.chat')}
          icon="chatbubble-ellipses"
          size="small"
          onPress={() => router.navigate(`/oc/${id}/chat`)}
        />
      </View>
    </Panel>
  );
});
