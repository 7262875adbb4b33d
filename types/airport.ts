import type { LatLon } from './geo';

export type AirportSize = 'large' | 'medium' | 'small';

/** The part of an airport that map symbols and lists need. */
export type AirportSummary = LatLon & {
  /** The key of the airport, and what pilots see: the ICAO code where one exists. */
  ident: string;
  name: string;
  municipality: string | null;
  countryCode: string;
  /** The station code for weather requests. */
  icaoCode: string | null;
  size: AirportSize;
  elevFt: number | null;
  longestRunwayM: number | null;
  mainRunwayTrueDeg: number | null;
  hasTower: boolean;
};

export type Frequency = { type: string; MHz: number };

export type RunwaySurface = 'asphalt' | 'concrete' | 'grass' | 'gravel' | 'dirt' | 'other';

/** One runway end. `thrLat` and `thrLon` are the landing threshold, displaced where published. */
export type Runway = {
  airportIdent: string;
  endIdent: string;
  oppositeEndIdent: string | null;
  /** `null` unless surveyed. */
  thrLat: number | null;
  thrLon: number | null;
  /** `null` unless surveyed. */
  thrElevFt: number | null;
  /** `null` when neither coordinates, a stated heading nor the runway number give one. */
  trueHdg: number | null;
  /** False when `trueHdg` is an estimate from the runway number. */
  isHeadingSurveyed: boolean;
  lengthM: number | null;
  widthM: number | null;
  displacedThresholdM: number;
  surface: RunwaySurface | null;
};

export type Airport = AirportSummary & { freqs: Frequency[]; runways: Runway[] };

export type Navaid = LatLon & {
  id: number;
  ident: string;
  name: string;
  type: 'VOR' | 'NDB';
  hasDme: boolean;
  /** MHz for a VOR, kHz for an NDB. */
  freq: number;
  /** The declination that a VOR is aligned to, in degrees, east positive. */
  declination: number | null;
};

export type Waypoint =
  { kind: 'airport'; airport: AirportSummary } | { kind: 'navaid'; navaid: Navaid };
