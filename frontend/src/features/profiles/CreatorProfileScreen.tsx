import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { UserFollowButton } from '@/components/follows/UserFollowButton';
import { IconButton } from '@/components/IconButton';
import { buildBlockAction, buildReportAction } from '@/components/moderation/menuActions';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { hasErrorCode } from '@/integrations/apiResult';
import { useGetUserProfileQuery } from '@/services/users';

import { EditProfileButton } from './components/EditProfileButton';
import { ProfileSummary, ProfileSummarySkeleton } from './components/ProfileSummary';
import { PublishedWorkGrid } from './components/PublishedWorkGrid';

export function CreatorProfileScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const { showActionMenu } = useDialogs();
  const isOwnProfile = useCurrentUser().id === userId;
  const profileQuery = useGetUserProfileQuery(userId);
  const menuTarget =
    isOwnProfile || hasErrorCode(profileQuery.error, 'not_found') ? undefined : profileQuery.currentData;

  return (
    <Screen>
      <ScreenHeader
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
      <QueryBoundary query={profileQuery} skeleton={<ProfileSummarySkeleton />} notFoundTitle={t('profiles.notFound')}>
        {(profile) => (
          <PublishedWorkGrid author={profile} isOwnProfile={isOwnProfile} onRefresh={profileQuery.refetch}>
            <ProfileSummary
              user={profile}
              counts={profile}
              action={isOwnProfile ? <EditProfileButton /> : <UserFollowButton userId={userId} size="large" />}
            />
          </PublishedWorkGrid>
        )}
      </QueryBoundary>
    </Screen>
  );
}
