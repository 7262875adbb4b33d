export const APPROACH_SCHEMA = ``;
