import type { LatLon } from './geo';

export type NavTarget = LatLon & {
  kind: 'airport' | 'navaid' | 'point';
  /** `null` for a point chosen on the map. */
  ident: string | null;
  name: string | null;
  elevFt: number | null;
};

/** A 3° path to one runway end, with surveyed or pilot-confirmed values only. */
export type Approach = {
  airportIdent: string;
  runwayEnd: string;
  threshold: LatLon;
  thresholdElevFt: number;
  courseTrueDeg: number;
  thresholdCrossingHeightFt: number;
  runwayLengthM: number | null;
  runwayWidthM: number | null;
};

export type ActiveNav =
  | { mode: 'none' }
  | { mode: 'direct'; target: NavTarget }
  | { mode: 'approach'; approach: Approach };
