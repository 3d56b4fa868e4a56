// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as ja from './ja';
import type { Translation } from './Translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en }, ja: { translation: ja satisfies Translation<typeof en> } };

export type Language = keyof typeof resources;

function isLanguage(languageCode: string | null): languageCode is Language {
  return languageCode !== null && languageCode in resources;
}

export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language as Language;
}
