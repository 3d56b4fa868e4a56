import type { IdolResponse } from '@/services/generated/schema';

export function buildIdol(overrides: Partial<IdolResponse> = {}): IdolResponse {
  return {
    id: 'idol-aria',
    name: 'Aria',
    signatureColor: '#FF5FA8',
    avatar: null,
    banner: null,
    bio: 'Centre stage',
    followerCount: 10,
    isFollowed: false,
    ...overrides,
  };
}
