import type { TFunction } from 'i18next';
import moment from 'moment';

import { METERS_PER_FOOT, METERS_PER_STATUTE_MILE } from '@/aviation/units';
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
  RunwayVisualRange,
  Visibility,
  WeatherGroup,
  WindShear,
} from '@/services/weather/Conditions';
import { isCeiling } from '@/services/weather/flightCategory';
import type { EpochMs } from '@/types/time';

import { getWeatherPhrase } from './weatherPhrases';

const NO_CLOUD_KEYS = {
  CAVOK: 'none',
  NSC: 'none',
  SKC: 'clear',
  CLR: 'notDetected',
  NCD: 'notDetected',
} as const;
const NO_BREAK_SPACE = '\u00A0';
const MAX_VISIBILITY_IN_METERS = 5000;

export type TextContext = { t: TFunction; formatter: Formatter };

/** The end repeats the day only if it is another. A line may break only between the two. */
export function formatPeriod(
  formatter: Formatter,
  startAt: EpochMs,
  endAt: EpochMs | null
): string {
  const day = formatter.formatDate(startAt, 'day');
  const start = formatter.formatTime(startAt);
  if (endAt === null || endAt === startAt) return `${day} · ${start.text}`;
  const endDay = formatter.formatDate(endAt, 'day');
  const end = formatter.formatTime(endAt).text;
  return [`${day} · ${start.value} –`, endDay === day ? end : `${endDay} · ${end}`]
    .map((part) => part.replaceAll(' ', NO_BREAK_SPACE))
    .join(' ');
}

export function formatAge(t: TFunction, ageMs: number): string {
  const age = moment.duration(ageMs);
  if (age.asDays() >= 1) return t('weather.age.days', { count: Math.floor(age.asDays()) });
  if (age.hours() === 0) return t('weather.age.minutes', { minutes: age.minutes() });
  return t('weather.age.hours', { hours: age.hours(), minutes: age.minutes() });
}

export function formatWind(
  { t, formatter }: TextContext,
  wind: ReportedWind | null,
  variableText: string = t('weather.wind.variable')
): Quantity {
  if (!wind) return UNKNOWN_QUANTITY;
  if (wind.speedKt === 0) return createQuantity(t('weather.wind.calm'));
  const speed = formatter.formatSpeed(wind.speedKt);
  const direction =
    wind.fromTrueDeg === null
      ? variableText
      : formatter.formatBearing(wind.fromTrueDeg, 'true').text;
  return createQuantity(`${direction} ${speed.value}`, speed.unit);
}

export function describeWind(context: TextContext, wind: ReportedWind | null): string {
  const { text } = formatWind(context, wind);
  if (!wind?.gustKt) return text;
  const gust = context.formatter.formatSpeed(wind.gustKt).text;
  return context.t('weather.wind.gusting', { wind: text, gust });
}

export function describeWindShear(context: TextContext, shear: WindShear): string {
  const { t, formatter } = context;
  if ('wind' in shear) {
    const height = formatter.formatAltitude(shear.heightFt, 10).text;
    return t('weather.wind.shearAloft', { height, wind: describeWind(context, shear.wind) });
  }
  const { runway } = shear;
  return runway === null ? t('weather.wind.shear') : t('weather.wind.runwayShear', { runway });
}

/** Visibility is never given in NM: pilots who set inHg or SM read miles, and the rest metres. */
function usesMiles({ units }: Formatter): boolean {
  return units.distance === 'SM' || units.pressure === 'inHg';
}

function addBound(number: string, bound: Visibility['bound']): string {
  return `${bound === 'below' ? '<' : ''}${number}${bound === 'above' ? '+' : ''}`;
}

/** Quarter miles are reported below 3 SM, and 4,800 m is just under that limit of IFR. */
function formatMiles(formatter: Formatter, distanceM: number): string {
  const miles = Number((distanceM / METERS_PER_STATUTE_MILE).toFixed(2));
  if (miles >= 6) return formatter.formatNumber(Math.floor(miles));
  const [, fraction = ''] = String(miles).split('.');
  return formatter.formatNumber(miles, fraction.length);
}

export function formatVisibility(formatter: Formatter, visibility: Visibility | null): Quantity {
  if (!visibility) return UNKNOWN_QUANTITY;
  const { distanceM, bound } = visibility;
  if (usesMiles(formatter)) {
    return createQuantity(addBound(formatMiles(formatter, distanceM), bound), UNIT_SYMBOLS.SM);
  }
  const [value, unit] =
    distanceM < MAX_VISIBILITY_IN_METERS
      ? [Math.floor(distanceM / 50) * 50, UNIT_SYMBOLS.m]
      : [Math.floor(distanceM / 1000), UNIT_SYMBOLS.km];
  return createQuantity(addBound(formatter.formatNumber(value), bound), unit);
}

/** With the direction, if it was observed in only one. */
export function describeVisibility(formatter: Formatter, visibility: Visibility): string {
  const { text } = formatVisibility(formatter, visibility);
  if (visibility.directionTrueDeg === undefined) return text;
  return `${text} · ${formatter.formatBearing(visibility.directionTrueDeg, 'true').text}`;
}

export function describeVisualRange(
  formatter: Formatter,
  { runway, lowest, highest }: RunwayVisualRange
): string {
  const [metersPerUnit, unit] = usesMiles(formatter)
    ? [METERS_PER_FOOT, UNIT_SYMBOLS.ft]
    : [1, UNIT_SYMBOLS.m];
  const range = (highest ? [lowest, highest] : [lowest])
    .map(({ distanceM, bound }) =>
      addBound(formatter.formatNumber(distanceM / metersPerUnit), bound)
    )
    .join('–');
  return `${runway}: ${createQuantity(range, unit).text}`;
}

/** The ceiling, or without one the lowest layer. */
export function findMainLayer(clouds: CloudLayer[]): CloudLayer | null {
  return clouds.find(isCeiling) ?? clouds.at(0) ?? null;
}

function describeCover({ t, formatter }: TextContext, { cover, baseFt }: CloudLayer): string {
  const coverText = t(`weather.cloud.${cover ?? 'unknownCover'}`);
  if (baseFt === null) return coverText;
  const height = formatter.formatAltitude(baseFt, 10).text;
  if (cover === 'VV') return t('weather.cloud.verticalVisibility', { height });
  return t('weather.cloud.layer', { cover: coverText, height });
}

export function describeLayer(context: TextContext, cloud: CloudLayer): string {
  const { cover, baseFt, convectiveType } = cloud;
  if (convectiveType === null) return describeCover(context, cloud);
  if (cover === null && baseFt === null)
    return context.t(`weather.convectiveCloud.${convectiveType}`);
  return context.t(`weather.cloud.${convectiveType}`, { layer: describeCover(context, cloud) });
}

export function describeClouds(
  context: TextContext,
  { clouds, noCloudCode }: Conditions
): string[] {
  if (!clouds) return [UNKNOWN_TEXT];
  if (clouds.length > 0) return clouds.map((layer) => describeLayer(context, layer));
  return [context.t(`weather.cloud.${NO_CLOUD_KEYS[noCloudCode ?? 'NSC']}`)];
}

function capitalizeText(text: string, locale: string): string {
  return text.charAt(0).toLocaleUpperCase(locale) + text.slice(1);
}

export function describeWeather({ t, formatter }: TextContext, groups: WeatherGroup[]): string[] {
  const texts = groups.map((group) => getWeatherPhrase(t, group));
  return (texts.length > 0 ? texts : [t('weather.phenomenon.NSW')]).map((text) =>
    capitalizeText(text, formatter.locale)
  );
}

/** An observation in one line. */
export function describeConditions(context: TextContext, conditions: Conditions): string {
  const { wind, visibility, weather, clouds } = conditions;
  return [
    wind && describeWind(context, wind),
    visibility && formatVisibility(context.formatter, visibility).text,
    weather?.length && describeWeather(context, weather),
    clouds && describeClouds(context, conditions),
  ]
    .flat()
    .filter(Boolean)
    .join(' · ');
}
