import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetFanficSnapshotQuery } from '@/services/fanficSnapshots';
import type { FanficSummary, FanficTag } from '@/services/generated/schema';
import type { StoryBlock } from '@/utils/storyDocuments';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { formatStoryLength } from './formatStoryLength';
import { StoryBlocks } from './StoryBlocks';
import { StoryTagChip } from './StoryTagChip';
import { StoryTextSkeleton } from './StoryTextSkeleton';
import { QueryBoundary } from '../states/QueryBoundary';

// The reader is the header of a list, where it cannot be virtualized, so a long story mounts in parts.
const BLOCKS_PER_PART = 80;

function openTagProfile({ kind, id }: FanficTag): void {
  router.navigate(kind === 'idol' ? `/idols/${id}` : `/oc/${id}`);
}

/** Loads and displays a published story. The parent scrolls it. */
export function StoryReader({ story }: { story: FanficSummary }) {
  const { t } = useTranslation();
  const snapshotQuery = useGetFanficSnapshotQuery(story.id);
  const summary = snapshotQuery.currentData ?? story;
  const tags = snapshotQuery.currentData?.tags ?? story.tags.map((tag) => ({ ...tag, image: null, isPublic: false }));

  return (
    <View className="gap-5 px-5 pt-2">
      <View className="gap-3">
        <View className="flex-row items-center gap-1.5">
          <Icon name="book" size={14} color="brand" />
          <AppText variant="caption" font="semibold" color="brand">
            {formatStoryLength(t, summary)}
          </AppText>
        </View>
        <AppText role="heading" variant="title" font="storyBold">
          {summary.title}
        </AppText>
        {tags.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {tags.map((tag) => (
              <StoryTagChip key={tag.id} tag={tag} onPress={tag.isPublic ? () => openTagProfile(tag) : undefined} />
            ))}
          </View>
        )}
      </View>
      <QueryBoundary query={snapshotQuery} skeleton={<StoryTextSkeleton />}>
        {({ bodyJson }) => <StoryBody blocks={bodyJson.content} />}
      </QueryBoundary>
    </View>
  );
}

function StoryBody({ blocks }: { blocks: StoryBlock[] }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(BLOCKS_PER_PART);

  return (
    <View className="gap-3.5">
      <StoryBlocks blocks={blocks.slice(0, visibleCount)} />
      {visibleCount < blocks.length ? (
        <Button
          label={t('fanfic.keepReading')}
          icon="chevron-down"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + BLOCKS_PER_PART)}
        />
      ) : (
        <View className="flex-row items-center justify-center gap-3 py-2">
          <View className="h-px w-12 bg-border" />
          <Icon name="star" size={12} color="brand" />
          <View className="h-px w-12 bg-border" />
        </View>
      )}
    </View>
  );
}
