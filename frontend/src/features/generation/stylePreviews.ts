import type { GenJobStyle } from '@/services/generated/schema';

export const STYLE_PREVIEWS: Record<GenJobStyle, number> = {
  anime: require('@assets/generation-styles/anime.webp'),
  pastel: require('@assets/generation-styles/pastel.webp'),
  manga: require('@assets/generation-styles/manga.webp'),
  retro: require('@assets/generation-styles/retro.webp'),
};
