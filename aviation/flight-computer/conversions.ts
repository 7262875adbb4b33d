import type { FuelType } from '@/types/flight';
import { type Unit, UNIT_CHOICES, type Units } from '@/types/units';

import { convertFromBaseUnit, convertToBaseUnit, LITERS_PER_US_GALLON } from '../units';

const KILOGRAMS_PER_POUND = 0.45359237;

export type KnownFuelType = Exclude<FuelType, 'other'>;

/** Typical values at 15 °C. */
export const FUEL_DENSITIES_KG_PER_L: Record<KnownFuelType, number> = {
  '100LL': 0.72,
  'Jet A-1': 0.8,
  UL91: 0.71,
  Mogas: 0.75,
};

/** The first unit of each dimension is its base unit. */
export const UNITS_BY_DIMENSION = {
  speed: UNIT_CHOICES.speed,
  distance: UNIT_CHOICES.distance,
  altitude: UNIT_CHOICES.altitude,
  fuel: ['L', 'USG', 'kg', 'lb'],
  mass: ['kg', 'lb'],
  pressure: UNIT_CHOICES.pressure,
  temperature: UNIT_CHOICES.temperature,
} as const;

export type Dimension = keyof typeof UNITS_BY_DIMENSION;
export type ConversionUnit = Unit | 'lb';

export type Conversion = {
  dimension: Dimension;
  from: ConversionUnit;
  to: ConversionUnit;
  fuelType: KnownFuelType;
};

function getKilogramsPerUnit(unit: ConversionUnit, fuelType: KnownFuelType): number {
  if (unit === 'kg') return 1;
  if (unit === 'lb') return KILOGRAMS_PER_POUND;
  return FUEL_DENSITIES_KG_PER_L[fuelType] * (unit === 'USG' ? LITERS_PER_US_GALLON : 1);
}

/** `from` and `to` must be units of `dimension`. */
export function convertValue(value: number, { dimension, from, to, fuelType }: Conversion): number {
  if (from === to) return value;
  if (dimension === 'fuel' || dimension === 'mass') {
    return (value * getKilogramsPerUnit(from, fuelType)) / getKilogramsPerUnit(to, fuelType);
  }
  type DimensionUnit = Units[typeof dimension];
  const baseValue = convertToBaseUnit(dimension, value, from as DimensionUnit);
  return convertFromBaseUnit(dimension, baseValue, to as DimensionUnit);
}
