import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { UserProfileResponse } from '@/services/generated/schema';
import { formatCompactNumber } from '@/utils/formatNumbers';

const COUNT_FIELDS = ['postCount', 'followerCount', 'followingCount'] as const;

type Props = {
  /** Undefined while it loads. */
  profile: UserProfileResponse | undefined;
  isCentered?: boolean;
};

export function ProfileCounts({ profile, isCentered = false }: Props) {
  const { t } = useTranslation();

  return (
    <View
      className={clsx('flex-row flex-wrap', isCentered ? 'justify-center gap-x-3' : 'max-w-60 justify-between gap-x-2')}
    >
      {COUNT_FIELDS.map((field) => (
        <View key={field} accessible className={clsx(isCentered && 'min-w-20 items-center')}>
          <AppText variant="subheading">{profile ? formatCompactNumber(profile[field]) : '–'}</AppText>
          <AppText variant="caption" color="muted">
            {t(`profiles.counts.${field}`, { count: profile?.[field] ?? 0 })}
          </AppText>
        </View>
      ))}
    </View>
  );
}
