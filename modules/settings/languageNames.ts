import type { Language } from '@/types/settings';

/** Each in its own language, so that a pilot finds theirs whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  pl: 'Polski',
  cs: 'Čeština',
  sv: 'Svenska',
  tr: 'Türkçe',
  ja: '日本語',
  zh: '简体中文',
};
