import moment from 'moment';
import Papa from 'papaparse';

import type { Steps } from '@/aviation/steps';
import type { Flight } from '@/types/flight';
import type { EpochMs } from '@/types/time';

type Cell = string | number | null | undefined;

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
/** A spreadsheet runs a cell that starts like this as a formula. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

function formatHours(durationMin: number | null): Cell {
  return durationMin === null ? null : (durationMin / 60).toFixed(2);
}

function formatTime(time: EpochMs | null): Cell {
  return time === null ? null : moment.utc(time).format('YYYY-MM-DD HH:mm[Z]');
}

function getTotalMin(flight: Flight): number | null {
  return flight.blockMin ?? flight.flightMin;
}

/** MyFlightbook refuses a night full stop on a flight without night time. */
function getNightMin({ nightMin, nightFullStops }: Flight): number | null {
  return nightFullStops > 0 ? Math.max(1, nightMin ?? 0) : nightMin;
}

/** The names are those of MyFlightbook's importer, apart from the fuel's unit and type. */
const COLUMNS: Record<string, (flight: Flight) => Cell> = {
  Date: (flight) => moment.utc(flight.departedAt).format('YYYY-MM-DD'),
  'Tail Number': (flight) => flight.registration,
  Model: (flight) => flight.aircraftType,
  From: (flight) => flight.fromIdent,
  To: (flight) => flight.toIdent,
  'Total Flight Time': (flight) => formatHours(getTotalMin(flight)),
  Landings: (flight) => flight.landings,
  'FS Day Landings': (flight) => flight.fullStops - flight.nightFullStops,
  'FS Night Landings': (flight) => flight.nightFullStops,
  Night: (flight) => formatHours(getNightMin(flight)),
  PIC: (flight) => formatHours(flight.role === 'pic' ? getTotalMin(flight) : null),
  'Dual Received': (flight) => formatHours(flight.role === 'dual' ? getTotalMin(flight) : null),
  'Block Out Time': (flight) => formatTime(flight.blockOff),
  'Flight Start': (flight) => formatTime(flight.takeoffAt),
  'Flight End': (flight) => formatTime(flight.landingAt),
  'Block In Time': (flight) => formatTime(flight.blockOn),
  'Fuel Consumed': (flight) => flight.fuel?.amount,
  'Fuel Unit': (flight) => flight.fuel?.unit,
  'Fuel Type': (flight) => flight.fuel?.type,
  Comments: (flight) => flight.notes,
};

function formatRow(cells: Cell[]): string {
  return Papa.unparse([cells], { escapeFormulae: FORMULA_PREFIX });
}

/** Leaves out duplicate recordings and entries without any time. */
export function* writeLogbookCsv(flights: Flight[]): Steps<string> {
  const rows = [formatRow(Object.keys(COLUMNS))];
  for (const [index, flight] of flights.entries()) {
    if (!flight.isCounted || getTotalMin(flight) === null) continue;
    rows.push(formatRow(Object.values(COLUMNS).map((getCell) => getCell(flight))));
    yield (index + 1) / flights.length;
  }
  return BYTE_ORDER_MARK + rows.join('\r\n');
}
