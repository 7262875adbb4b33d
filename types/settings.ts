import type { Units } from './units';

export const LANGUAGES = [
  'en',
  'de',
  'fr',
  'es',
  'it',
  'pt',
  'nl',
  'pl',
  'cs',
  'sv',
  'tr',
  'ja',
  'zh',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_CHOICES = ['system', 'day', 'night'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export type Settings = {
  /** `null` follows the device's language. */
  locale: Language | null;
  units: Units;
  theme: ThemeChoice;
  calloutsOn: boolean;
  autoRecordOn: boolean;
  disclaimerAccepted: boolean;
};
