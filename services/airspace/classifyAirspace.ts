import { isSurface } from '@/aviation/airspace/limits';
import type { AirspaceDefinition, AirspaceKind, IcaoClass } from '@/types/airspace';

const CLEARANCE_CLASSES: (IcaoClass | null)[] = ['A', 'B', 'C', 'D'];

/** The first match decides. CZ and TCA are Canada's terms for a CTR and a TMA. */
const KINDS_BY_NAME: [RegExp, AirspaceKind][] = [
  [/\b(M?CTR|CZ|CONTROL ZONE)(\b|\d)/i, 'CTR'],
  [/\b(M?TMA|M?CTA|M?TCA)(\b|\d)/i, 'TMA'],
  [/\bM?ATZ\b/i, 'other'],
];

/** Only for uncontrolled airspace: a class D airway may well be named R10. */
const UNCONTROLLED_KINDS_BY_NAME: [RegExp, AirspaceKind][] = [
  [/\bRMZ\b/i, 'RMZ'],
  [/\bTMZ\b/i, 'TMZ'],
  [/^([A-Z]{2}[- ]?)?P[- ]?\d/, 'prohibited'],
  [/^([A-Z]{2}[- ]?)?R[- ]?\d/, 'restricted'],
  [/^([A-Z]{2}[- ]?)?D[- ]?\d/, 'danger'],
];

type Evidence = Pick<AirspaceDefinition, 'name' | 'icaoClass' | 'floor'> & {
  /** The kind that the record's type field states, if it has one that is known. */
  statedKind: AirspaceKind | null;
};

function findKindByName(patterns: [RegExp, AirspaceKind][], name: string): AirspaceKind | null {
  return patterns.find(([pattern]) => pattern.test(name))?.[1] ?? null;
}

/** Airspace that needs a clearance must not end up as `other`, which the map hides by default. */
export function classifyAirspace({ statedKind, name, icaoClass, floor }: Evidence): AirspaceKind {
  const needsClearance = CLEARANCE_CLASSES.includes(icaoClass);
  if (statedKind !== null && !(statedKind === 'other' && needsClearance)) return statedKind;

  const namedKind = findKindByName(KINDS_BY_NAME, name);
  if (needsClearance) return namedKind ?? (isSurface(floor) ? 'CTR' : 'TMA');
  return findKindByName(UNCONTROLLED_KINDS_BY_NAME, name) ?? namedKind ?? 'other';
}
