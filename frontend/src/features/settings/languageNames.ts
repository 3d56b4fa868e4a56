import type { Language } from '@/i18n';

/** Each name is in its own language, so that a user who cannot read the current one can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ja: '日本語' };

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
