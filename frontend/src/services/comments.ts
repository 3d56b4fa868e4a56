import { api } from './api';
import type { CommentPage, CommentRequest, CommentResponse } from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';
import { updateCachedPost } from './posts';

export function adjustCommentCount(postId: string, delta: number) {
  return updateCachedPost(postId, (post) => {
    post.commentCount += delta;
  });
}

function removeComment(pages: CommentPage[], commentId: string): void {
  for (const page of pages) page.items = page.items.filter((comment) => comment.id !== commentId);
}

const commentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listComments: build.infiniteQuery<CommentPage, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: postId, pageParam }) => ({
        path: `/posts/${postId}/comments`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Comment'],
    }),
    createComment: build.mutation<CommentResponse, CommentRequest & { postId: string }>({
      query: ({ postId, ...body }) => ({ method: 'POST', path: `/posts/${postId}/comments`, body }),
      invalidatesTags: (comment) => (comment ? ['Comment'] : []),
      async onQueryStarted({ postId }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (!result) return;
        dispatch(adjustCommentCount(postId, 1));
        dispatch(
          commentsApi.util.updateQueryData('listComments', postId, ({ pages }) => {
            // A retried request returns a comment that a refetch may have loaded.
            removeComment(pages, result.data.id);
            pages[0]?.items.unshift(result.data);
          }),
        );
      },
    }),
    deleteComment: build.mutation<void, CommentResponse>({
      query: ({ id, postId }) => ({ method: 'DELETE', path: `/posts/${postId}/comments/${id}` }),
      async onQueryStarted({ id, postId }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          commentsApi.util.updateQueryData('listComments', postId, ({ pages }) => removeComment(pages, id)),
        );
        dispatch(adjustCommentCount(postId, -1));
        await queryFulfilled.catch(() => {
          patch.undo();
          dispatch(adjustCommentCount(postId, 1));
        });
      },
    }),
  }),
});

export const { useListCommentsInfiniteQuery, useCreateCommentMutation, useDeleteCommentMutation } = commentsApi;
