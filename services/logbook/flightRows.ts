import type { Flight, FlightRecord, FuelType } from '@/types/flight';
import type { FuelUnit } from '@/types/units';

import { getDepartureTime } from './flightTimes';
import type { SearchableRecord } from './searchText';
import { SPEED_BAND_COLUMNS } from '../database/schema/logbook';
import type { SqlValue } from '../database/SqlDatabase';

/** The record's fields that have a column of the same name. */
const PLAIN_COLUMNS = [
  'id',
  'source',
  'startedAt',
  'endedAt',
  'blockOff',
  'blockOn',
  'takeoffAt',
  'landingAt',
  'blockMin',
  'flightMin',
  'taxiMin',
  'nightMin',
  'takeoffs',
  'nightTakeoffs',
  'landings',
  'nightLandings',
  'fullStops',
  'nightFullStops',
  'patternCount',
  'distanceNm',
  'minAltMsl',
  'maxAltMsl',
  'minAltAgl',
  'maxAltAgl',
  'minSpeedKt',
  'maxSpeedKt',
  'fromIdent',
  'toIdent',
  'registration',
  'aircraftType',
  'role',
  'notes',
  'chosenAt',
  'createdAt',
  'updatedAt',
] as const satisfies (keyof FlightRecord)[];

export const FLIGHT_COLUMNS = `
  ${PLAIN_COLUMNS.join(', ')}, departedAt, isCounted, isNightCorrected, pointCount, thumbnail,
  fuelAmount, fuelUnit, fuelType, eventsJson,
  json_array(${SPEED_BAND_COLUMNS.join(', ')}) AS speedBandsJson`;

/** A result row of `FLIGHT_COLUMNS`. */
export type FlightRow = Omit<
  Flight,
  'isCounted' | 'isNightCorrected' | 'fuel' | 'events' | 'speedBandSeconds'
> & {
  isCounted: number;
  isNightCorrected: number;
  fuelAmount: number | null;
  fuelUnit: FuelUnit;
  fuelType: FuelType;
  eventsJson: string;
  speedBandsJson: string;
};

export function convertRowToFlight(row: FlightRow): Flight {
  const { fuelAmount, fuelUnit, fuelType, eventsJson, speedBandsJson, ...fields } = row;
  const speedBandSeconds: number[] = JSON.parse(speedBandsJson);
  while (speedBandSeconds.at(-1) === 0) speedBandSeconds.pop();
  return {
    ...fields,
    isCounted: row.isCounted === 1,
    isNightCorrected: row.isNightCorrected === 1,
    fuel: fuelAmount === null ? null : { amount: fuelAmount, unit: fuelUnit, type: fuelType },
    events: JSON.parse(eventsJson),
    speedBandSeconds,
  };
}

function convertSpeedBandsToColumns(speedBandSeconds: number[]): Record<string, number> {
  const columns = Object.fromEntries(SPEED_BAND_COLUMNS.map((column) => [column, 0]));
  speedBandSeconds.forEach((seconds, index) => {
    columns[SPEED_BAND_COLUMNS[Math.min(index, SPEED_BAND_COLUMNS.length - 1)]] += seconds;
  });
  return columns;
}

export function convertRecordToColumns(record: SearchableRecord): Record<string, SqlValue> {
  return {
    ...Object.fromEntries(PLAIN_COLUMNS.map((column) => [column, record[column]])),
    ...convertSpeedBandsToColumns(record.speedBandSeconds),
    departedAt: getDepartureTime(record),
    isNightCorrected: Number(record.isNightCorrected),
    fuelAmount: record.fuel?.amount ?? null,
    fuelUnit: record.fuel?.unit ?? null,
    fuelType: record.fuel?.type ?? null,
    searchText: record.searchText,
    eventsJson: JSON.stringify(record.events),
  };
}
