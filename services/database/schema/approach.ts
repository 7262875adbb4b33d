export const APPROACH_SCHEMA = `
  CREATE TABLE confirmedThresholds (
    airportIdent TEXT NOT NULL,
    runwayEnd TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    thresholdElevFt REAL NOT NULL,
    courseTrueDeg REAL NOT NULL,
    PRIMARY KEY (airportIdent, runwayEnd)
  ) WITHOUT ROWID;
`;
