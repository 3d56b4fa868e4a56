import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostResponse } from '@/services/generated/schema';

import { Avatar } from '../Avatar';
import { Chip } from '../Chip';

/** Links fan art to the idol that it shows. It renders nothing for other posts. */
export function FanArtIdolChip({ post: { kind, idol } }: { post: PostResponse }) {
  const { t } = useTranslation();
  if (kind !== 'fan_art' || !idol) return null;

  return (
    <View className="flex-row">
      <Chip
        label={t('posts.fanArtOf', { name: idol.name })}
        leading={<Avatar name={idol.name} media={idol.avatar} size={22} />}
        onPress={() => router.navigate(`/idols/${idol.id}`)}
      />
    </View>
  );
}
