import type { Units } from '@/types/units';

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_NM = 1852;
export const METERS_PER_STATUTE_MILE = 1609.344;
export const FEET_PER_NM = METERS_PER_NM / METERS_PER_FOOT;
export const KNOTS_PER_METER_PER_SECOND = 3600 / METERS_PER_NM;
export const LITERS_PER_US_GALLON = 3.785411784;
export const HPA_PER_INHG = 33.86389;

/** Dimensions with a fixed conversion. Fuel is absent: its mass depends on the fuel type. */
export type ConvertibleDimension = Exclude<keyof Units, 'fuel'>;

type Conversion = { scale: number; offset?: number };
type ConversionTable = { [D in ConvertibleDimension]: Record<Units[D], Conversion> };

const NM_TO_KM = { scale: METERS_PER_NM / 1000 };
const NM_TO_STATUTE_MILES = { scale: METERS_PER_NM / METERS_PER_STATUTE_MILE };

/** From each dimension's base unit (scale 1), in which the app stores and computes. */
const CONVERSIONS: ConversionTable = {
  speed: { kt: { scale: 1 }, kmh: NM_TO_KM, mph: NM_TO_STATUTE_MILES },
  altitude: { ft: { scale: 1 }, m: { scale: METERS_PER_FOOT } },
  distance: { NM: { scale: 1 }, km: NM_TO_KM, SM: NM_TO_STATUTE_MILES },
  runwayLength: { m: { scale: 1 }, ft: { scale: 1 / METERS_PER_FOOT } },
  pressure: { hPa: { scale: 1 }, inHg: { scale: 1 / HPA_PER_INHG } },
  temperature: { C: { scale: 1 }, F: { scale: 9 / 5, offset: 32 } },
};

export function convertFromBaseUnit<D extends ConvertibleDimension>(
  dimension: D,
  baseValue: number,
  unit: Units[D]
): number {
  const { scale, offset = 0 }: Conversion = CONVERSIONS[dimension][unit];
  return baseValue * scale + offset;
}

export function convertToBaseUnit<D extends ConvertibleDimension>(
  dimension: D,
  value: number,
  unit: Units[D]
): number {
  const { scale, offset = 0 }: Conversion = CONVERSIONS[dimension][unit];
  return (value - offset) / scale;
}
