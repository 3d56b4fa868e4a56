import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { useTheme } from '@/hooks/useTheme';
import type { UserProfileResponse } from '@/services/generated/schema';
import { formatCompactNumber } from '@/utils/formatNumbers';

const COUNT_FIELDS = ['postCount', 'followerCount', 'followingCount'] as const;

type Props = {
  user: Pick<UserProfileResponse, 'displayName' | 'handle' | 'avatar' | 'bio'>;
  /** Undefined while the counts load. */
  counts: Pick<UserProfileResponse, (typeof COUNT_FIELDS)[number]> | undefined;
  action: ReactNode;
};

export function ProfileSummary({ user, counts, action }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View className="items-center gap-3 px-6 pb-3">
      <Avatar name={user.displayName} media={user.avatar} size={96} ringColor={colors.brand} />
      <View className="self-stretch">
        <AppText role="heading" variant="heading" className="text-center">
          {user.displayName}
        </AppText>
        <AppText variant="caption" color="muted" className="text-center">{`@${user.handle}`}</AppText>
        {user.bio ? <AppText className="pt-2 text-center">{user.bio}</AppText> : null}
      </View>
      <View className="w-full max-w-[300px] flex-row">
        {COUNT_FIELDS.map((field) => (
          <View key={field} accessible className="flex-1 items-center">
            <AppText variant="subheading">{counts ? formatCompactNumber(counts[field]) : '–'}</AppText>
            <AppText variant="caption" color="muted" className="text-center">
              {t(`profiles.counts.${field}`, { count: counts?.[field] ?? 0 })}
            </AppText>
          </View>
        ))}
      </View>
      <View className="min-w-[200px]">{action}</View>
    </View>
  );
}
