import type { IcaoClass } from '@/types/airspace';

/** A VFR flight may enter class E, F and G without a clearance. */
export function isClearanceClass(icaoClass: IcaoClass | null): boolean {
  return icaoClass === 'A' || icaoClass === 'B' || icaoClass === 'C' || icaoClass === 'D';
}
