import type { Inspector } from './Inspector';

export const inspectTrack: Inspector = async () => ({});
