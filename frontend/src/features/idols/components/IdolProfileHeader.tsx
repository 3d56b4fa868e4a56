import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { GradientFill } from '@/components/GradientFill';
import { IconButton } from '@/components/IconButton';
import { IdolName } from '@/components/idols/IdolName';
import { MediaImage } from '@/components/MediaImage';
import { PostSkeletonBlocks } from '@/components/posts/PostSkeletons';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { useTheme } from '@/hooks/useTheme';
import type { IdolResponse } from '@/services/generated/schema';

import { FollowerCount } from './FollowerCount';
import { IdolFollowButton } from './IdolFollowButton';

const BANNER_HEIGHT = 230;
const LARGE_BUTTON_MIN_WIDTH = 360;

type Props = { idol: IdolResponse; onShareFanArt: () => void };

export function IdolProfileHeader({ idol, onShareFanArt }: Props) {
  const { t } = useTranslation();
  const { background, scrim } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactWidth(LARGE_BUTTON_MIN_WIDTH);

  return (
    <View>
      <View style={{ height: BANNER_HEIGHT + insets.top, backgroundColor: idol.signatureColor }}>
        {idol.banner && <MediaImage media={idol.banner} variant="original" className="flex-1" />}
        <GradientFill colors={[`${scrim}80`, `${scrim}00`]} locations={[0, 0.35]} />
        <GradientFill colors={[`${background}00`, background]} locations={[0.68, 1]} />
      </View>
      <View className="-mt-14 gap-2 px-4 pb-1">
        <View className="flex-row items-end gap-2">
          <View className="mr-auto rounded-full bg-background">
            <Avatar name={idol.name} media={idol.avatar} size={90} ringColor={idol.signatureColor} />
          </View>
          <View className="shrink flex-row items-center gap-2">
            <IconButton
              icon="color-palette-outline"
              variant="filled"
              accessibilityLabel={t('posts.create.fan_art')}
              onPress={onShareFanArt}
            />
            <IdolFollowButton idol={idol} size={isCompact ? 'small' : 'large'} className="min-w-28 shrink" />
          </View>
        </View>
        <View>
          <IdolName role="heading" name={idol.name} variant="heading" font="bold" numberOfLines={2} />
          <FollowerCount count={idol.followerCount} />
        </View>
        {idol.bio ? <AppText>{idol.bio}</AppText> : null}
      </View>
    </View>
  );
}

export function IdolProfileHeaderSkeleton() {
  return (
    <Skeleton className="gap-3 px-4">
      <SkeletonBlock className="h-40 rounded-card" />
      <SkeletonBlock className="-mt-14 h-[90px] w-[90px] rounded-full border-4 border-background" />
      <SkeletonBlock className="h-6 w-1/3 rounded-full" />
      <SkeletonBlock className="mb-10 h-4 w-4/5 rounded-full" />
      <PostSkeletonBlocks />
    </Skeleton>
  );
}
