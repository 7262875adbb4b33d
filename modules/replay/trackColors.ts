import { scaleLinear } from 'd3-scale';

import { getAltitudes, getSpeeds } from '@/aviation/flight-analysis/samples';
import { getMaximum, getMinimum } from '@/aviation/flight-analysis/series';
import { clamp } from '@/aviation/math';
import type { FlightSummary, TrackPoint } from '@/types/track';

export type ValueRange = { min: number; max: number };

/** A range is `null` when the track has no such values. */
export type TrackRanges = { altitudeFt: ValueRange | null; speedKt: ValueRange | null };

export type TrackPalette = { altitude: string[]; speed: string[]; unknown: string; casing: string };

// Each scale darkens steadily, and one is blue where the other is yellow to red, so both read
// without red-green vision. At night the dark ends are lighter, to stand out from the map.
export const DAY_PALETTE: TrackPalette = {
  altitude: ['#7FE0C3', '#1E9BC9', '#26268F'],
  speed: ['#FDD34F', '#F4772A', '#C4173F'],
  unknown: '#9AA0A8',
  casing: '#FFFFFF',
};

export const NIGHT_PALETTE: TrackPalette = {
  altitude: ['#B4F5DF', '#35B4E0', '#5560F0'],
  speed: ['#FFE88A', '#FF9640', '#D62F55'],
  unknown: '#7A818C',
  casing: '#0E1013',
};

/** Neighbouring points of one colour are drawn as one stroke, so fewer colours draw faster. */
export const COLOR_COUNT = 24;

function getRange(
  min: number | null,
  max: number | null,
  getValues: () => number[]
): ValueRange | null {
  if (min !== null && max !== null) return { min, max };
  const values = getValues();
  return values.length === 0
    ? null
    : { min: getMinimum(values) ?? 0, max: getMaximum(values) ?? 0 };
}

/** Prefers the flight's logged extremes, which leave out taxiing and GPS spikes. */
export function getTrackRanges(flight: FlightSummary, points: TrackPoint[]): TrackRanges {
  return {
    altitudeFt: getRange(flight.minAltMsl, flight.maxAltMsl, () => getAltitudes(points)),
    speedKt: getRange(flight.minSpeedKt, flight.maxSpeedKt, () => getSpeeds(points)),
  };
}

/** Returns the position of `value` on a scale, from 0 to `COLOR_COUNT - 1` and not rounded. */
export function getColorLevel(value: number | null, range: ValueRange | null): number | null {
  if (value === null || range === null) return null;
  const fraction = (value - range.min) / (range.max - range.min || 1);
  return clamp(fraction, 0, 1) * (COLOR_COUNT - 1);
}

/** Returns `COLOR_COUNT` colours through the evenly spaced `stops`. */
export function createColorRamp(stops: string[]): string[] {
  const levels = stops.map((_, index) => (index * (COLOR_COUNT - 1)) / (stops.length - 1));
  const toColor = scaleLinear(levels, stops);
  return Array.from({ length: COLOR_COUNT }, (_, level) => toColor(level));
}
