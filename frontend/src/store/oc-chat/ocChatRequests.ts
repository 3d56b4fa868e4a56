import { randomUUID } from 'expo-crypto';

import { hasErrorCode } from '@/integrations/apiResult';
import type { OcMessageRequest, OcMessageResponse } from '@/services/generated/schema';
import { ocMessagesApi } from '@/services/ocMessages';
import { OC_LIST_TAG, ocsApi } from '@/services/ocs';
import { flattenPages } from '@/services/pagination';

import {
  listExchangeIds,
  mergeNewestPage,
  patchOcMessages,
  removeMessages,
  replacePages,
  upsertMessage,
} from './ocMessageCache';
import { regenerationEnded, regenerationStarted } from './ocRegenerations';
import type { AppThunk } from '../types';

/** Rejects with the ApiError of a failed request. */
type RequestThunk = AppThunk<Promise<void>>;

const { endpoints } = ocMessagesApi;
const { getRunningQueryThunk, invalidateTags } = ocsApi.util;
const UNTRACKED = { track: false };

/** Refetches the last messages and unread counts of the Characters tab. */
function refreshOcList(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // A request in flight may predate the change, and an invalidation does not restart it.
    await dispatch(getRunningQueryThunk('listOcs', undefined));
    await dispatch(getRunningQueryThunk('getOcUnreadCount', undefined));
    dispatch(invalidateTags([OC_LIST_TAG]));
  };
}

const applyChatChange: typeof patchOcMessages = (ocId, recipe) => (dispatch, getState) => {
  dispatch(patchOcMessages(ocId, recipe));
  // A chat that failed to load has no pages to patch.
  const { isError, data } = endpoints.listOcMessages.select(ocId)(getState());
  if (isError && !data) void dispatch(endpoints.listOcMessages.initiate(ocId, { subscribe: false }));
  void dispatch(refreshOcList());
};

/** Unlike a refetch, keeps the older pages that the user may be reading. A failure changes nothing. */
export function fetchNewestOcMessages(ocId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getCachedPages = () => endpoints.listOcMessages.select(ocId)(getState()).data;
    const pagesBeforeRequest = getCachedPages();
    const { data: page } = await dispatch(endpoints.getNewestOcMessages.initiate(ocId, UNTRACKED));
    if (!page) return;
    // `page` may predate a change that was cached during the request, and merging it would revert that change.
    if (getCachedPages() !== pagesBeforeRequest) return dispatch(fetchNewestOcMessages(ocId));
    dispatch(patchOcMessages(ocId, (cache) => mergeNewestPage(cache, page)));
  };
}

export function sendOcMessage(ocId: string, request: OcMessageRequest): RequestThunk {
  return async (dispatch) => {
    const { replacesMessageId } = request;
    const exchange = await dispatch(endpoints.sendOcMessage.initiate({ ocId, ...request }, UNTRACKED)).unwrap();
    dispatch(
      applyChatChange(ocId, (cache) => {
        if (replacesMessageId) removeMessages(cache, listExchangeIds(flattenPages(cache), replacesMessageId));
        upsertMessage(cache, exchange.userMessage);
        if (exchange.reply) upsertMessage(cache, exchange.reply);
      }),
    );
  };
}

/** Adds a version to the latest message, or replies to it if the user sent it. */
export function regenerateOcReply({ ocId, id: messageId }: OcMessageResponse): RequestThunk {
  return async (dispatch) => {
    const regeneration = { ocId, messageId, clientRequestId: randomUUID() };
    dispatch(regenerationStarted(regeneration));
    try {
      const { reply } = await dispatch(endpoints.regenerateOcReply.initiate(regeneration, UNTRACKED)).unwrap();
      if (reply) dispatch(applyChatChange(ocId, (cache) => upsertMessage(cache, reply)));
    } catch (error) {
      // Another device has continued the chat.
      if (hasErrorCode(error, 'message_not_latest')) void dispatch(fetchNewestOcMessages(ocId));
      throw error;
    } finally {
      dispatch(regenerationEnded(ocId));
    }
  };
}

export function switchOcReplyVersion({ ocId, id: messageId }: OcMessageResponse, index: number): RequestThunk {
  return async (dispatch) => {
    const request = endpoints.selectOcReplyVersion.initiate({ ocId, messageId, index }, UNTRACKED);
    const reply = await dispatch(request).unwrap();
    dispatch(applyChatChange(ocId, (cache) => upsertMessage(cache, reply)));
  };
}

export function deleteOcMessage({ ocId, id: messageId }: OcMessageResponse): RequestThunk {
  return async (dispatch) => {
    await dispatch(endpoints.deleteOcMessage.initiate({ ocId, messageId }, UNTRACKED)).unwrap();
    dispatch(applyChatChange(ocId, (cache) => removeMessages(cache, [messageId])));
  };
}

export function clearOcChat(ocId: string): RequestThunk {
  return async (dispatch) => {
    const page = await dispatch(endpoints.clearOcChat.initiate(ocId, UNTRACKED)).unwrap();
    dispatch(applyChatChange(ocId, (cache) => replacePages(cache, page)));
  };
}

/** After a failure `unreadMessages` stay unread. */
export function markOcMessagesRead(ocId: string, unreadMessages: OcMessageResponse[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(endpoints.markOcMessagesRead.initiate(ocId, UNTRACKED));
    if (error) return;
    const readAt = new Date().toISOString();
    const messageIds = new Set(unreadMessages.map(({ id }) => id));
    dispatch(
      applyChatChange(ocId, (cache) => {
        for (const message of flattenPages(cache)) if (messageIds.has(message.id)) message.readAt = readAt;
      }),
    );
    // The server also marks the notification of a proactive message as read.
    if (unreadMessages.some(({ proactive }) => proactive)) dispatch(invalidateTags(['Notification']));
  };
}
