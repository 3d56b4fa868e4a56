import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';
import type { PostResponse } from '@/services/generated/schema';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { MediaThumbnail } from '../media/MediaThumbnail';
import { Panel } from '../Panel';
import { getCoverAspectRatio } from './covers/aspectRatios';
import { MediaCarousel } from './covers/MediaCarousel';
import { WorkCover } from './covers/WorkCover';
import { FanArtIdolChip } from './FanArtIdolChip';
import { PostActions } from './PostActions';
import { PostByline } from './PostByline';
import { getPostAccessibilityLabel, hasOwnMedia, isIdolNote } from './postContent';
import { useOpenPost } from './useOpenPost';
import { usePostMenu } from './usePostMenu';

// The gutter, the panel's border and its padding.
const COVER_INSET = GUTTER + 1 + 12;
// With a taller cover, the tab bar would hide the actions of the first post.
const MIN_ASPECT_RATIO = 1.05;
const CARD_WIDTH_RATIO = 0.68;

export const PostCard = memo(function PostCard({ post }: { post: PostResponse }) {
  const { t } = useTranslation();
  const openPost = useOpenPost(post);
  const openComments = useOpenPost(post, 'comments');
  const openMenu = usePostMenu();
  const coverWidth = useSafeAreaFrame().width - 2 * COVER_INSET;

  return (
    <Panel role="article" className="mx-4 mt-3 pb-1">
      <View className="flex-row items-center py-2 pl-3 pr-1">
        <PostByline post={post} />
        <IconButton
          icon="ellipsis-horizontal"
          color="muted"
          accessibilityLabel={t('common.moreOptions')}
          onPress={() => openMenu(post)}
        />
      </View>
      <View className="gap-2.5 px-3 pb-0.5">
        <View className="overflow-hidden rounded-thumbnail">
          {hasOwnMedia(post) ? (
            <MediaCarousel
              // The list recycles cards, and the key resets the page index.
              key={post.id}
              media={post.media}
              width={coverWidth}
              aspectRatio={getCoverAspectRatio(post.media, MIN_ASPECT_RATIO)}
              renderMedia={(media) => <MediaThumbnail media={media} className="flex-1" />}
              onPress={openPost}
            />
          ) : (
            <Pressable
              role="button"
              aria-label={getPostAccessibilityLabel(post)}
              onPress={openPost}
              className="active:opacity-90"
            >
              <WorkCover post={post} cardWidth={coverWidth * CARD_WIDTH_RATIO} maxLineCount={8} />
            </Pressable>
          )}
        </View>
        {post.caption && !isIdolNote(post) ? (
          <Pressable role="link" onPress={openPost} className="px-0.5 active:opacity-70">
            <AppText numberOfLines={4}>{post.caption}</AppText>
          </Pressable>
        ) : null}
        <FanArtIdolChip post={post} />
      </View>
      <PostActions post={post} onPressComments={openComments} />
    </Panel>
  );
});
