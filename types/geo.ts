/** WGS84 coordinates in degrees. */
export type LatLon = { lat: number; lon: number };

/** A latitude and longitude range. `west` exceeds `east` when it crosses the antimeridian. */
export type GeoBounds = { south: number; west: number; north: number; east: number };
