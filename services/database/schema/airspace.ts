export const AIRSPACE_SCHEMA = ``;
