import type { InfiniteData } from '@reduxjs/toolkit/query';

import type { PartyMessagePage, PartyMessageResponse } from '@/services/generated/schema';
import type { Cursor } from '@/services/pagination';
import { partyMessagesApi } from '@/services/partyMessages';

import type { AppThunk } from '../types';

type RoomMessages = InfiniteData<PartyMessagePage, Cursor>;

const { getRunningQueryThunk, invalidateTags, updateQueryData } = partyMessagesApi.util;
const { listRoomMessages, listRoomMessagesAfter } = partyMessagesApi.endpoints;

/** A response that is in flight would overwrite the patch, so `recipe` runs again after it and must be idempotent. */
function patchRoomMessages(roomId: string, recipe: (messages: RoomMessages) => void): AppThunk {
  return (dispatch) => {
    const applyPatch = () => dispatch(updateQueryData('listRoomMessages', roomId, recipe));
    applyPatch();
    void dispatch(getRunningQueryThunk('listRoomMessages', roomId))?.then(applyPatch);
  };
}

/** Merges `messages` into the newest page. A message can arrive as an event, an acknowledgement and a response. */
export function addRoomMessages(roomId: string, messages: PartyMessageResponse[]): AppThunk {
  return patchRoomMessages(roomId, ({ pages: [newestPage] }) => {
    if (!newestPage) return;
    const messagesById = new Map([...messages, ...newestPage.items].map((message) => [message.id, message]));
    newestPage.items = [...messagesById.values()].sort((left, right) => right.sequenceNumber - left.sequenceNumber);
  });
}

export function removeRoomMessage(roomId: string, messageId: string): AppThunk {
  return patchRoomMessages(roomId, ({ pages }) => {
    for (const page of pages) page.items = page.items.filter(({ id }) => id !== messageId);
  });
}

/** Reloads the newest page of an open room, and discards the cached messages of any other. */
export function invalidateRoomMessages(roomId: string) {
  return invalidateTags([{ type: 'RoomMessage', id: roomId }]);
}

/** Returns the message before the oldest sequence gap, or else the newest one. `messages` is newest first. */
function findLastContiguousMessage(messages: PartyMessageResponse[]): PartyMessageResponse | undefined {
  return messages.findLast(({ sequenceNumber }, index) => messages[index - 1]?.sequenceNumber !== sequenceNumber + 1);
}

/** Fetches every message that the newest cached page lacks. Dispatch it when the socket connects. */
export function fetchMissedMessages(roomId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data, isSuccess } = listRoomMessages.select(roomId)(getState());
    let messageId = findLastContiguousMessage(data?.pages[0]?.items ?? [])?.id ?? null;
    // A cache that failed to revalidate may have older gaps, and a pending request may replace the page cursors.
    if (!isSuccess || !messageId) return void dispatch(invalidateRoomMessages(roomId));

    while (messageId) {
      const request = listRoomMessagesAfter.initiate({ roomId, messageId }, { track: false });
      const page: PartyMessagePage | undefined = (await dispatch(request)).data;
      if (!page) return void dispatch(invalidateRoomMessages(roomId));
      dispatch(addRoomMessages(roomId, page.items));
      messageId = page.nextCursor;
    }
  };
}
