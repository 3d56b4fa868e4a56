import type { FanficPage } from '@/services/generated/schema';
import { isDraftSynced, type FanficDraft } from '@/store/fanfic/fanficDrafts';

type FanficPages = { pages: FanficPage[] } | undefined;

/** Lists first, instead of their server entries, the drafts with edits that `data` lacked at `fetchedAtMs`. */
export function mergeDraftsIntoPages(drafts: FanficDraft[], data: FanficPages, fetchedAtMs: number): FanficPages {
  const newerDrafts = drafts
    .filter((draft) => !isDraftSynced(draft) || draft.syncedAtMs > fetchedAtMs)
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
  if (newerDrafts.length === 0) return data;

  const draftIds = new Set(newerDrafts.map((draft) => draft.id));
  const serverPages = data?.pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => !draftIds.has(id)) }));
  return { pages: [{ items: newerDrafts, nextCursor: null }, ...(serverPages ?? [])] };
}
