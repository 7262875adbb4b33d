/** Airborne seconds per ground speed band, slowest first. The last band has no upper limit. */
export const SPEED_BAND_COLUMNS = Array.from(
  { length: 26 },
  (_, index) => `speedBand${index}Seconds`
);

function createMonthTotalsUpdate(row: 'NEW' | 'OLD', sign: 1 | -1): string {
  const factor = `${sign} * ${row}.isCounted`;
  return `
    INSERT INTO monthTotals (month, entryCount, flightMin, landings)
    VALUES (
      strftime('%Y-%m', ${row}.departedAt / 1000, 'unixepoch'),
      ${sign},
      ${factor} * coalesce(${row}.flightMin, 0),
      ${factor} * ${row}.landings
    )
    ON CONFLICT (month) DO UPDATE SET
      entryCount = entryCount + excluded.entryCount,
      flightMin = flightMin + excluded.flightMin,
      landings = landings + excluded.landings;`;
}

/**
 * Totals cover the rows of `flights` with `isCounted = 1`. Its long text columns come last, so that
 * an aggregate query never reads them. Triggers keep `monthTotals` current, so that the time to
 * open the logbook does not depend on the number of flights.
 */
export const LOGBOOK_SCHEMA = `
  CREATE TABLE flights (
    id TEXT PRIMARY KEY,
    departedAt INTEGER NOT NULL,
    isCounted INTEGER NOT NULL DEFAULT 1,
    source TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    blockOff INTEGER,
    blockOn INTEGER,
    takeoffAt INTEGER,
    landingAt INTEGER,
    blockMin INTEGER,
    flightMin INTEGER,
    taxiMin INTEGER,
    nightMin INTEGER,
    takeoffs INTEGER NOT NULL,
    nightTakeoffs INTEGER NOT NULL,
    landings INTEGER NOT NULL,
    nightLandings INTEGER NOT NULL,
    fullStops INTEGER NOT NULL,
    nightFullStops INTEGER NOT NULL,
    isNightCorrected INTEGER NOT NULL DEFAULT 0,
    patternCount INTEGER NOT NULL,
    distanceNm REAL,
    minAltMsl REAL,
    maxAltMsl REAL,
    minAltAgl REAL,
    maxAltAgl REAL,
    minSpeedKt REAL,
    maxSpeedKt REAL,
    fromIdent TEXT,
    toIdent TEXT,
    registration TEXT,
    aircraftType TEXT,
    role TEXT,
    fuelAmount REAL,
    fuelUnit TEXT,
    fuelType TEXT,
    ${SPEED_BAND_COLUMNS.map((column) => `${column} REAL NOT NULL`).join(', ')},
    chosenAt INTEGER,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    pointCount INTEGER NOT NULL DEFAULT 0,
    thumbnail TEXT,
    notes TEXT NOT NULL,
    searchText TEXT NOT NULL,
    eventsJson TEXT NOT NULL
  );
  CREATE INDEX flightsByDeparture ON flights (departedAt, id);

  CREATE TABLE tracks (
    flightId TEXT PRIMARY KEY REFERENCES flights (id) ON DELETE CASCADE,
    points BLOB NOT NULL
  );

  CREATE TABLE deletedFlights (id TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE pendingBackups (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    flightId TEXT NOT NULL UNIQUE
  );

  CREATE TABLE monthTotals (
    month TEXT PRIMARY KEY,
    entryCount INTEGER NOT NULL,
    flightMin INTEGER NOT NULL,
    landings INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TRIGGER addToMonthTotals AFTER INSERT ON flights BEGIN
    ${createMonthTotalsUpdate('NEW', 1)}
  END;
  CREATE TRIGGER removeFromMonthTotals AFTER DELETE ON flights BEGIN
    ${createMonthTotalsUpdate('OLD', -1)}
  END;
  CREATE TRIGGER updateMonthTotals
  AFTER UPDATE OF departedAt, isCounted, flightMin, landings ON flights BEGIN
    ${createMonthTotalsUpdate('OLD', -1)}
    ${createMonthTotalsUpdate('NEW', 1)}
  END;
`;
