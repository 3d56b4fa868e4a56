import { GUTTER } from '@/constants/theme';
import type { PostResponse } from '@/services/generated/schema';

import type { PaginatedListProps } from '../PaginatedList';
import { PostCard } from './PostCard';
import { PostCardsSkeleton, PostGridSkeleton } from './PostSkeletons';
import { PostTile, TILE_GAP } from './PostTile';

/** The props of PaginatedList that decide how posts are arranged. They are constants, so rows stay memoized. */
export type PostListLayout = Omit<PaginatedListProps<PostResponse>, 'query' | 'emptyState'>;

const GRID_PADDING = GUTTER - TILE_GAP / 2;

export const POST_CARD_LAYOUT: PostListLayout = {
  renderItem: ({ item }) => <PostCard post={item} />,
  getItemType: (post) => post.kind,
  skeleton: <PostCardsSkeleton />,
};

export const POST_GRID_LAYOUT: PostListLayout = {
  masonry: true,
  numColumns: 2,
  renderItem: ({ item }) => <PostTile post={item} />,
  getItemType: (post) => post.kind,
  skeleton: <PostGridSkeleton />,
  contentContainerStyle: { paddingHorizontal: GRID_PADDING },
  ListHeaderComponentStyle: { marginHorizontal: -GRID_PADDING, marginBottom: 12 },
};
