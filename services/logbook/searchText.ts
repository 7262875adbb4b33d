import moment from 'moment';

import type { FlightRecord } from '@/types/flight';

import { getDepartureTime } from './flightTimes';

/** Drops case, accents and hyphens, so that `deabc` finds D-EABC. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f-]/g, '')
    .toLowerCase();
}

export function createSearchText(flight: FlightRecord): string {
  const terms = new Set([
    moment.utc(getDepartureTime(flight)).format('YYYY-MM-DD'),
    flight.fromIdent,
    flight.toIdent,
    ...flight.events.map(({ airportIdent }) => airportIdent),
    flight.registration,
    flight.aircraftType,
    flight.notes,
  ]);
  return normalizeSearchText([...terms].join(' '));
}
