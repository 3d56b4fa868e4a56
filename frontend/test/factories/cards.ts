import type { CardResponse } from '@/services/generated/schema';

import { buildMedia } from './media';

export function buildCard(overrides: Partial<CardResponse> = {}): CardResponse {
  return {
    id: 'card-1',
    template: 'holo',
    fields: { title: 'Mira', subtitle: 'Star singer', quote: 'Every star is a song.', traits: ['curious', 'gentle'] },
    ocId: null,
    image: buildMedia(),
    publishedPostId: null,
    isHidden: false,
    createdAt: '2027-01-09T12:00:00Z',
    ...overrides,
  };
}
