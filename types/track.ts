import type { LatLon } from './geo';
import type { EpochMs } from './time';

export type TrackPoint = LatLon & {
  t: EpochMs;
  /** Feet above mean sea level. */
  altMsl: number | null;
  /** Ground elevation in feet above mean sea level. */
  groundElev: number | null;
  speedKt: number | null;
  /** Degrees true. */
  trackDeg: number | null;
};

export type FlightEventKind = 'takeoff' | 'touchAndGo' | 'fullStop' | 'goAround';

export type FlightEvent = LatLon & {
  kind: FlightEventKind;
  t: EpochMs;
  airportIdent: string | null;
  runwayEndIdent: string | null;
  isNight: boolean;
};

/** What the analysis derives from one flight's track. Altitudes are in feet. */
export type FlightSummary = {
  startedAt: EpochMs;
  endedAt: EpochMs;
  blockOff: EpochMs | null;
  blockOn: EpochMs | null;
  takeoffAt: EpochMs | null;
  landingAt: EpochMs | null;
  taxiMin: number | null;
  flightMin: number | null;
  blockMin: number | null;
  nightMin: number | null;
  takeoffs: number;
  landings: number;
  patternCount: number;
  distanceNm: number | null;
  minAltMsl: number | null;
  maxAltMsl: number | null;
  minAltAgl: number | null;
  maxAltAgl: number | null;
  minSpeedKt: number | null;
  maxSpeedKt: number | null;
  fromIdent: string | null;
  toIdent: string | null;
  /** In time order. The liftoff of a touch-and-go is part of that event, not a `takeoff` event. */
  events: FlightEvent[];
  /** Airborne seconds per ground speed band; index `i` starts at `i * SPEED_BAND_WIDTH_KT`. */
  speedBandSeconds: number[];
};

export const SPEED_BAND_WIDTH_KT = 10;

export type AnalyzedFlight = { summary: FlightSummary; points: TrackPoint[] };
