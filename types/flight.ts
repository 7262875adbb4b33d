import type { EpochMs } from './time';
import type { FlightSummary } from './track';
import type { FuelUnit } from './units';

export type FlightSource = 'watch' | 'phone' | 'import' | 'manual';

export type Flight = FlightSummary & {
  id: string;
  source: FlightSource;
  notes: string;
  pointCount: number;
  createdAt: EpochMs;
  updatedAt: EpochMs;
};

export const FUEL_TYPES = ['100LL', 'Jet A-1', 'UL91', 'Mogas', 'other'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export type FuelEntry = { flightId: string; amount: number; unit: FuelUnit; type: FuelType };
