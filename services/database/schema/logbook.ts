export const LOGBOOK_SCHEMA = ``;
