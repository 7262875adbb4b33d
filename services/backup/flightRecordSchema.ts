import { z } from 'zod';

import {
  FLIGHT_SOURCES,
  type FlightRecord,
  FUEL_AMOUNT_LIMIT,
  FUEL_TYPES,
  PILOT_ROLES,
} from '@/types/flight';
import { UNIT_CHOICES } from '@/types/units';

export const MIN_TIME = Date.parse('0000-01-01');
export const MAX_TIME = Date.parse('9999-12-31');

const time = z.number().min(MIN_TIME).max(MAX_TIME);
const count = z.int().nonnegative();
const duration = z.number().nonnegative().nullable();
const measurement = z.number().nullable();
const optionalText = z.string().nullable();

export const fuelEntrySchema = z.object({
  amount: z.number().positive().lt(FUEL_AMOUNT_LIMIT),
  unit: z.enum(UNIT_CHOICES.fuel),
  type: z.enum(FUEL_TYPES),
});

/** Lists all that a backup holds about a flight. Parsing drops every other field. */
export const flightRecordSchema: z.ZodType<FlightRecord> = z.object({
  id: z.string().min(1),
  source: z.enum(FLIGHT_SOURCES),
  fromIdent: optionalText,
  toIdent: optionalText,
  registration: optionalText,
  aircraftType: optionalText,
  role: z.enum(PILOT_ROLES).nullable(),
  startedAt: time,
  endedAt: time,
  blockOff: time.nullable(),
  takeoffAt: time.nullable(),
  landingAt: time.nullable(),
  blockOn: time.nullable(),
  blockMin: duration,
  flightMin: duration,
  taxiMin: duration,
  nightMin: duration,
  takeoffs: count,
  nightTakeoffs: count,
  landings: count,
  nightLandings: count,
  fullStops: count,
  nightFullStops: count,
  isNightCorrected: z.boolean(),
  patternCount: count,
  distanceNm: measurement,
  minAltMsl: measurement,
  maxAltMsl: measurement,
  minAltAgl: measurement,
  maxAltAgl: measurement,
  minSpeedKt: measurement,
  maxSpeedKt: measurement,
  speedBandSeconds: z.array(z.number().nonnegative()),
  events: z.array(
    z.object({
      kind: z.enum(['takeoff', 'touchAndGo', 'fullStop', 'goAround']),
      t: time,
      lat: z.number(),
      lon: z.number(),
      airportIdent: optionalText,
      runwayEndIdent: optionalText,
      isNight: z.boolean(),
    })
  ),
  fuel: fuelEntrySchema.nullable(),
  notes: z.string(),
  chosenAt: time.nullable(),
  createdAt: time,
  updatedAt: time,
});
