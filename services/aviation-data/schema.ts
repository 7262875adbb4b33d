import type { AirportSize, AirportSummary, Navaid } from '@/types/airport';

/** `airports.sizeRank` is an index into this list. */
export const AIRPORT_SIZES: AirportSize[] = ['large', 'medium', 'small'];

/**
 * `airports.id` counts up from the most important airport. `cell`, `x`, `y` and `z` are described
 * in spatialIndex.ts, and the token tables in searchTokens.ts.
 */
export const AVIATION_SCHEMA = `
  CREATE TABLE dataInfo (
    version TEXT NOT NULL,
    dataDate TEXT NOT NULL,
    airportCount INTEGER NOT NULL,
    navaidCount INTEGER NOT NULL
  );
  CREATE TABLE airports (
    id INTEGER PRIMARY KEY,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    z INTEGER NOT NULL,
    cell INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    sizeRank INTEGER NOT NULL,
    ident TEXT NOT NULL UNIQUE,
    isIcaoIdent INTEGER NOT NULL,
    name TEXT NOT NULL,
    municipality TEXT,
    countryCode TEXT NOT NULL,
    elevFt INTEGER,
    longestRunwayM INTEGER,
    mainRunwayTrueDeg INTEGER,
    hasTower INTEGER NOT NULL
  );
  CREATE INDEX airportsByCell ON airports (sizeRank, cell);
  CREATE TABLE runwayEnds (
    airportId INTEGER NOT NULL,
    sortIndex INTEGER NOT NULL,
    endIdent TEXT NOT NULL,
    oppositeEndIdent TEXT,
    thrLat REAL,
    thrLon REAL,
    thrElevFt REAL,
    trueHdg REAL,
    isHeadingSurveyed INTEGER NOT NULL,
    lengthM INTEGER,
    widthM INTEGER,
    displacedThresholdM INTEGER NOT NULL,
    surface TEXT,
    PRIMARY KEY (airportId, sortIndex)
  ) WITHOUT ROWID;
  CREATE TABLE frequencies (
    airportId INTEGER NOT NULL,
    sortIndex INTEGER NOT NULL,
    type TEXT NOT NULL,
    kHz INTEGER NOT NULL,
    PRIMARY KEY (airportId, sortIndex)
  ) WITHOUT ROWID;
  CREATE TABLE navaids (
    id INTEGER PRIMARY KEY,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    z INTEGER NOT NULL,
    cell INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    ident TEXT NOT NULL,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    hasDme INTEGER NOT NULL,
    freq REAL NOT NULL,
    declination REAL
  );
  CREATE INDEX navaidsByCell ON navaids (cell);
  CREATE TABLE airportTokens (
    token TEXT NOT NULL,
    id INTEGER NOT NULL,
    matchRank INTEGER NOT NULL,
    PRIMARY KEY (token, id)
  ) WITHOUT ROWID;
  CREATE TABLE navaidTokens (
    token TEXT NOT NULL,
    id INTEGER NOT NULL,
    matchRank INTEGER NOT NULL,
    PRIMARY KEY (token, id)
  ) WITHOUT ROWID;
`;

export const AIRPORT_COLUMNS = `ident, isIcaoIdent, name, municipality, countryCode, lat, lon,
  sizeRank, elevFt, longestRunwayM, mainRunwayTrueDeg, hasTower`;

export type AirportRow = Omit<AirportSummary, 'icaoCode' | 'size' | 'hasTower'> & {
  isIcaoIdent: number;
  sizeRank: number;
  hasTower: number;
};

export function toAirportSummary(row: AirportRow): AirportSummary {
  return {
    ident: row.ident,
    name: row.name,
    municipality: row.municipality,
    countryCode: row.countryCode,
    icaoCode: row.isIcaoIdent ? row.ident : null,
    lat: row.lat,
    lon: row.lon,
    size: AIRPORT_SIZES[row.sizeRank],
    elevFt: row.elevFt,
    longestRunwayM: row.longestRunwayM,
    mainRunwayTrueDeg: row.mainRunwayTrueDeg,
    hasTower: row.hasTower === 1,
  };
}

export const NAVAID_COLUMNS = 'id, ident, name, type, hasDme, freq, declination, lat, lon';

export type NavaidRow = Omit<Navaid, 'hasDme'> & { hasDme: number };

export function toNavaid(row: NavaidRow): Navaid {
  const { id, ident, name, type, freq, declination, lat, lon } = row;
  return { id, ident, name, type, hasDme: row.hasDme === 1, freq, declination, lat, lon };
}
