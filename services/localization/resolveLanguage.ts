import { type Language, LANGUAGES } from '@/types/settings';

function getLanguageCode(languageTag: string): string {
  return languageTag.split('-')[0];
}

/** Returns the first of the device's languages that the app has, or English. */
export function findDeviceLanguage(languageTags: string[]): Language {
  const matches = languageTags.map((tag) =>
    LANGUAGES.find((code) => code === getLanguageCode(tag))
  );
  return matches.find((match) => match !== undefined) ?? 'en';
}

/** Returns the device's regional form of `language`, such as `de-CH`, for numbers and dates. */
export function findFormatLocale(language: Language, languageTags: string[]): string {
  return languageTags.find((tag) => getLanguageCode(tag) === language) ?? language;
}
