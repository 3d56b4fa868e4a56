import type { FlashListRef } from '@shopify/flash-list';
import { router, useFocusEffect, useScrollToTop } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PostResponse } from '@/services/generated/schema';
import { useGetUserProfileQuery } from '@/services/users';

import { EditProfileButton } from './components/EditProfileButton';
import { LibraryLinks } from './components/LibraryLinks';
import { ProfileSummary } from './components/ProfileSummary';
import { PublishedWorkGrid } from './components/PublishedWorkGrid';
import { StaffLink } from './components/StaffLink';

export function OwnProfileScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { currentData: counts, refetch: refetchCounts } = useGetUserProfileQuery(user.id);
  const listRef = useRef<FlashListRef<PostResponse>>(null);
  useScrollToTop(listRef);

  // The tab stays mounted while other users change its follower count.
  useFocusEffect(useCallback(() => void refetchCounts(), [refetchCounts]));

  return (
    <Screen>
      <TabHeader
        title={t('profiles.title')}
        actions={
          <IconButton
            icon="settings-outline"
            variant="filled"
            accessibilityLabel={t('profiles.settings')}
            onPress={() => router.navigate('/settings')}
          />
        }
      />
      <PublishedWorkGrid ref={listRef} author={user} isOwnProfile onRefresh={refetchCounts}>
        <ProfileSummary user={user} counts={counts} action={<EditProfileButton />} />
        <LibraryLinks />
        {user.role !== 'user' && <StaffLink role={user.role} />}
      </PublishedWorkGrid>
    </Screen>
  );
}
