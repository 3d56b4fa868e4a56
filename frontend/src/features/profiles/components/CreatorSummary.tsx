import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { UserFollowButton } from '@/components/follows/UserFollowButton';
import { useTheme } from '@/hooks/useTheme';
import type { UserProfileResponse } from '@/services/generated/schema';

import { ProfileCounts } from './ProfileCounts';

type Props = { profile: UserProfileResponse; isOwnProfile: boolean };

export function CreatorSummary({ profile, isOwnProfile }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { id, displayName, handle, avatar, bio } = profile;

  return (
    <View className="items-center gap-3 px-6 pb-3">
      <Avatar name={displayName} media={avatar} size={96} ringColor={colors.brand} />
      <View className="self-stretch">
        <AppText role="heading" variant="heading" className="text-center">
          {displayName}
        </AppText>
        <AppText variant="caption" color="muted" className="text-center">{`@${handle}`}</AppText>
        {bio ? <AppText className="pt-2 text-center">{bio}</AppText> : null}
      </View>
      <ProfileCounts profile={profile} isCentered />
      <View className="min-w-[200px]">
        {isOwnProfile ? (
          <Button
            label={t('profiles.editProfile')}
            icon="create-outline"
            variant="secondary"
            onPress={() => router.navigate('/edit-profile')}
          />
        ) : (
          <UserFollowButton userId={id} size="large" />
        )}
      </View>
    </View>
  );
}
