import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import type { CommentResponse } from '@/services/generated/schema';
import { formatRelativeTime } from '@/utils/formatDates';

import { useCommentMenu } from '../useCommentMenu';

type Props = { comment: CommentResponse; isByPostAuthor: boolean };

export const CommentRow = memo(function CommentRow({ comment, isByPostAuthor }: Props) {
  const { t } = useTranslation();
  const openMenu = useCommentMenu(comment);
  const { author } = comment;

  return (
    <View className="flex-row items-start pl-3 pr-1 pt-2">
      <Pressable
        role="link"
        aria-label={author.displayName}
        onPress={() => router.navigate(`/users/${author.id}`)}
        className="p-1 active:opacity-70"
      >
        <Avatar name={author.displayName} media={author.avatar} size={36} />
      </Pressable>
      <View className="flex-1 pb-2 pl-2 pt-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="label" numberOfLines={1} className="shrink">
            {author.displayName}
          </AppText>
          {isByPostAuthor && (
            <AppText variant="badge" color="brand" className="shrink-0">
              {t('posts.comments.creator')}
            </AppText>
          )}
          <AppText variant="caption" color="muted" className="shrink-0">
            {formatRelativeTime(comment.createdAt, 'short')}
          </AppText>
        </View>
        <AppText>{comment.body}</AppText>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        color="muted"
        accessibilityLabel={t('posts.comments.options', { name: author.displayName })}
        onPress={openMenu}
      />
    </View>
  );
});
