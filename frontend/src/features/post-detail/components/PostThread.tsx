import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { PaginatedList } from '@/components/PaginatedList';
import { PostActions } from '@/components/posts/PostActions';
import { RowListSkeleton } from '@/components/states/Skeleton';
import { useListCommentsInfiniteQuery } from '@/services/comments';
import type { CommentResponse, PostResponse } from '@/services/generated/schema';

import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { PostBody } from './PostBody';

type Props = { post: PostResponse; startsAtComments: boolean; onRefresh: () => void };

/** A post, followed by its comments and the comment composer. */
export function PostThread({ post, startsAtComments, onRefresh }: Props) {
  const { t } = useTranslation();
  const commentsQuery = useListCommentsInfiniteQuery(post.id);
  const listRef = useRef<FlashListRef<CommentResponse>>(null);
  const [bodyHeight, setBodyHeight] = useState(0);
  const hasLoadedComments = commentsQuery.currentData !== undefined;
  const authorId = post.author?.id;

  // The scroll range grows when the comments load, and bodyHeight when the text of a story does.
  useEffect(() => {
    if (startsAtComments && hasLoadedComments) listRef.current?.scrollToOffset({ offset: bodyHeight, animated: true });
  }, [startsAtComments, hasLoadedComments, bodyHeight]);

  const renderComment = useCallback<ListRenderItem<CommentResponse>>(
    ({ item }) => <CommentRow comment={item} isByPostAuthor={item.author.id === authorId} />,
    [authorId],
  );

  function scrollToComments(): void {
    listRef.current?.scrollToOffset({ offset: bodyHeight, animated: true });
  }

  return (
    <>
      <PaginatedList
        ref={listRef}
        query={commentsQuery}
        onRefresh={onRefresh}
        renderItem={renderComment}
        keyboardDismissMode="on-drag"
        skeleton={<RowListSkeleton rowCount={3} />}
        ListHeaderComponent={
          <>
            <View onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}>
              <PostBody post={post} />
            </View>
            <PostActions post={post} onPressComments={scrollToComments} />
            <View className="mt-1 border-t border-border px-4 pb-1 pt-4">
              <AppText role="heading" variant="subheading">
                {t('posts.comments.title')}
              </AppText>
            </View>
          </>
        }
        emptyState={
          <View className="flex-row items-center gap-3 p-4">
            <IconTile icon="chatbubbles-outline" color="brand" />
            <AppText color="muted" className="flex-1">
              {t('posts.comments.empty')}
            </AppText>
          </View>
        }
      />
      <CommentComposer postId={post.id} onSent={scrollToComments} />
    </>
  );
}
