import type { CommentResponse, PostResponse } from '@/services/generated/schema';

import { buildMedia } from './media';
import { buildUserSummary } from './users';

const CREATED_AT = '2026-01-01T12:00:00Z';

export function buildPost(overrides: Partial<PostResponse> = {}): PostResponse {
  return {
    id: 'post-1',
    kind: 'fan_art',
    author: buildUserSummary(),
    idol: null,
    caption: 'Tiny encore',
    media: [buildMedia()],
    oc: null,
    card: null,
    fanfic: null,
    isAiGenerated: false,
    likeCount: 7,
    commentCount: 0,
    isLiked: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildComment(overrides: Partial<CommentResponse> = {}): CommentResponse {
  return {
    id: 'comment-1',
    postId: 'post-1',
    author: buildUserSummary({ id: 'user-tavi', handle: 'tavi', displayName: 'Tavi' }),
    body: 'Lovely colours',
    createdAt: CREATED_AT,
    ...overrides,
  };
}
