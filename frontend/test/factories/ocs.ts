import type { OcListItem, OcResponse, OcSummary } from '@/services/generated/schema';

import { buildUserSummary, CURRENT_USER_ID } from './users';

export function buildOcSummary(overrides: Partial<OcSummary> = {}): OcSummary {
  return { id: 'oc-1', name: 'Mira', image: null, ...overrides };
}

export function buildOcListItem(overrides: Partial<OcListItem> = {}): OcListItem {
  return { ...buildOcSummary(), lastMessage: null, unreadCount: 0, ...overrides };
}

export function buildOc(overrides: Partial<OcResponse> = {}): OcResponse {
  return {
    ...buildOcSummary(),
    owner: buildUserSummary({ id: CURRENT_USER_ID, handle: 'sam', displayName: 'Sam' }),
    isOwn: true,
    appearance: '',
    mainImage: null,
    referenceImages: [],
    traits: [],
    backstory: '',
    speakingStyle: '',
    greeting: '',
    proactiveEnabled: false,
    visibility: 'private',
    isHidden: false,
    ...overrides,
  };
}
