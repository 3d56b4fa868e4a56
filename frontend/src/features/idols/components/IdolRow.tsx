import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { IdolName } from '@/components/idols/IdolName';
import type { IdolResponse } from '@/services/generated/schema';

import { FollowerCount } from './FollowerCount';
import { IdolFollowButton } from './IdolFollowButton';

export const IdolRow = memo(function IdolRow({ idol }: { idol: IdolResponse }) {
  return (
    <View className="flex-row items-center gap-2 px-4 py-2.5">
      <Pressable
        role="link"
        onPress={() => router.navigate(`/idols/${idol.id}`)}
        className="flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <Avatar name={idol.name} media={idol.avatar} size={66} ringColor={idol.signatureColor} />
        <View className="flex-1">
          <IdolName name={idol.name} />
          <FollowerCount count={idol.followerCount} />
        </View>
      </Pressable>
      <IdolFollowButton idol={idol} className="min-w-[100px]" />
    </View>
  );
});
