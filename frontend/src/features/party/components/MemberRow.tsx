import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import type { UserSummary } from '@/services/generated/schema';

type Props = { member: UserSummary; isHost: boolean; trailing?: ReactNode };

export function MemberRow({ member, isHost, trailing }: Props) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-3 py-2 pl-4 pr-2">
      <Pressable
        role="link"
        onPress={() => router.navigate(`/users/${member.id}`)}
        className="flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <Avatar name={member.displayName} media={member.avatar} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <AppText font="semibold" numberOfLines={1} className="shrink">
              {member.displayName}
            </AppText>
            {isHost && (
              <View className="rounded-full bg-control-background px-2 py-0.5">
                <AppText variant="badge" color="brand">
                  {t('party.members.host')}
                </AppText>
              </View>
            )}
          </View>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            @{member.handle}
          </AppText>
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}
