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

import { LibraryLinks } from './components/LibraryLinks';
import { OwnProfileSummary } from './components/OwnProfileSummary';
import { PublishedWorkGrid } from './components/PublishedWorkGrid';
import { StaffLink } from './components/StaffLink';

export function OwnProfileScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { currentData: profile, refetch: refetchProfile } = useGetUserProfileQuery(user.id);
  const listRef = useRef<FlashListRef<PostResponse>>(null);
  useScrollToTop(listRef);

  // The tab stays mounted while other users change its follower count.
  useFocusEffect(useCallback(() => void refetchProfile(), [refetchProfile]));

  return (
    <Screen>
      <TabHeader
        title={t('profiles.title')}
        actions={
          <>
            <IconButton
              icon="create-outline"
              variant="filled"
              accessibilityLabel={t('profiles.editProfile')}
              onPress={() => router.navigate('/edit-profile')}
            />
            <IconButton
              icon="settings-outline"
              variant="filled"
              accessibilityLabel={t('profiles.settings')}
              onPress={() => router.navigate('/settings')}
            />
          </>
        }
      />
      <PublishedWorkGrid ref={listRef} author={user} isOwnProfile onRefresh={refetchProfile}>
        <OwnProfileSummary profile={profile} />
        <LibraryLinks />
        {user.role !== 'user' && <StaffLink role={user.role} />}
      </PublishedWorkGrid>
    </Screen>
  );
}
