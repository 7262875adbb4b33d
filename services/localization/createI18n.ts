// Hermes has no Intl.PluralRules, and i18next would fall back to English plurals silently.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { type Language, LANGUAGES } from '@/types/settings';

import { TRANSLATIONS } from './translations';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      LANGUAGES.map((code) => [code, { translation: TRANSLATIONS[code] }])
    ),
    initAsync: false,
    // React renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
