import { i18n } from '@/i18n';
import type { IdolSummary, MediaResponse, PostResponse } from '@/services/generated/schema';

type Publisher = { name: string; avatar: MediaResponse | null; href: string };

/** Returns the user or the idol who published `post`. */
export function getPublisher({ id, author, idol }: PostResponse): Publisher {
  if (author) return { name: author.displayName, avatar: author.avatar, href: `/users/${author.id}` };
  if (idol) return { name: idol.name, avatar: idol.avatar, href: `/idols/${idol.id}` };
  throw new Error(`Post ${id} has neither an author nor an idol`);
}

/** True for an idol post that consists of its caption. */
export function isIdolNote(post: PostResponse): post is PostResponse & { idol: IdolSummary } {
  return post.kind === 'idol_post' && post.media.length === 0;
}

/** False if `media` is empty, or holds the image of a published OC or card. */
export function hasOwnMedia({ oc, card, media }: PostResponse): boolean {
  return !oc && !card && media.length > 0;
}

export function getPostTitle({ kind, caption, oc, card, fanfic }: PostResponse): string {
  if (card) return [card.fields.title, card.fields.subtitle].filter(Boolean).join(' · ');
  return oc?.name || fanfic?.title || caption || i18n.t(`posts.kinds.${kind}`);
}

export function getPostAccessibilityLabel(post: PostResponse): string {
  const label = i18n.t('posts.tileLabel', { title: getPostTitle(post), name: getPublisher(post).name });
  return post.isAiGenerated ? `${label}, ${i18n.t('posts.aiLabel')}` : label;
}
