import type { TFunction } from 'i18next';
import moment from 'moment';

import { METERS_PER_STATUTE_MILE } from '@/aviation/units';
import type { Formatter } from '@/services/formatting/Formatter';
import {
  createQuantity,
  type Quantity,
  UNIT_SYMBOLS,
  UNKNOWN_QUANTITY,
  UNKNOWN_TEXT,
} from '@/services/formatting/quantity';
import type {
  CloudLayer,
  Conditions,
  ReportedWind,
  Visibility,
  WeatherGroup,
} from '@/services/weather/Conditions';
import { isCeiling } from '@/services/weather/flightCategory';

const INTENSITY_KEYS = { '-': 'light', '+': 'heavy', VC: 'vicinity' } as const;
const MAX_VISIBILITY_IN_METERS = 5000;

export type TextContext = { t: TFunction; formatter: Formatter };

export function formatAge(t: TFunction, ageMs: number): string {
  const age = moment.duration(Math.max(0, ageMs));
  if (age.asDays() >= 1) return t('weather.age.days', { count: Math.floor(age.asDays()) });
  if (age.hours() === 0) return t('weather.age.minutes', { minutes: age.minutes() });
  return t('weather.age.hours', { hours: age.hours(), minutes: age.minutes() });
}

export function formatWind({ t, formatter }: TextContext, wind: ReportedWind | null): Quantity {
  if (!wind) return UNKNOWN_QUANTITY;
  if (wind.speedKt === 0) return createQuantity(t('weather.wind.calm'));
  const speed = formatter.formatSpeed(wind.speedKt);
  const direction =
    wind.fromTrueDeg === null
      ? t('weather.wind.variable')
      : formatter.formatBearing(wind.fromTrueDeg, 'true').value;
  return createQuantity(`${direction} ${speed.value}`, speed.unit);
}

export function describeWind(context: TextContext, wind: ReportedWind | null): string {
  const { text } = formatWind(context, wind);
  if (!wind?.gustKt) return text;
  const gust = context.formatter.formatSpeed(wind.gustKt).text;
  return context.t('weather.wind.gusting', { wind: text, gust });
}

/** Visibility is never given in NM: pilots who set inHg or SM read miles, and the rest metres. */
export function formatVisibility(formatter: Formatter, visibility: Visibility | null): Quantity {
  if (!visibility) return UNKNOWN_QUANTITY;
  const { distanceM, bound } = visibility;
  const formatIn = (unit: 'm' | 'km' | 'SM', value: number, fractionDigits = 0): Quantity => {
    const number = formatter.formatNumber(value, fractionDigits);
    const boundedNumber = `${bound === 'below' ? '<' : ''}${number}${bound === 'above' ? '+' : ''}`;
    return createQuantity(boundedNumber, UNIT_SYMBOLS[unit]);
  };

  if (formatter.units.distance === 'SM' || formatter.units.pressure === 'inHg') {
    const miles = Number((distanceM / METERS_PER_STATUTE_MILE).toFixed(2));
    return formatIn('SM', miles, miles > 6 || Number.isInteger(miles) ? 0 : miles < 1 ? 2 : 1);
  }
  return distanceM < MAX_VISIBILITY_IN_METERS
    ? formatIn('m', Math.floor(distanceM / 50) * 50)
    : formatIn('km', Math.floor(distanceM / 1000));
}

/** The ceiling, or without one the lowest layer. */
export function findMainLayer(clouds: CloudLayer[]): CloudLayer | null {
  return clouds.find(isCeiling) ?? clouds.at(0) ?? null;
}

export function describeLayer({ t, formatter }: TextContext, cloud: CloudLayer): string {
  const cover = t(`weather.cloud.${cloud.cover}`);
  const height = formatter.formatAltitude(cloud.baseFt, 10).text;
  const layer = cloud.baseFt === null ? cover : t('weather.cloud.layer', { cover, height });
  return cloud.convectiveType ? t(`weather.cloud.${cloud.convectiveType}`, { layer }) : layer;
}

export function describeClouds(context: TextContext, clouds: CloudLayer[] | null): string[] {
  if (!clouds) return [UNKNOWN_TEXT];
  if (clouds.length === 0) return [context.t('weather.cloud.none')];
  return clouds.map((layer) => describeLayer(context, layer));
}

function describePhenomena(t: TFunction, { descriptor, phenomena }: WeatherGroup): string {
  if (phenomena.length === 0) return t(`weather.phenomenon.${descriptor === 'TS' ? 'TS' : 'SH'}`);
  const weather = phenomena.map((code) => t(`weather.phenomenon.${code}`)).join(', ');
  return descriptor ? t(`weather.descriptor.${descriptor}`, { weather }) : weather;
}

function capitalizeText(text: string, locale: string): string {
  return text.charAt(0).toLocaleUpperCase(locale) + text.slice(1);
}

export function describeWeather({ t, formatter }: TextContext, groups: WeatherGroup[]): string[] {
  const texts = groups.map((group) => {
    const weather = describePhenomena(t, group);
    if (!group.intensity) return weather;
    return t(`weather.intensity.${INTENSITY_KEYS[group.intensity]}`, { weather });
  });
  return (texts.length > 0 ? texts : [t('weather.phenomenon.NSW')]).map((text) =>
    capitalizeText(text, formatter.locale)
  );
}

/** One line with whatever `conditions` state. */
export function describeConditions(context: TextContext, conditions: Conditions): string {
  const { wind, visibility, weather, clouds } = conditions;
  return [
    wind && describeWind(context, wind),
    visibility && formatVisibility(context.formatter, visibility).text,
    weather && describeWeather(context, weather),
    clouds && describeClouds(context, clouds),
  ]
    .flat()
    .filter(Boolean)
    .join(' · ');
}
