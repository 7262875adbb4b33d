import type { EpochMs } from './time';
import type { FlightSummary } from './track';
import type { FuelUnit } from './units';

export const FLIGHT_SOURCES = ['watch', 'phone', 'import', 'manual'] as const;
export type FlightSource = (typeof FLIGHT_SOURCES)[number];

export const PILOT_ROLES = ['pic', 'dual'] as const;
export type PilotRole = (typeof PILOT_ROLES)[number];

export const FUEL_TYPES = ['100LL', 'Jet A-1', 'UL91', 'Mogas', 'other'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

/** Exclusive. */
export const FUEL_AMOUNT_LIMIT = 10_000;

export type FuelEntry = { amount: number; unit: FuelUnit; type: FuelType };

/** Parts of `takeoffs` and `landings`. What is not by night is by day. */
export type MovementCounts = {
  nightTakeoffs: number;
  nightLandings: number;
  fullStops: number;
  nightFullStops: number;
};

/** A flight as a backup holds it. Durations are whole minutes, so that totals add up as shown. */
export type FlightRecord = FlightSummary &
  MovementCounts & {
    id: string;
    source: FlightSource;
    registration: string | null;
    aircraftType: string | null;
    role: PilotRole | null;
    fuel: FuelEntry | null;
    notes: string;
    /** True when the pilot entered the night time and counts, which an edit then never recomputes. */
    isNightCorrected: boolean;
    /** When the pilot chose this over another recording of the same flight. */
    chosenAt: EpochMs | null;
    createdAt: EpochMs;
    /** Equals `createdAt` until the pilot changes the flight. */
    updatedAt: EpochMs;
  };

/** A record, with the values that the logbook derives from it, its track and the other flights. */
export type Flight = FlightRecord & {
  /** The flight's date and position in the logbook: block off, or else the earliest known time. */
  departedAt: EpochMs;
  /** False while another recording of the same flight counts in the totals. */
  isCounted: boolean;
  pointCount: number;
  /** The track's outline as SVG polyline points, in a square of `THUMBNAIL_SIZE`. */
  thumbnail: string | null;
};

export const THUMBNAIL_SIZE = 100;
