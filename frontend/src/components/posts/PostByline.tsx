import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { PostResponse } from '@/services/generated/schema';
import { formatRelativeTime } from '@/utils/formatDates';

import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { getPublisher } from './postContent';
import { IdolName } from '../idols/IdolName';

/** The publisher and the time of a post. It fills the rest of its row, and opens the publisher's profile. */
export function PostByline({ post }: { post: PostResponse }) {
  const { name, avatar, href } = getPublisher(post);
  // The card is memoized, so the relative time needs its own trigger to update.
  useCurrentTime(millisecondsInMinute);

  return (
    <Pressable
      role="link"
      onPress={() => router.navigate(href)}
      className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-70"
    >
      <Avatar name={name} media={avatar} size={40} />
      <View className="flex-1">
        {post.author ? (
          <AppText font="semibold" numberOfLines={1}>
            {name} <AppText variant="caption" color="muted">{`@${post.author.handle}`}</AppText>
          </AppText>
        ) : (
          <IdolName name={name} />
        )}
        <AppText variant="caption" color="muted">
          {formatRelativeTime(post.createdAt)}
        </AppText>
      </View>
    </Pressable>
  );
}
