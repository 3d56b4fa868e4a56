import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Chip } from '@/components/Chip';
import { PaginatedList } from '@/components/PaginatedList';
import {
  buildCreateAction,
  CREATOR_POST_FILTERS,
  getFilterKind,
  type PostFilter,
} from '@/components/posts/postFilters';
import { POST_GRID_LAYOUT, type PostListLayout } from '@/components/posts/postListLayouts';
import { EmptyState } from '@/components/states/EmptyState';
import { GUTTER } from '@/constants/theme';
import { useListPostsInfiniteQuery } from '@/services/posts';

const FILTERS: PostFilter[] = [...CREATOR_POST_FILTERS, 'idol_post'];

export function DiscoverFeed({ ref }: Pick<PostListLayout, 'ref'>) {
  const { t } = useTranslation();
  const [activeFilter, setActiveFilter] = useState<PostFilter>('all');
  const postsQuery = useListPostsInfiniteQuery({ path: '/feed', tab: 'discover', kind: getFilterKind(activeFilter) });

  return (
    <>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 }}
        >
          {FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={t(`posts.filters.${filter}`)}
              isSelected={filter === activeFilter}
              onPress={() => setActiveFilter(filter)}
            />
          ))}
        </ScrollView>
      </View>
      <PaginatedList
        // Each filter starts at the top of its list.
        key={activeFilter}
        {...POST_GRID_LAYOUT}
        ref={ref}
        query={postsQuery}
        emptyState={
          <EmptyState
            icon="compass-outline"
            title={t('feed.discoverEmpty')}
            description={t('feed.discoverEmptyDescription')}
            action={buildCreateAction(activeFilter)}
          />
        }
      />
    </>
  );
}
