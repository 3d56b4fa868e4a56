import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useTheme } from '@/hooks/useTheme';
import type { UserProfileResponse } from '@/services/generated/schema';

import { ProfileCounts } from './ProfileCounts';

/** Shorter than CreatorSummary, so that the library links and the published work fit above the tab bar. */
export function OwnProfileSummary({ profile }: { profile: UserProfileResponse | undefined }) {
  const { colors } = useTheme();
  const { displayName, handle, avatar, bio } = useCurrentUser();

  return (
    <View className="gap-3 px-4 pb-3 pt-1">
      <View className="flex-row items-center gap-4">
        <Avatar name={displayName} media={avatar} size={84} ringColor={colors.brand} />
        <View className="flex-1 gap-1.5">
          <View>
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {displayName}
            </AppText>
            <AppText variant="caption" color="muted" numberOfLines={1}>{`@${handle}`}</AppText>
          </View>
          <ProfileCounts profile={profile} />
        </View>
      </View>
      {bio ? <AppText>{bio}</AppText> : null}
    </View>
  );
}
