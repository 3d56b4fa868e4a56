import type { InfiniteData } from '@reduxjs/toolkit/query';

import type { OcMessagePage, OcMessageResponse } from '@/services/generated/schema';
import { ocMessagesApi } from '@/services/ocMessages';
import { flattenPages, type Cursor } from '@/services/pagination';

import type { AppThunk } from '../types';

/** Pages, and the messages in each, are ordered newest first. */
type OcMessages = InfiniteData<OcMessagePage, Cursor>;

const { getRunningQueryThunk, updateQueryData } = ocMessagesApi.util;

/** `recipe` must be idempotent: it runs again after a request in flight, whose response overwrites the patch. */
export function patchOcMessages(ocId: string, recipe: (cache: OcMessages) => void): AppThunk {
  return (dispatch) => {
    const applyPatch = () => dispatch(updateQueryData('listOcMessages', ocId, recipe));
    applyPatch();
    void dispatch(getRunningQueryThunk('listOcMessages', ocId))?.then(applyPatch);
  };
}

/** Returns `messageId`, a message of the user, and the id of its reply. */
export function listExchangeIds(messages: OcMessageResponse[], messageId: string): string[] {
  const requestId = messages.find(({ id }) => id === messageId)?.clientRequestId;
  if (!requestId) return [messageId];
  return messages.filter(({ clientRequestId }) => clientRequestId === requestId).map(({ id }) => id);
}

export function upsertMessage(cache: OcMessages, message: OcMessageResponse): void {
  const cachedMessage = flattenPages(cache).find(({ id }) => id === message.id);
  if (cachedMessage) Object.assign(cachedMessage, message);
  else cache.pages[0]?.items.unshift(message);
}

export function removeMessages(cache: OcMessages, messageIds: string[]): void {
  for (const page of cache.pages) page.items = page.items.filter(({ id }) => !messageIds.includes(id));
}

export function replacePages(cache: OcMessages, page: OcMessagePage): void {
  cache.pages = [page];
  cache.pageParams = [null];
}

/** Keeps the cached messages that are older than `newestPage`, unless there may be a gap between the two. */
export function mergeNewestPage(cache: OcMessages, newestPage: OcMessagePage): void {
  const cachedMessages = flattenPages(cache);
  const overlapIndex = cachedMessages.findIndex(({ id }) => id === newestPage.items.at(-1)?.id);
  if (overlapIndex === -1 || !newestPage.nextCursor) return replacePages(cache, newestPage);
  replacePages(cache, {
    items: [...newestPage.items, ...cachedMessages.slice(overlapIndex + 1)],
    nextCursor: cache.pages.at(-1)?.nextCursor ?? null,
  });
}
