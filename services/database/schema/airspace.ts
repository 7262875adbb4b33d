/** The bundled aviation database and the user database have the same airspace tables. */
export const AIRSPACE_SCHEMA = `
  CREATE TABLE airspaceSources (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL,
    credit TEXT,
    publishedAt INTEGER,
    addedAt INTEGER NOT NULL,
    airspaceCount INTEGER NOT NULL
  );
  CREATE TABLE airspaces (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    sourceId INTEGER NOT NULL REFERENCES airspaceSources (id),
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    icaoClass TEXT,
    frequencyMhz REAL,
    isByNotam INTEGER NOT NULL,
    floorFt REAL,
    floorReference TEXT,
    floorUnit TEXT,
    ceilingFt REAL,
    ceilingReference TEXT,
    ceilingUnit TEXT,
    south REAL NOT NULL,
    west REAL NOT NULL,
    north REAL NOT NULL,
    east REAL NOT NULL,
    rings TEXT NOT NULL
  );
  CREATE INDEX airspacesBySource ON airspaces (sourceId);
  CREATE INDEX airspacesByBounds ON airspaces (south, north, west, east, kind);
`;
