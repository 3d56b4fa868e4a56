import type { UserProfileResponse } from '@/services/generated/schema';

import { buildUserSummary } from './users';

export function buildUserProfile(overrides: Partial<UserProfileResponse> = {}): UserProfileResponse {
  return {
    ...buildUserSummary(),
    bio: 'Roleplay host',
    postCount: 3,
    followerCount: 20,
    followingCount: 5,
    isFollowed: false,
    ...overrides,
  };
}
