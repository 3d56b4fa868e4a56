import { router } from 'expo-router';

import { i18n } from '@/i18n';
import type { PostKind } from '@/services/generated/schema';

import type { ButtonProps } from '../Button';

export type PostFilter = PostKind | 'all';

export const CREATOR_POST_FILTERS: PostFilter[] = ['all', 'oc_share', 'card', 'fan_art', 'fanfic'];

const CREATE_HREFS = { oc_share: '/oc/new', card: '/cards/new', fan_art: '/compose/fan-art', fanfic: '/stories/new' };

export function getFilterKind(filter: PostFilter): PostKind | undefined {
  return filter === 'all' ? undefined : filter;
}

/** Returns the button that creates work for an empty `filter`. */
export function buildCreateAction(filter: PostFilter): ButtonProps | undefined {
  if (filter === 'idol_post') return undefined;
  const kind = filter === 'all' ? 'oc_share' : filter;
  return { label: i18n.t(`posts.create.${kind}`), icon: 'add', onPress: () => router.navigate(CREATE_HREFS[kind]) };
}
