import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GradientColors } from '@/constants/theme';
import type { FanficSummary } from '@/services/generated/schema';

import { AppText } from '../../AppText';
import { formatStoryLength } from '../../fanfic/formatStoryLength';
import { GradientFill } from '../../GradientFill';
import { Icon } from '../../Icon';

const STORY_GRADIENT: GradientColors = ['#4A2B8F', '#84195A'];

type Props = { story: FanficSummary; isCompact?: boolean };

export function StoryCover({ story, isCompact = false }: Props) {
  const { t } = useTranslation();
  const details = [formatStoryLength(t, story), ...story.tags.map((tag) => tag.name)];

  return (
    <View className={clsx('gap-2', isCompact ? 'p-3.5' : 'p-5')}>
      <GradientFill colors={STORY_GRADIENT} direction="diagonal" />
      <View className="flex-row items-center gap-2">
        <Icon name="book" size={16} color="white" />
        {!isCompact && (
          <AppText variant="caption" color="white" numberOfLines={1} className="flex-1">
            {details.join(' · ')}
          </AppText>
        )}
      </View>
      {!isCompact && (
        <AppText variant="heading" font="storyBold" color="white" numberOfLines={2}>
          {story.title}
        </AppText>
      )}
      <AppText variant={isCompact ? 'body' : 'story'} font="storyItalic" color="white" numberOfLines={4}>
        {story.excerpt}
      </AppText>
    </View>
  );
}
