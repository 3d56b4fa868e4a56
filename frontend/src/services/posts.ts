import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { hasErrorCode } from '@/integrations/apiResult';

import { api } from './api';
import type {
  FanArtRequest,
  FeedTab,
  IdolPostRequest,
  LikeResponse,
  PostKind,
  PostPage,
  PostResponse,
} from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

type PostListSource = {
  path: '/feed' | `/idols/${string}/posts` | `/users/${string}/posts`;
  tab?: FeedTab;
  kind?: PostKind;
};

type ApiState = Parameters<typeof api.util.selectInvalidatedBy>[0];
type CacheThunk<Result = void> = ThunkAction<Result, ApiState, unknown, UnknownAction>;

export const FOLLOWING_FEED_TAG = { type: 'Post', id: 'following' } as const;
const POST_DELETION_TAGS = ['Post', 'User', 'Oc', 'OcGallery', 'Card', 'Fanfic'] as const;

export const postsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPosts: build.infiniteQuery<PostPage, PostListSource, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { path, ...filters }, pageParam }) => ({ path, params: { ...filters, cursor: pageParam } }),
      providesTags: (_pages, _error, { tab }) => [tab === 'following' ? FOLLOWING_FEED_TAG : 'Post'],
    }),
    getPost: build.query<PostResponse, string>({
      query: (postId) => ({ path: `/posts/${postId}` }),
      providesTags: ['Post'],
      async onQueryStarted(postId, { dispatch, queryFulfilled, getCacheEntry }) {
        try {
          const { data } = await queryFulfilled;
          dispatch(updateCachedPost(postId, (post) => Object.assign(post, data)));
        } catch {
          if (hasErrorCode(getCacheEntry().error, 'not_found')) dispatch(removePostFromLists(postId));
        }
      },
    }),
    createFanArt: build.mutation<PostResponse, FanArtRequest>({
      query: (body) => ({ method: 'POST', path: '/posts', body }),
      invalidatesTags: (post) => (post ? ['Post', 'User', 'OcGallery'] : []),
    }),
    createIdolPost: build.mutation<PostResponse, IdolPostRequest & { idolId: string }>({
      query: ({ idolId, ...body }) => ({ method: 'POST', path: `/idols/${idolId}/posts`, body }),
      invalidatesTags: (post) => (post ? ['Post'] : []),
    }),
    deletePost: build.mutation<void, string>({
      query: (postId) => ({ method: 'DELETE', path: `/posts/${postId}` }),
      // not_found means that the post was already removed.
      invalidatesTags: (_result, error) => (error && !hasErrorCode(error, 'not_found') ? [] : POST_DELETION_TAGS),
      async onQueryStarted(postId, { dispatch, queryFulfilled }) {
        const restorePost = dispatch(removePostFromLists(postId));
        await queryFulfilled.catch(restorePost);
      },
    }),
    setPostLike: build.mutation<LikeResponse, { postId: string; isLiked: boolean }>({
      query: ({ postId, isLiked }) => ({ method: isLiked ? 'POST' : 'DELETE', path: `/posts/${postId}/like` }),
      async onQueryStarted({ postId, isLiked }, { dispatch, queryFulfilled }) {
        dispatch(updateCachedPost(postId, (post) => applyLike(post, isLiked)));
        const result = await queryFulfilled.catch(() => null);
        const applyResult = updateCachedPost(postId, (post) =>
          result ? Object.assign(post, result.data) : applyLike(post, !isLiked),
        );
        dispatch(applyResult);
        // A running list request overwrites every cached page with a copy that predates this result.
        await dispatch(waitForListRequests());
        dispatch(applyResult);
      },
    }),
  }),
});

function applyLike(post: PostResponse, isLiked: boolean): void {
  post.likeCount += Number(isLiked) - Number(post.isLiked);
  post.isLiked = isLiked;
}

function waitForListRequests(): CacheThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    Promise.all(
      postsApi.util
        .selectCachedArgsForQuery(getState(), 'listPosts')
        .map((source) => dispatch(postsApi.util.getRunningQueryThunk('listPosts', source))),
    );
}

/** Applies `updatePage` to every cached page of posts, and returns a function that reverts the change. */
function updateCachedPages(updatePage: (page: PostPage) => void): CacheThunk<() => void> {
  return (dispatch, getState) => {
    const patches = postsApi.util
      .selectCachedArgsForQuery(getState(), 'listPosts')
      .map((source) =>
        dispatch(postsApi.util.updateQueryData('listPosts', source, ({ pages }) => pages.forEach(updatePage))),
      );
    return () => patches.forEach((patch) => patch.undo());
  };
}

function removePostFromLists(postId: string): CacheThunk<() => void> {
  return updateCachedPages(({ items }) => {
    const index = items.findIndex((post) => post.id === postId);
    if (index >= 0) items.splice(index, 1);
  });
}

/** Applies `updatePost` to every cached copy of the post. The other posts keep their identity, so they do not re-render. */
export function updateCachedPost(postId: string, updatePost: (post: PostResponse) => void): CacheThunk {
  return (dispatch) => {
    dispatch(postsApi.util.updateQueryData('getPost', postId, (post) => void updatePost(post)));
    dispatch(updateCachedPages(({ items }) => items.filter((post) => post.id === postId).forEach(updatePost)));
  };
}

export const {
  useListPostsInfiniteQuery,
  useGetPostQuery,
  useCreateFanArtMutation,
  useCreateIdolPostMutation,
  useDeletePostMutation,
  useSetPostLikeMutation,
} = postsApi;
