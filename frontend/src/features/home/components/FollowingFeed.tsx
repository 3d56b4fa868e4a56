import { PaginatedList } from '@/components/PaginatedList';
import { POST_CARD_LAYOUT, type PostListLayout } from '@/components/posts/postListLayouts';
import { useListIdolsQuery } from '@/services/idols';
import { useListPostsInfiniteQuery } from '@/services/posts';

import { FollowingEmptyState } from './FollowingEmptyState';
import { IdolRail } from './IdolRail';

export function FollowingFeed({ ref }: Pick<PostListLayout, 'ref'>) {
  const postsQuery = useListPostsInfiniteQuery({ path: '/feed', tab: 'following' });
  const idolsQuery = useListIdolsQuery();
  const isEmpty = postsQuery.currentData?.pages.every((page) => page.items.length === 0);
  const showsIdolRail = !isEmpty && (idolsQuery.data !== undefined || idolsQuery.isLoading);

  return (
    <PaginatedList
      {...POST_CARD_LAYOUT}
      ref={ref}
      query={postsQuery}
      onRefresh={idolsQuery.refetch}
      ListHeaderComponent={showsIdolRail ? <IdolRail idols={idolsQuery.data} /> : null}
      emptyState={<FollowingEmptyState />}
    />
  );
}
