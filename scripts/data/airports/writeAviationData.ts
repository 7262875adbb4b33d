import { AIRPORT_SIZES } from '@/services/aviation-data/schema';
import { getGridCell, toCartesian } from '@/services/aviation-data/spatialIndex';
import {
  createPlaceholders,
  type SqlExecutor,
  type SqlValue,
} from '@/services/database/SqlDatabase';
import type { LatLon } from '@/types/geo';

import { rankAirportTokens, rankNavaidTokens } from './rankTokens';
import type { AviationData, CompiledAirport } from './readAviationData';

type Row = Record<string, SqlValue>;

const ROWS_PER_STATEMENT = 500;

/** The keys of the first row name the columns. */
async function insertRows(database: SqlExecutor, table: string, rows: Row[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const tuple = `(${createPlaceholders(columns)})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await database.run(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => tuple).join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column]))
    );
  }
}

function toSpatialColumns({ lat, lon }: LatLon): Row {
  return { lat, lon, cell: getGridCell({ lat, lon }), ...toCartesian({ lat, lon }) };
}

function toAirportRow(airport: CompiledAirport, id: number): Row {
  return {
    id,
    ...toSpatialColumns(airport),
    sizeRank: AIRPORT_SIZES.indexOf(airport.size),
    ident: airport.ident,
    isIcaoIdent: Number(airport.icaoCode !== null),
    name: airport.name,
    municipality: airport.municipality,
    countryCode: airport.countryCode,
    elevFt: airport.elevFt,
    longestRunwayM: airport.longestRunwayM,
    mainRunwayTrueDeg: airport.mainRunwayTrueDeg,
    hasTower: Number(airport.hasTower),
  };
}

function toRunwayRows({ runways }: CompiledAirport, airportId: number): Row[] {
  return runways.map(({ airportIdent: _airportIdent, ...runway }, sortIndex) => ({
    ...runway,
    airportId,
    sortIndex,
    isHeadingSurveyed: Number(runway.isHeadingSurveyed),
  }));
}

function toFrequencyRows({ freqs }: CompiledAirport, airportId: number): Row[] {
  return freqs.map(({ type, MHz }, sortIndex) => ({
    airportId,
    sortIndex,
    type,
    kHz: Math.round(MHz * 1000),
  }));
}

function toTokenRows(ranksByToken: Map<string, number>, id: number): Row[] {
  return [...ranksByToken].map(([token, matchRank]) => ({ token, id, matchRank }));
}

/** Fills the tables of `AVIATION_SCHEMA`. The version stays empty until the file is complete. */
export async function writeAviationData(database: SqlExecutor, data: AviationData): Promise<void> {
  const { dataDate, airports, navaids } = data;
  const rowsByTable: Record<string, Row[]> = {
    dataInfo: [
      { version: '', dataDate, airportCount: airports.length, navaidCount: navaids.length },
    ],
    airports: airports.map(toAirportRow),
    runwayEnds: airports.flatMap(toRunwayRows),
    frequencies: airports.flatMap(toFrequencyRows),
    airportTokens: airports.flatMap((airport, id) => toTokenRows(rankAirportTokens(airport), id)),
    navaids: navaids.map((navaid) => ({
      ...navaid,
      ...toSpatialColumns(navaid),
      hasDme: Number(navaid.hasDme),
    })),
    navaidTokens: navaids.flatMap((navaid) => toTokenRows(rankNavaidTokens(navaid), navaid.id)),
  };
  for (const [table, rows] of Object.entries(rowsByTable)) await insertRows(database, table, rows);
}
