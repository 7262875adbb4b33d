export const WATCH_SCHEMA = `
  CREATE TABLE watch_receipts (recordingId TEXT PRIMARY KEY, receivedAt INTEGER NOT NULL);
`;
