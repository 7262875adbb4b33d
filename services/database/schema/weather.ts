export const WEATHER_SCHEMA = `
  CREATE TABLE weatherReports (
    ident TEXT NOT NULL,
    kind TEXT NOT NULL,
    raw TEXT NOT NULL,
    issuedAt INTEGER NOT NULL,
    fetchedAt INTEGER NOT NULL,
    PRIMARY KEY (ident, kind)
  ) WITHOUT ROWID;
`;
