export const WATCH_SCHEMA = `
  CREATE TABLE watchReceipts (recordingId TEXT PRIMARY KEY, receivedAt INTEGER NOT NULL);
`;
