// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';

import { LANGUAGES, type Language } from '@petbreed/catalog';
import { getLocales, type Locale } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from '@/locales/en';
import * as es from '@/locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The chosen language if we have it, else the first of the phone's that we have, else English. */
export function resolveLanguage(locales: readonly Locale[], chosen?: string): Language {
  const wanted = [chosen, ...locales.map((locale) => locale.languageCode)];
  return wanted.find((code): code is Language => LANGUAGES.some((known) => known === code)) ?? 'en';
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, es: { translation: { ...es } } },
  lng: resolveLanguage(getLocales()),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
