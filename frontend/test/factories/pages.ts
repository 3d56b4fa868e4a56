import type { Page } from '@/services/pagination';

export function buildPage<Item>(items: Item[] = [], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}
