import { type IMetar, type IWind, parseMetar } from 'metar-taf-parser';

import {
  convertToBaseUnit,
  KNOTS_PER_METER_PER_SECOND,
  METERS_PER_STATUTE_MILE,
} from '@/aviation/units';

import type { CloudLayer, Conditions, ReportedWind, Visibility } from './Conditions';
import { decodeSpecialGroup, toBound, UNLIMITED_VISIBILITY } from './decodeSpecialGroup';

const PLACEHOLDER_HEADER = 'ZZZZ 010000Z';
const KNOTS_PER_UNIT = {
  KT: 1,
  MPS: KNOTS_PER_METER_PER_SECOND,
  'KM/H': convertToBaseUnit('speed', 1, 'kmh'),
};

/** The parser takes any group that starts with five digits for a wind in knots. */
const WIND_GROUP = /^(VRB|\d{3})\d{2}(G\d{2,3})?(KT|MPS|KMH)( |$)/;

/** Recent weather, and `VC -RA`, which the parser reads as rain at the aerodrome. */
const PREFIXED_WEATHER = /^(RE|VC )[-+]?([A-Z]+)$/;

function toWind(wind: IWind): ReportedWind {
  const { degrees, speed, gust, unit, minVariation: fromDeg, maxVariation: toDeg } = wind;
  return {
    fromTrueDeg: degrees ?? null,
    speedKt: speed * KNOTS_PER_UNIT[unit],
    gustKt: gust === undefined ? null : gust * KNOTS_PER_UNIT[unit],
    variation: fromDeg === undefined || toDeg === undefined ? null : { fromDeg, toDeg },
  };
}

function toVisibility({ value, unit, indicator }: NonNullable<IMetar['visibility']>): Visibility {
  if (unit === 'm' && value === 9999) return UNLIMITED_VISIBILITY;
  return {
    distanceM: unit === 'SM' ? value * METERS_PER_STATUTE_MILE : value,
    bound: toBound(indicator),
  };
}

function toCloudLayer({ quantity, height, type }: IMetar['clouds'][0], group: string): CloudLayer {
  return {
    cover: quantity as CloudLayer['cover'],
    // The parser drops a base of 000.
    baseFt: height ?? (group.includes('000') ? 0 : null),
    convectiveType: type === 'CB' || type === 'TCU' ? type : null,
  };
}

function toConditions(parsed: IMetar, group: string): Partial<Conditions> | null {
  const { wind, visibility, verticalVisibility, temperature, dewPoint, altimeter } = parsed;
  const [cloud] = parsed.clouds;
  const [weather] = parsed.weatherConditions;

  if (wind) {
    return WIND_GROUP.test(group) && (wind.degrees ?? 0) <= 360 ? { wind: toWind(wind) } : null;
  }
  if (visibility) {
    return Number.isFinite(visibility.value) ? { visibility: toVisibility(visibility) } : null;
  }
  if (cloud) return { clouds: [toCloudLayer(cloud, group)] };
  if (verticalVisibility !== undefined) {
    return { clouds: [{ cover: 'VV', baseFt: verticalVisibility, convectiveType: null }] };
  }
  if (weather) {
    const { intensity = null, descriptive: descriptor = null, phenomenons: phenomena } = weather;
    return { weather: [{ code: group, intensity, descriptor, phenomena }] };
  }
  if (temperature !== undefined) return { temperatureC: temperature, dewpointC: dewPoint };
  if (altimeter) return { qnhHpa: convertToBaseUnit('pressure', altimeter.value, altimeter.unit) };
  return null;
}

function parseGroup(group: string): Partial<Conditions> | null {
  try {
    return toConditions(parseMetar(`${PLACEHOLDER_HEADER} ${group.replace('KMH', 'KM/H')}`), group);
  } catch {
    return null;
  }
}

function decodePrefixedWeather([, prefix, code]: string[]): Partial<Conditions> | null {
  const isRecent = prefix === 'RE';
  const weather = parseGroup(isRecent ? code : `VC${code}`)?.weather;
  if (!weather) return null;
  return isRecent ? { recentWeather: weather } : { weather };
}

/** Returns what one group of a METAR or TAF states, or `null` if it cannot be decoded. */
export function decodeGroup(group: string): Partial<Conditions> | null {
  const prefixedWeather = PREFIXED_WEATHER.exec(group);
  if (prefixedWeather) return decodePrefixedWeather(prefixedWeather);
  return decodeSpecialGroup(group) ?? parseGroup(group);
}
