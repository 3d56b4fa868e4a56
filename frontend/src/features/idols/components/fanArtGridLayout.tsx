import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { OverlayBadge } from '@/components/posts/OverlayBadge';
import { getPostAccessibilityLabel } from '@/components/posts/postContent';
import type { PostListLayout } from '@/components/posts/postListLayouts';
import { useOpenPost } from '@/components/posts/useOpenPost';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import type { PostResponse } from '@/services/generated/schema';

const COLUMN_COUNT = 3;

function FanArtThumbnail({ post }: { post: PostResponse }) {
  const { t } = useTranslation();
  const openPost = useOpenPost(post);
  const [media] = post.media;

  return (
    <Pressable
      role="button"
      aria-label={getPostAccessibilityLabel(post)}
      onPress={openPost}
      className="aspect-square p-px active:opacity-80"
    >
      {media && <MediaThumbnail media={media} className="flex-1" />}
      {post.media.length > 1 && <OverlayBadge corner="left" icon="images" label={String(post.media.length)} />}
      {post.isAiGenerated && <OverlayBadge corner="right" icon="sparkles" label={t('posts.aiBadge')} />}
    </Pressable>
  );
}

export const FAN_ART_GRID_LAYOUT: PostListLayout = {
  numColumns: COLUMN_COUNT,
  renderItem: ({ item }) => <FanArtThumbnail post={item} />,
  skeleton: (
    <Skeleton className="flex-row gap-0.5 pt-px">
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <SkeletonBlock key={index} className="aspect-square flex-1" />
      ))}
    </Skeleton>
  ),
};
