import { addDays, getUnixTime } from 'date-fns';

import type { MeResponse, UserSummary } from '@/services/generated/schema';

export const CURRENT_USER_ID = 'user-sam';

export function buildMe(overrides: Partial<MeResponse> = {}): MeResponse {
  return {
    id: CURRENT_USER_ID,
    handle: 'sam',
    displayName: 'Sam',
    avatar: null,
    bio: '',
    authSubject: 'sam@example.com',
    role: 'user',
    timeZone: 'UTC',
    isProfileComplete: true,
    notifyProactiveMessages: true,
    notifyRepliesAndFollows: true,
    notifyFinishedJobs: true,
    suspendedAt: null,
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function buildUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return { id: 'user-rue', handle: 'rue', displayName: 'Rue', avatar: null, ...overrides };
}

export function buildAccessToken(userId = CURRENT_USER_ID, expiresAt = addDays(new Date(), 30)) {
  const payload = Buffer.from(JSON.stringify({ sub: userId, exp: getUnixTime(expiresAt) })).toString('base64url');
  return `header.${payload}.signature`;
}
