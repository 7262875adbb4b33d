import type { GeoBounds } from './geo';
import type { EpochMs } from './time';
import type { Units } from './units';

/**
 * `TMA` stands for all controlled airspace outside control zones, CTAs and airways included.
 * `reserved` is a temporary reserved, temporary segregated or cross-border area (TRA, TSA, CBA).
 */
export const AIRSPACE_KINDS = [
  'CTR',
  'TMA',
  'prohibited',
  'restricted',
  'danger',
  'reserved',
  'RMZ',
  'TMZ',
  'other',
] as const;
export type AirspaceKind = (typeof AIRSPACE_KINDS)[number];

export const ICAO_CLASSES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'] as const;
export type IcaoClass = (typeof ICAO_CLASSES)[number];

export type AltitudeUnit = Units['altitude'];

export type AirspaceLimit = {
  /** FL65 is 6500. */
  valueFt: number;
  reference: 'MSL' | 'AGL' | 'FL';
  publishedUnit: AltitudeUnit;
};

export type LonLat = [lon: number, lat: number];

/** The last vertex repeats the first. Longitudes continue beyond ±180° across the antimeridian. */
export type Ring = LonLat[];

/** An airspace as a file defines it. A limit is `null` when the file gives none that is usable. */
export type AirspaceDefinition = {
  name: string;
  kind: AirspaceKind;
  icaoClass: IcaoClass | null;
  frequencyMhz: number | null;
  isByNotam: boolean;
  floor: AirspaceLimit | null;
  ceiling: AirspaceLimit | null;
  /** The boundary, followed by its holes. */
  rings: Ring[];
  /** In the longitudes of `rings`, so `west` never exceeds `east`. */
  bounds: GeoBounds;
};

export type Airspace = AirspaceDefinition & { id: string };

export type AirspaceSource = {
  id: number;
  origin: 'bundled' | 'imported';
  name: string;
  credit: string | null;
  /** The date that the file states. */
  publishedAt: EpochMs | null;
  /** When the file was downloaded or imported. */
  addedAt: EpochMs;
  airspaceCount: number;
};
