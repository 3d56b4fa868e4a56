export type Page<Item> = { items: Item[]; nextCursor: string | null };
export type Cursor = string | null;

/** The infiniteQueryOptions of every list endpoint. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
