import type { Inspector } from './Inspector';

export const inspectAirspace: Inspector = async () => ({});
