import type { LatLon } from '@/types/geo';

export function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Six decimals are 0.1 m. */
export function roundPosition({ lat, lon }: LatLon): LatLon {
  return { lat: roundTo(lat, 6), lon: roundTo(lon, 6) };
}
