import type { LatLon } from '@/types/geo';

export type SourceRunwayEnd = {
  ident: string;
  /** Usually the end of the pavement, but sometimes the displaced threshold. */
  position: LatLon | null;
  elevationFt: number | null;
  headingTrueDeg: number | null;
  displacementFt: number;
  displacedElevationFt: number | null;
};

/** A runway as OurAirports or NASR describes it. */
export type SourceRunway = {
  lengthFt: number | null;
  widthFt: number | null;
  surface: string;
  ends: SourceRunwayEnd[];
};

/** Pads the runway number to two digits: `9L` becomes `09L`. */
export function normalizeEndIdent(ident: string): string {
  return ident.toUpperCase().replace(/^\d(?!\d)/, '0$&');
}

export function hasEndPositions({ ends }: SourceRunway): boolean {
  return ends.length === 2 && ends.every(({ position }) => position !== null);
}
