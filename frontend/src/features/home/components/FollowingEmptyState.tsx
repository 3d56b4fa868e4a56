import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/states/EmptyState';
import { FLOATING_SHADOW } from '@/constants/theme';

// In stacking order.
const PHOTOS = [
  { source: require('@assets/empty-states/feed-left.webp'), x: -80, y: 12, rotate: '-12deg' },
  { source: require('@assets/empty-states/feed-right.webp'), x: 80, y: 12, rotate: '12deg' },
  { source: require('@assets/empty-states/feed-center.webp'), x: 0, y: 0, rotate: '0deg' },
];

export function FollowingEmptyState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      title={t('feed.followingEmpty')}
      action={{ label: t('feed.browseIdols'), icon: 'star', onPress: () => router.navigate('/idols') }}
      illustration={
        <View aria-hidden className="h-44 w-28">
          {PHOTOS.map(({ source, x, y, rotate }) => (
            <View
              key={x}
              className="absolute h-[150px] w-28 rounded-thumbnail bg-white p-1"
              style={{ boxShadow: FLOATING_SHADOW, transform: [{ translateX: x }, { translateY: y }, { rotate }] }}
            >
              <Image source={source} style={{ flex: 1, borderRadius: 12 }} />
            </View>
          ))}
        </View>
      }
    />
  );
}
