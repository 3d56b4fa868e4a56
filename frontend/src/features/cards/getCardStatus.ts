import type { CardResponse } from '@/services/generated/schema';

export function getCardStatus({ isHidden, publishedPostId }: CardResponse): 'hidden' | 'published' | 'private' {
  if (isHidden) return 'hidden';
  return publishedPostId ? 'published' : 'private';
}
