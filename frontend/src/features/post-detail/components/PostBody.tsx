import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { StoryReader } from '@/components/fanfic/StoryReader';
import { UserFollowButton } from '@/components/follows/UserFollowButton';
import { FanArtIdolChip } from '@/components/posts/FanArtIdolChip';
import { PostByline } from '@/components/posts/PostByline';
import { hasOwnMedia, isIdolNote } from '@/components/posts/postContent';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PostResponse } from '@/services/generated/schema';

import { PostMedia } from './PostMedia';
import { ZoomableWorkCover } from './ZoomableWorkCover';

function PostWork({ post }: { post: PostResponse }) {
  const { width } = useSafeAreaFrame();

  if (post.fanfic) return <StoryReader story={post.fanfic} />;
  if (hasOwnMedia(post)) return <PostMedia media={post.media} width={width} />;
  return <ZoomableWorkCover post={post} width={width} />;
}

export function PostBody({ post }: { post: PostResponse }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { author, caption, oc } = post;

  return (
    <>
      <View className="flex-row items-center gap-2 px-4 pb-3 pt-1">
        <PostByline post={post} />
        {author && author.id !== currentUser.id && <UserFollowButton userId={author.id} />}
      </View>
      <PostWork post={post} />
      <View className="gap-3 px-4 pb-1 pt-3">
        {caption && !isIdolNote(post) ? <AppText selectable>{caption}</AppText> : null}
        <FanArtIdolChip post={post} />
        {oc?.backstory ? <AppText numberOfLines={4}>{oc.backstory}</AppText> : null}
        {oc && (
          <Button
            label={t('posts.meetOc', { name: oc.name })}
            icon="person-outline"
            variant="secondary"
            onPress={() => router.navigate(`/oc/${oc.id}`)}
          />
        )}
      </View>
    </>
  );
}
