import moment from 'moment';

import type { FlightRecord } from '@/types/flight';

import { getDepartureTime } from './flightTimes';
import type { AviationRepository } from '../aviation-data/AviationRepository';

export type SearchableRecord = FlightRecord & { searchText: string };

/** Drops case, accents and hyphens, so that `deabc` finds D-EABC. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f-]/g, '')
    .toLowerCase();
}

/** The airports are in another database, so their names are stored with the flight. */
export async function addSearchText(
  flight: FlightRecord,
  aviation: AviationRepository
): Promise<SearchableRecord> {
  const eventIdents = flight.events.map(({ airportIdent }) => airportIdent);
  const idents = [...new Set([flight.fromIdent, flight.toIdent, ...eventIdents])].filter(
    (ident) => ident !== null
  );
  const airports = await aviation.getAirports(idents);
  const terms = [
    moment.utc(getDepartureTime(flight)).format('YYYY-MM-DD'),
    ...idents,
    ...airports.flatMap(({ name, municipality }) => [name, municipality]),
    flight.registration,
    flight.aircraftType,
    flight.notes,
  ];
  return { ...flight, searchText: normalizeSearchText(terms.join(' ')) };
}
