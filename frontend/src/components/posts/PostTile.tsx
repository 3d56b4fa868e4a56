import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';
import type { PostResponse } from '@/services/generated/schema';

import { AppText } from '../AppText';
import { AiLabel } from './AiLabel';
import { TileCover } from './covers/TileCover';
import { LikeButton } from './LikeButton';
import { getPostAccessibilityLabel, getPostTitle, getPublisher, isIdolNote } from './postContent';
import { useOpenPost } from './useOpenPost';

export const TILE_GAP = 10;

export const PostTile = memo(function PostTile({ post }: { post: PostResponse }) {
  const { t } = useTranslation();
  const openPost = useOpenPost(post);
  const width = (useSafeAreaFrame().width - 2 * GUTTER - TILE_GAP) / 2;

  return (
    <View
      role="article"
      className="overflow-hidden rounded-thumbnail bg-card-background"
      style={{ marginHorizontal: TILE_GAP / 2, marginBottom: TILE_GAP }}
    >
      <Pressable
        role="button"
        aria-label={getPostAccessibilityLabel(post)}
        onPress={openPost}
        className="active:opacity-80"
      >
        <TileCover post={post} width={width} />
        <View className="gap-0.5 px-2.5 pb-[13px] pt-2.5">
          {!isIdolNote(post) && (
            <View className="flex-row items-start gap-1.5">
              <AppText variant="label" numberOfLines={2} className="flex-1">
                {getPostTitle(post)}
              </AppText>
              {post.isAiGenerated && <AiLabel text={t('posts.aiBadge')} />}
            </View>
          )}
          <AppText variant="caption" color="muted" numberOfLines={1} className="pr-14">
            {post.author ? `@${post.author.handle}` : getPublisher(post).name}
          </AppText>
        </View>
      </Pressable>
      <View className="absolute bottom-0 right-0">
        <LikeButton post={post} size="small" />
      </View>
    </View>
  );
});
