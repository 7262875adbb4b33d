import type { Inspector } from './Inspector';

export const inspectWeather: Inspector = async () => ({});
