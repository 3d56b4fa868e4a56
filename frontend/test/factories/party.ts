import type { JoinedPartyRoom, PartyMessageResponse, PartyRoomResponse } from '@/services/generated/schema';

import { buildUserSummary } from './users';

export function buildRoom(overrides: Partial<PartyRoomResponse> = {}): PartyRoomResponse {
  return {
    id: 'room-1',
    hostId: buildUserSummary().id,
    name: 'Starship Lullaby',
    topic: 'Three light years off course',
    cover: 'space',
    isPublic: true,
    memberCap: 8,
    memberCount: 2,
    allowsPersonas: true,
    ...overrides,
  };
}

export function buildJoinedRoom(overrides: Partial<JoinedPartyRoom> = {}): JoinedPartyRoom {
  return { ...buildRoom(), unreadCount: 0, lastMessage: null, ...overrides };
}

/** The id, the body and the time are derived from `sequenceNumber`. */
export function buildPartyMessage(
  sequenceNumber = 1,
  overrides: Partial<PartyMessageResponse> = {},
): PartyMessageResponse {
  return {
    id: `message-${sequenceNumber}`,
    roomId: 'room-1',
    sequenceNumber,
    clientRequestId: `request-${sequenceNumber}`,
    author: buildUserSummary(),
    persona: null,
    body: `Message ${sequenceNumber}`,
    createdAt: new Date(Date.UTC(2026, 0, 1, 12, 0, sequenceNumber)).toISOString(),
    ...overrides,
  };
}
