import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { StoryTagChip } from '@/components/fanfic/StoryTagChip';
import { useToast } from '@/components/overlays/useToast';
import { SectionHeader } from '@/components/SectionHeader';
import { ErrorNotice } from '@/components/states/ErrorNotice';
import type { QueryResult } from '@/components/states/QueryBoundary';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import type { FanficTag, IdolResponse, OcListItem } from '@/services/generated/schema';
import { useListIdolsQuery } from '@/services/idols';
import { useListOcsInfiniteQuery } from '@/services/ocs';
import { flattenPages } from '@/services/pagination';

const MAX_TAG_COUNT = API_CONSTRAINTS.FanficSaveRequest.tags.maxItems;

export type TagSelection = { tags: FanficTag[]; onChange: (tags: FanficTag[]) => void };

function buildIdolTag({ id, name, avatar }: IdolResponse): FanficTag {
  return { kind: 'idol', id, name, image: avatar, isPublic: true };
}

function buildOcTag({ id, name, image }: OcListItem): FanficTag {
  // Only the reader uses isPublic, and its tags come from the server.
  return { kind: 'oc', id, name, image, isPublic: false };
}

export function TagPicker({ tags, onChange }: TagSelection) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const idolsQuery = useListIdolsQuery();
  const ocsQuery = useListOcsInfiniteQuery();
  const ocs = flattenPages(ocsQuery.currentData);
  const selectedIds = new Set(tags.map((tag) => tag.id));

  function toggleTag(tag: FanficTag): void {
    if (selectedIds.has(tag.id)) onChange(tags.filter(({ id }) => id !== tag.id));
    else if (tags.length < MAX_TAG_COUNT) onChange([...tags, tag]);
    else showToast(t('fanfic.tags.limitReached', { maxCount: MAX_TAG_COUNT }), 'danger');
  }

  function renderTag(tag: FanficTag): ReactNode {
    return <StoryTagChip key={tag.id} tag={tag} isSelected={selectedIds.has(tag.id)} onPress={() => toggleTag(tag)} />;
  }

  return (
    <>
      <AppText color="muted">{t('fanfic.tags.description')}</AppText>
      <TagSection title={t('fanfic.tags.idols')} query={idolsQuery}>
        {idolsQuery.currentData?.map(buildIdolTag).map(renderTag)}
      </TagSection>
      <TagSection title={t('fanfic.tags.ocs')} query={ocsQuery}>
        {ocs.map(buildOcTag).map(renderTag)}
        {ocs.length === 0 && <AppText color="muted">{t('fanfic.tags.noOcs')}</AppText>}
        {ocsQuery.hasNextPage && <Chip label={t('common.loadMore')} onPress={ocsQuery.fetchNextPage} />}
      </TagSection>
    </>
  );
}

function TagSection({ title, query, children }: { title: string; query: QueryResult<unknown>; children: ReactNode }) {
  function renderContent(): ReactNode {
    if (query.currentData) return <View className="flex-row flex-wrap gap-2">{children}</View>;
    if (query.error) return <ErrorNotice error={query.error} onRetry={query.refetch} />;
    return (
      <Skeleton className="flex-row gap-2">
        <SkeletonBlock className="h-9 w-20 rounded-full" />
        <SkeletonBlock className="h-9 w-24 rounded-full" />
        <SkeletonBlock className="h-9 w-20 rounded-full" />
      </Skeleton>
    );
  }

  return (
    <View className="gap-2.5">
      <SectionHeader title={title} />
      {renderContent()}
    </View>
  );
}
