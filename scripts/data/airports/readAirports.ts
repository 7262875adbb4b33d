import type { AirportSize, AirportSummary } from '@/types/airport';

import { type CsvRow, parseNumber, parsePosition, readCsv } from './readCsv';

const COLUMNS = [
  'id',
  'ident',
  'type',
  'name',
  'latitude_deg',
  'longitude_deg',
  'elevation_ft',
  'iso_country',
  'municipality',
  'icao_code',
  'iata_code',
  'gps_code',
  'local_code',
] as const;
type Row = CsvRow<typeof COLUMNS>;

/** The other types are closed airports, heliports, balloon ports and seaplane bases. */
const SIZES_BY_TYPE: Record<string, AirportSize> = {
  large_airport: 'large',
  medium_airport: 'medium',
  small_airport: 'small',
};

export type SourceAirport = Omit<
  AirportSummary,
  'longestRunwayM' | 'mainRunwayTrueDeg' | 'hasTower'
> & {
  /** The ident by which the other OurAirports files refer to the airport. */
  sourceIdent: string;
  /** Every code that a search should find. */
  codes: string[];
};

/**
 * Ident candidates, best first. OurAirports invents an ident such as `DE-0202` where it had no
 * code, and keeps an old ICAO code as the ident after another airport has received that code.
 */
const IDENT_CANDIDATES: ((row: Row) => string)[] = [
  (row) => row.icao_code,
  (row) => (row.ident.includes('-') ? '' : row.ident),
  (row) => row.gps_code,
  (row) => row.ident,
  (row) => `${row.iso_country}-${row.id}`,
];

function assignUniqueIdents(rows: Row[]): Map<Row, string> {
  const identsByRow = new Map<Row, string>();
  const usedIdents = new Set<string>();
  for (const getCandidate of IDENT_CANDIDATES) {
    for (const row of rows) {
      const ident = getCandidate(row);
      if (identsByRow.has(row) || ident === '' || usedIdents.has(ident)) continue;
      identsByRow.set(row, ident);
      usedIdents.add(ident);
    }
  }
  return identsByRow;
}

/** Many airports with a weather station have their four-letter code only in `gps_code`. */
function isIcaoIdent(row: Row, ident: string): boolean {
  return ident === row.icao_code || (ident === row.gps_code && /^[A-Z]{4}$/.test(ident));
}

/** Returns the open land airports. */
export function readAirports(filePath: string): SourceAirport[] {
  const rows = readCsv(filePath, COLUMNS).filter((row) => row.type in SIZES_BY_TYPE);
  if (rows.length === 0) throw new Error(`${filePath} contains no open land airport`);
  return [...assignUniqueIdents(rows)].flatMap(([row, ident]) => {
    const position = parsePosition(row, 'latitude_deg', 'longitude_deg');
    if (!position) return [];
    return {
      ...position,
      ident,
      sourceIdent: row.ident,
      codes: [row.iata_code, row.local_code, row.gps_code, row.ident].filter((code) => code !== ''),
      icaoCode: isIcaoIdent(row, ident) ? ident : null,
      name: row.name,
      municipality: row.municipality || null,
      countryCode: row.iso_country,
      size: SIZES_BY_TYPE[row.type],
      elevFt: parseNumber(row, 'elevation_ft'),
    };
  });
}
