import type { Dimension } from '@/aviation/flight-computer/conversions';

/** Values and limits are in base units: kt, NM, ft, L, hPa, °C, degrees and minutes. */
export type FieldSpec = {
  measure: Exclude<Dimension, 'mass'> | 'trueBearing' | 'magneticBearing' | 'angle' | 'minutes';
  min: number;
  max: number;
  /** How many decimals a filled or converted value shows. */
  fractionDigits?: number;
  /** `25` could be runway 25 or 025°, so the field refuses it. */
  isRunwayHeading?: boolean;
};

const TRUE_BEARING = { measure: 'trueBearing', min: 0, max: 360 } as const;
const MAGNETIC_BEARING = { measure: 'magneticBearing', min: 0, max: 360 } as const;
const AIRCRAFT_SPEED = { measure: 'speed', min: 1, max: 600 } as const;
const WIND_SPEED = { measure: 'speed', min: 0, max: 250 } as const;

export const FIELDS = {
  course: TRUE_BEARING,
  heading: TRUE_BEARING,
  track: TRUE_BEARING,
  windFrom: TRUE_BEARING,
  surfaceWindFrom: MAGNETIC_BEARING,
  runwayHeading: { ...MAGNETIC_BEARING, isRunwayHeading: true },
  variation: { measure: 'angle', min: -180, max: 180 },
  tas: AIRCRAFT_SPEED,
  cas: AIRCRAFT_SPEED,
  groundSpeed: AIRCRAFT_SPEED,
  windSpeed: WIND_SPEED,
  surfaceWindSpeed: WIND_SPEED,
  surfaceWindGust: WIND_SPEED,
  altitude: { measure: 'altitude', min: -2000, max: 30_000 },
  qnh: { measure: 'pressure', min: 850, max: 1100, fractionDigits: 2 },
  temperature: { measure: 'temperature', min: -80, max: 60, fractionDigits: 1 },
  distance: { measure: 'distance', min: 0, max: 11_000, fractionDigits: 1 },
  time: { measure: 'minutes', min: 1, max: 6000 },
  reserve: { measure: 'minutes', min: 0, max: 600 },
  fuelFlow: { measure: 'fuel', min: 0.5, max: 5000, fractionDigits: 1 },
  fuelOnBoard: { measure: 'fuel', min: 0, max: 10_000, fractionDigits: 1 },
} satisfies Record<string, FieldSpec>;

export type FieldName = keyof typeof FIELDS;

/** In base units. `null` clears a field. */
export type FieldValues = Partial<Record<FieldName, number | null>>;
