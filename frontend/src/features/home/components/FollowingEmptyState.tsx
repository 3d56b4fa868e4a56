import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/states/EmptyState';
import { PhotoFan } from '@/components/states/PhotoFan';
import { FEED_PHOTOS } from '@/constants/emptyStatePhotos';

export function FollowingEmptyState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={<PhotoFan sources={FEED_PHOTOS} />}
      title={t('feed.followingEmpty')}
      action={{ label: t('feed.browseIdols'), icon: 'star', onPress: () => router.navigate('/idols') }}
    />
  );
}
