import { type IMetar, type IWind, parseMetar } from 'metar-taf-parser';

import {
  convertToBaseUnit,
  KNOTS_PER_METER_PER_SECOND,
  METERS_PER_STATUTE_MILE,
} from '@/aviation/units';

import type { CloudLayer, Conditions, ReportedWind, Visibility } from './Conditions';

const PLACEHOLDER_HEADER = 'ZZZZ 010000Z';
const KNOTS_PER_UNIT = {
  KT: 1,
  MPS: KNOTS_PER_METER_PER_SECOND,
  'KM/H': convertToBaseUnit('speed', 1, 'kmh'),
};
const UNLIMITED_VISIBILITY: Visibility = { distanceM: 10_000, bound: 'above' };

/** The parser takes any group that starts with five digits for a wind in knots. */
const WIND_GROUP = /^(VRB|\d{3})\d{2}(G\d{2,3})?(KT|MPS|KMH)( |$)/;

/** Valid groups that metar-taf-parser skips or misreads. */
const SPECIAL_GROUPS: [RegExp, (match: string[]) => Partial<Conditions>][] = [
  [/^CAVOK$/, () => ({ visibility: UNLIMITED_VISIBILITY, clouds: [], weather: [] })],
  [/^(CLR|NCD|NSC|SKC)$/, () => ({ clouds: [] })],
  [/^NSW$/, () => ({ weather: [] })],
  [/^VV\/{3}$/, () => ({ clouds: [{ cover: 'VV', baseFt: null, convectiveType: null }] })],
  [/^(M?)(\d{2})\/+$/, ([, minus, value]) => ({ temperatureC: Number(value) * (minus ? -1 : 1) })],
  [/^(\d{1,2})KM$/, ([, km]) => ({ visibility: { distanceM: Number(km) * 1000, bound: null } })],
  [/^(\d{4})[NSEW]{1,2}$/, ([, m]) => ({ visibility: { distanceM: Number(m), bound: null } })],
  [
    /^(\d)\/16SM$/,
    ([, count]) => ({
      visibility: { distanceM: (Number(count) / 16) * METERS_PER_STATUTE_MILE, bound: null },
    }),
  ],
  [
    /^(\d{3})(1\d{2})(?:G(\d{3}))?KT$/,
    ([, direction, speed, gust]) => ({
      wind: {
        fromTrueDeg: Number(direction),
        speedKt: Number(speed),
        gustKt: gust ? Number(gust) : null,
        variation: null,
      },
    }),
  ],
];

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
    bound: indicator ? ({ P: 'above', M: 'below' } as const)[indicator] : null,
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

/** Returns what one group of a METAR or TAF states, or `null` if it cannot be decoded. */
export function decodeGroup(group: string): Partial<Conditions> | null {
  for (const [pattern, decode] of SPECIAL_GROUPS) {
    const match = pattern.exec(group);
    if (match) return decode(match);
  }
  try {
    return toConditions(parseMetar(`${PLACEHOLDER_HEADER} ${group.replace('KMH', 'KM/H')}`), group);
  } catch {
    return null;
  }
}
