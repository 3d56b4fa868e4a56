import { buildMembershipTags, buildRoomTags, JOINED_ROOMS_TAG, partyRoomsApi } from '@/services/partyRooms';

import { addRoomMessages, invalidateRoomMessages, removeRoomMessage } from './partyMessageCache';
import { personaSelected } from './partyPersonas';
import { recordRoomActivity, updateUnreadCount } from './partyRoomCache';
import { conversationDiscarded } from '../outbox/outbox';
import type { StoreEffect } from '../types';

const { invalidateTags } = partyRoomsApi.util;

export const applyPartyEvents: StoreEffect = ({ dispatch, integrations: { realtimeClient } }) => [
  // A message may be published between the first query and the first connection.
  realtimeClient.onConnect(() => dispatch(invalidateTags([JOINED_ROOMS_TAG]))),
  realtimeClient.onEvent('message', (message) => {
    dispatch(addRoomMessages(message.roomId, [message]));
    dispatch(recordRoomActivity(message));
  }),
  realtimeClient.onEvent('read', ({ roomId }) => dispatch(updateUnreadCount(roomId, () => 0))),
  realtimeClient.onEvent('message_hidden', ({ roomId, messageId }) => {
    dispatch(removeRoomMessage(roomId, messageId));
    dispatch(invalidateTags([JOINED_ROOMS_TAG]));
  }),
  realtimeClient.onEvent('room_update', ({ roomId }) => dispatch(invalidateTags([...buildRoomTags(roomId)]))),
  realtimeClient.onEvent('room_departure', ({ roomId }) => {
    dispatch(invalidateTags(buildMembershipTags(roomId)));
    dispatch(invalidateRoomMessages(roomId));
    dispatch(conversationDiscarded(roomId));
    dispatch(personaSelected({ roomId, oc: null }));
  }),
];
