import type { Airspace, AirspaceKind, IcaoClass } from '@/types/airspace';

/** Activation times are unknown, so an area that can be activated counts as active. */
const WARNED_KINDS: AirspaceKind[] = ['CTR', 'prohibited', 'restricted', 'danger', 'reserved'];

/** A VFR flight may enter class E, F and G without a clearance. */
export function isClearanceClass(icaoClass: IcaoClass | null): boolean {
  return icaoClass === 'A' || icaoClass === 'B' || icaoClass === 'C' || icaoClass === 'D';
}

export function needsWarning({ kind, icaoClass }: Airspace): boolean {
  const isTmaOfUnknownClass = kind === 'TMA' && icaoClass === null;
  return WARNED_KINDS.includes(kind) || isClearanceClass(icaoClass) || isTmaOfUnknownClass;
}
