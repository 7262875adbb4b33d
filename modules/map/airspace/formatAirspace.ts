import type { TFunction } from 'i18next';

import { isSurface, UNLIMITED_FT } from '@/aviation/airspace/limits';
import { convertFromBaseUnit } from '@/aviation/units';
import type { Formatter } from '@/services/formatting/Formatter';
import { UNKNOWN_TEXT } from '@/services/formatting/quantity';
import type { Airspace, AirspaceLimit } from '@/types/airspace';

// GND, UNL, FL, MSL and AGL are ICAO abbreviations, which charts use in every language.

function formatWithoutHeight(limit: AirspaceLimit): string | null {
  if (isSurface(limit)) return 'GND';
  if (limit.valueFt >= UNLIMITED_FT) return 'UNL';
  return limit.reference === 'FL' ? `FL${Math.round(limit.valueFt / 100)}` : null;
}

function getPublishedHeight({ valueFt, publishedUnit }: AirspaceLimit): number {
  return Math.round(convertFromBaseUnit('altitude', valueFt, publishedUnit));
}

/** As on a chart, where feet and MSL go without saying: `3500`, `300m AGL`, `FL100`. */
export function formatChartLimit(limit: AirspaceLimit | null): string {
  if (!limit) return '?';
  const unit = limit.publishedUnit === 'm' ? 'm' : '';
  const reference = limit.reference === 'AGL' ? ' AGL' : '';
  return formatWithoutHeight(limit) ?? `${getPublishedHeight(limit)}${unit}${reference}`;
}

/** As published, and in the pilot's unit too where that differs: `3,500 ft (1,067 m) MSL`. */
export function formatLimit(limit: AirspaceLimit | null, formatter: Formatter): string {
  if (!limit) return UNKNOWN_TEXT;
  const height = `${formatter.formatNumber(getPublishedHeight(limit))} ${limit.publishedUnit}`;
  const needsConversion = limit.publishedUnit !== formatter.units.altitude;
  const conversion = needsConversion ? ` (${formatter.formatAltitude(limit.valueFt).text})` : '';
  return formatWithoutHeight(limit) ?? `${height}${conversion} ${limit.reference}`;
}

/** The class says the most about controlled airspace, and the kind about all other. */
export function formatCategory({ kind, icaoClass }: Airspace, t: TFunction): string {
  const hasTellingClass = icaoClass !== null && ['CTR', 'TMA', 'other'].includes(kind);
  return hasTellingClass ? t('airspace.class', { icaoClass }) : t(`airspace.kinds.${kind}`);
}
