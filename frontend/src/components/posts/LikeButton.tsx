import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import type { PostResponse } from '@/services/generated/schema';
import { useSetPostLikeMutation } from '@/services/posts';
import { formatCompactNumber } from '@/utils/formatNumbers';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useToggleRequest } from '../useToggleRequest';

const POP_SCALE = 1.35;
const POP_TIMING = { duration: 120 };

const SIZES = {
  large: { iconSize: 24, textVariant: 'label', color: 'foreground', gapClass: 'gap-1.5' },
  small: { iconSize: 15, textVariant: 'caption', color: 'muted', gapClass: 'gap-1' },
} as const;

type Props = { post: PostResponse; size?: keyof typeof SIZES };

export function LikeButton({ post: { id, isLiked, likeCount }, size = 'large' }: Props) {
  const { t } = useTranslation();
  const { iconSize, textVariant, color, gapClass } = SIZES[size];
  const [setPostLike] = useSetPostLikeMutation();
  const scale = useSharedValue(1);
  const popStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const toggleLike = useToggleRequest(() => {
    if (!isLiked) scale.set(withSequence(withTiming(POP_SCALE, POP_TIMING), withTiming(1, POP_TIMING)));
    return setPostLike({ postId: id, isLiked: !isLiked }).unwrap();
  }, id);

  return (
    <Pressable
      role="button"
      aria-label={t(isLiked ? 'posts.unlike' : 'posts.like', { count: likeCount })}
      onPress={toggleLike}
      className={clsx('min-h-11 min-w-11 flex-row items-center px-2.5 active:opacity-60', gapClass)}
    >
      <Animated.View style={popStyle}>
        <Icon name={isLiked ? 'heart' : 'heart-outline'} size={iconSize} color={isLiked ? 'brand' : color} />
      </Animated.View>
      <AppText variant={textVariant} color={color} maxFontSizeMultiplier={1.3}>
        {formatCompactNumber(likeCount)}
      </AppText>
    </Pressable>
  );
}
