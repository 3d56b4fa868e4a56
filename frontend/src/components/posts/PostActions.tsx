import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { PostResponse } from '@/services/generated/schema';
import { formatCompactNumber } from '@/utils/formatNumbers';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { AiLabel } from './AiLabel';
import { LikeButton } from './LikeButton';

type Props = { post: PostResponse; onPressComments: () => void };

export function PostActions({ post, onPressComments }: Props) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center pl-1 pr-4">
      <LikeButton post={post} />
      <Pressable
        role="button"
        aria-label={t('posts.comments.count', { count: post.commentCount })}
        onPress={onPressComments}
        className="min-h-11 flex-row items-center gap-1.5 px-2.5 active:opacity-60"
      >
        <Icon name="chatbubble-outline" size={22} />
        <AppText variant="label" maxFontSizeMultiplier={1.3}>
          {formatCompactNumber(post.commentCount)}
        </AppText>
      </Pressable>
      {post.isAiGenerated && (
        <View className="flex-1 items-end">
          <AiLabel text={t('posts.aiLabel')} />
        </View>
      )}
    </View>
  );
}
