import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { useTheme } from '@/hooks/useTheme';
import type { IdolResponse } from '@/services/generated/schema';

type RailLinkProps = { label: string; href: string; isMuted: boolean; children: ReactNode };

function RailLink({ label, href, isMuted, children }: RailLinkProps) {
  return (
    <Pressable
      role="link"
      onPress={() => router.navigate(href)}
      className="w-[72px] items-center gap-1 active:opacity-70"
    >
      {children}
      <AppText variant="caption" color={isMuted ? 'muted' : 'foreground'} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Pressable>
  );
}

function RailSkeleton() {
  return (
    <Skeleton className="flex-row gap-2 px-1">
      {Array.from({ length: 5 }, (_, index) => (
        <SkeletonBlock key={index} className="h-16 w-16 rounded-full" />
      ))}
    </Skeleton>
  );
}

/** Followed idols come first, ringed in their signature colors. `idols` is undefined while it loads. */
export function IdolRail({ idols }: { idols: IdolResponse[] | undefined }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <FlatList
      horizontal
      data={[...(idols ?? [])].sort((left, right) => Number(right.isFollowed) - Number(left.isFollowed))}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: 12, paddingTop: 12 }}
      ListHeaderComponent={
        <RailLink label={t('feed.allIdols')} href="/idols" isMuted>
          <View className="h-16 w-16 items-center justify-center rounded-full bg-control-background">
            <Icon name="star" size={22} color="brand" />
          </View>
        </RailLink>
      }
      ListEmptyComponent={idols ? null : RailSkeleton}
      renderItem={({ item: idol }) => (
        <RailLink label={idol.name} href={`/idols/${idol.id}`} isMuted={!idol.isFollowed}>
          <Avatar
            name={idol.name}
            media={idol.avatar}
            size={64}
            ringColor={idol.isFollowed ? idol.signatureColor : colors.border}
          />
        </RailLink>
      )}
    />
  );
}
