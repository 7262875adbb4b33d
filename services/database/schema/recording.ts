export const RECORDING_SCHEMA = `
  CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    startedAt INTEGER NOT NULL,
    isAutomatic INTEGER NOT NULL,
    isStopped INTEGER NOT NULL DEFAULT 0
  );
  -- The rowid keeps the order of arrival, which t does not when the clock jumps.
  CREATE TABLE recordedPoints (
    recordingId TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altMsl REAL,
    speedKt REAL,
    trackDeg REAL,
    UNIQUE (recordingId, t, lat, lon)
  );
`;
