import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaginatedList } from '@/components/PaginatedList';
import {
  buildCreateAction,
  CREATOR_POST_FILTERS,
  getFilterKind,
  type PostFilter,
} from '@/components/posts/postFilters';
import { POST_GRID_LAYOUT, type PostListLayout } from '@/components/posts/postListLayouts';
import { EmptyState } from '@/components/states/EmptyState';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import type { UserSummary } from '@/services/generated/schema';
import { useListPostsInfiniteQuery } from '@/services/posts';

type Props = Pick<PostListLayout, 'ref' | 'onScroll'> & {
  author: UserSummary;
  isOwnProfile: boolean;
  /** Runs with pull to refresh, for the data of `children`. */
  onRefresh: () => void;
  /** Scrolls with the grid, above its tabs. */
  children: ReactNode;
};

export function PublishedWorkGrid({ author, isOwnProfile, children, ...listProps }: Props) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<PostFilter>('all');
  const postsQuery = useListPostsInfiniteQuery({ path: `/users/${author.id}/posts`, kind: getFilterKind(filter) });

  return (
    <PaginatedList
      {...POST_GRID_LAYOUT}
      {...listProps}
      query={postsQuery}
      ListHeaderComponent={
        <>
          {children}
          <UnderlineTabs
            options={CREATOR_POST_FILTERS.map((value) => ({ value, label: t(`posts.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      emptyState={
        <EmptyState
          icon="albums-outline"
          title={t('profiles.emptyTitle')}
          description={
            isOwnProfile
              ? t('profiles.ownEmptyDescription')
              : t('profiles.emptyDescription', { name: author.displayName })
          }
          action={isOwnProfile ? buildCreateAction(filter) : undefined}
        />
      }
    />
  );
}
