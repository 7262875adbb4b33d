import type { Airport, Runway } from '@/types/airport';

import { AIRPORT_COLUMNS, type AirportRow, toAirportSummary } from './schema';
import { createPlaceholders, type SqlExecutor } from '../database/SqlDatabase';

type RunwayRow = Omit<Runway, 'isHeadingSurveyed'> & { isHeadingSurveyed: number };
type FrequencyRow = { ident: string; type: string; kHz: number };

/** Returns the known airports in the order of `idents`, with three queries for any number. */
export async function getAirports(database: SqlExecutor, idents: string[]): Promise<Airport[]> {
  const identFilter = `WHERE ident IN (${createPlaceholders(idents)})`;
  const airportRows = await database.getAll<AirportRow>(
    `SELECT ${AIRPORT_COLUMNS} FROM airports ${identFilter}`,
    idents
  );
  const runwayRows = await database.getAll<RunwayRow>(
    `SELECT ident AS airportIdent, endIdent, oppositeEndIdent, thrLat, thrLon, thrElevFt, trueHdg,
       isHeadingSurveyed, lengthM, widthM, displacedThresholdM, surface
     FROM airports CROSS JOIN runwayEnds ON airportId = id ${identFilter} ORDER BY sortIndex`,
    idents
  );
  const frequencyRows = await database.getAll<FrequencyRow>(
    `SELECT ident, type, kHz
     FROM airports CROSS JOIN frequencies ON airportId = id ${identFilter} ORDER BY sortIndex`,
    idents
  );

  const airports = new Map<string, Airport>(
    airportRows.map((row) => [row.ident, { ...toAirportSummary(row), runways: [], freqs: [] }])
  );
  for (const row of runwayRows) {
    const runway = { ...row, isHeadingSurveyed: row.isHeadingSurveyed === 1 };
    airports.get(row.airportIdent)?.runways.push(runway);
  }
  for (const { ident, type, kHz } of frequencyRows) {
    airports.get(ident)?.freqs.push({ type, MHz: kHz / 1000 });
  }
  return idents.flatMap((ident) => airports.get(ident) ?? []);
}
