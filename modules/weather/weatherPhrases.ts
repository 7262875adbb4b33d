import type { TFunction } from 'i18next';

import en from '@/locales/en.json';
import type { WeatherGroup } from '@/services/weather/Conditions';

type PhraseCode = keyof typeof en.weather.phenomenon;

const INTENSITY_KEYS = { '-': 'light', '+': 'heavy', VC: 'vicinity' } as const;

function hasPhrase(code: string): code is PhraseCode {
  return code in en.weather.phenomenon;
}

/** Mixed precipitation has one phrase for both orders. */
function toPhraseCode(codes: string[]): string {
  return codes.join('').replace('DZRA', 'RADZ').replace('SNRA', 'RASN');
}

/** Splits `codes` into the longest start that has a phrase, and the rest. */
function splitLeadingPhrase(codes: string[]): { code: PhraseCode; rest: string[] } | null {
  for (let length = codes.length; length > 0; length--) {
    const code = toPhraseCode(codes.slice(0, length));
    if (hasPhrase(code)) return { code, rest: codes.slice(length) };
  }
  return null;
}

/**
 * Adjectives agree with their noun in most languages, so a usual group has a whole phrase. A rare
 * one joins such phrases, and adds its intensity in brackets. An invalid one keeps its code.
 */
export function getWeatherPhrase(t: TFunction, group: WeatherGroup): string {
  const { intensity, descriptor, phenomena } = group;
  const leading = splitLeadingPhrase(descriptor ? [descriptor, ...phenomena] : phenomena);
  if (!leading || !leading.rest.every(hasPhrase)) return group.code;

  const codeWithIntensity = `${intensity ?? ''}${leading.code}`;
  const hasWholePhrase = hasPhrase(codeWithIntensity);
  const weather = [hasWholePhrase ? codeWithIntensity : leading.code, ...leading.rest]
    .map((code): string => t(`weather.phenomenon.${code}`))
    .reduce((first, second) => t('weather.combination', { first, second }));
  if (hasWholePhrase || !intensity) return weather;
  return t(`weather.intensity.${INTENSITY_KEYS[intensity]}`, { weather });
}
