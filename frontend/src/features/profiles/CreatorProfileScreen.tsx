import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { buildBlockAction, buildReportAction } from '@/components/moderation/menuActions';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { hasErrorCode } from '@/integrations/apiResult';
import { useGetUserProfileQuery } from '@/services/users';

import { CreatorSummary } from './components/CreatorSummary';
import { ProfileSkeleton } from './components/ProfileSkeleton';
import { PublishedWorkGrid } from './components/PublishedWorkGrid';

// The scroll offset at which the display name passes under the header.
const NAME_SCROLL_RANGE = 136;

export function CreatorProfileScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const { showActionMenu } = useDialogs();
  const [isNameVisible, setIsNameVisible] = useState(true);
  const isOwnProfile = useCurrentUser().id === userId;
  const profileQuery = useGetUserProfileQuery(userId);
  const visibleProfile = hasErrorCode(profileQuery.error, 'not_found') ? undefined : profileQuery.currentData;
  const menuTarget = isOwnProfile ? undefined : visibleProfile;

  return (
    <Screen>
      <ScreenHeader
        title={isNameVisible ? undefined : visibleProfile?.displayName}
        actions={
          menuTarget && (
            <IconButton
              icon="ellipsis-horizontal"
              variant="filled"
              accessibilityLabel={t('common.moreOptions')}
              onPress={() =>
                showActionMenu({
                  actions: [buildReportAction('user', userId, menuTarget), buildBlockAction(menuTarget)],
                })
              }
            />
          )
        }
      />
      <QueryBoundary query={profileQuery} skeleton={<ProfileSkeleton />} notFoundTitle={t('profiles.notFound')}>
        {(profile) => (
          <PublishedWorkGrid
            author={profile}
            isOwnProfile={isOwnProfile}
            onRefresh={profileQuery.refetch}
            onScroll={({ nativeEvent }) => setIsNameVisible(nativeEvent.contentOffset.y < NAME_SCROLL_RANGE)}
          >
            <CreatorSummary profile={profile} isOwnProfile={isOwnProfile} />
          </PublishedWorkGrid>
        )}
      </QueryBoundary>
    </Screen>
  );
}
