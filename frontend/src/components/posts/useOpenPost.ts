import { router } from 'expo-router';

import { useAppDispatch } from '@/hooks/useAppStore';
import type { PostResponse } from '@/services/generated/schema';
import { postsApi } from '@/services/posts';

/** Opens Post Detail at `section`, with `post` in its cache, so that it shows at once, offline too. */
export function useOpenPost(post: PostResponse, section?: 'comments'): () => void {
  const dispatch = useAppDispatch();

  return () => {
    dispatch(postsApi.util.upsertQueryEntries([{ endpointName: 'getPost', arg: post.id, value: post }]));
    router.navigate({ pathname: `/posts/${post.id}`, params: { section } });
  };
}
