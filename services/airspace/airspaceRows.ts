import type {
  Airspace,
  AirspaceDefinition,
  AirspaceLimit,
  AirspaceSource,
  AltitudeUnit,
  Ring,
} from '@/types/airspace';
import type { GeoBounds } from '@/types/geo';

import { refineOtherKind } from './classifyAirspace';

/** Vertices are stored as integers of this many units per degree, which resolves about 1 m. */
const UNITS_PER_DEGREE = 100_000;

type Reference = AirspaceLimit['reference'];

export type AirspaceColumns = Pick<Airspace, 'name' | 'kind' | 'icaoClass' | 'frequencyMhz'> &
  GeoBounds & {
    sourceId: number;
    isByNotam: number;
    floorFt: number | null;
    floorReference: Reference | null;
    floorUnit: AltitudeUnit | null;
    ceilingFt: number | null;
    ceilingReference: Reference | null;
    ceilingUnit: AltitudeUnit | null;
    rings: string;
  };

export type AirspaceRow = AirspaceColumns & { id: number };

/** Differences between successive vertices take half the space of their coordinates. */
function encodeRing(ring: Ring): number[] {
  const values = ring.flat().map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));
  return values.map((value, index) => (index < 2 ? value : value - values[index - 2]));
}

function decodeRing(differences: number[]): Ring {
  const ring: Ring = [];
  let lon = 0;
  let lat = 0;
  for (let index = 0; index < differences.length; index += 2) {
    lon += differences[index];
    lat += differences[index + 1];
    ring.push([lon / UNITS_PER_DEGREE, lat / UNITS_PER_DEGREE]);
  }
  return ring;
}

function toLimit(
  valueFt: number | null,
  reference: Reference | null,
  publishedUnit: AltitudeUnit | null
): AirspaceLimit | null {
  if (valueFt === null || reference === null || publishedUnit === null) return null;
  return { valueFt, reference, publishedUnit };
}

export function toColumns(airspace: AirspaceDefinition, sourceId: number): AirspaceColumns {
  const { name, kind, icaoClass, frequencyMhz, floor, ceiling } = airspace;
  return {
    sourceId,
    name,
    kind,
    icaoClass,
    frequencyMhz,
    isByNotam: Number(airspace.isByNotam),
    floorFt: floor?.valueFt ?? null,
    floorReference: floor?.reference ?? null,
    floorUnit: floor?.publishedUnit ?? null,
    ceilingFt: ceiling?.valueFt ?? null,
    ceilingReference: ceiling?.reference ?? null,
    ceilingUnit: ceiling?.publishedUnit ?? null,
    ...airspace.bounds,
    rings: JSON.stringify(airspace.rings.map(encodeRing)),
  };
}

export function toAirspace(row: AirspaceRow, origin: AirspaceSource['origin']): Airspace {
  const { name, kind, icaoClass, frequencyMhz, south, west, north, east } = row;
  return {
    id: `${origin}-${row.id}`,
    name,
    // Release 1.0.0 stored reserved airspace as `other`.
    kind: refineOtherKind(kind, name),
    icaoClass,
    frequencyMhz,
    isByNotam: row.isByNotam === 1,
    floor: toLimit(row.floorFt, row.floorReference, row.floorUnit),
    ceiling: toLimit(row.ceilingFt, row.ceilingReference, row.ceilingUnit),
    bounds: { south, west, north, east },
    rings: (JSON.parse(row.rings) as number[][]).map(decodeRing),
  };
}
