import { isClearanceClass } from '@/aviation/airspace/classes';
import { isSurface } from '@/aviation/airspace/limits';
import type { AirspaceDefinition, AirspaceKind } from '@/types/airspace';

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

/** `ATZ` is told apart from `other` because it stays `other` whatever its class. */
export type StatedKind = AirspaceKind | 'ATZ';

type Evidence = Pick<AirspaceDefinition, 'name' | 'icaoClass' | 'floor'> & {
  /** The kind that the record's type field states, if it has one that is known. */
  statedKind: StatedKind | null;
};

function findKindByName(patterns: [RegExp, AirspaceKind][], name: string): AirspaceKind | null {
  return patterns.find(([pattern]) => pattern.test(name))?.[1] ?? null;
}

/** Class A to D counts as a CTR or TMA whatever its type, since the map hides `other` by default. */
export function classifyAirspace({ statedKind, name, icaoClass, floor }: Evidence): AirspaceKind {
  if (statedKind === 'ATZ') return 'other';
  const needsClearance = isClearanceClass(icaoClass);
  if (statedKind !== null && !(statedKind === 'other' && needsClearance)) return statedKind;

  const namedKind = findKindByName(KINDS_BY_NAME, name);
  if (needsClearance) return namedKind ?? (isSurface(floor) ? 'CTR' : 'TMA');
  return findKindByName(UNCONTROLLED_KINDS_BY_NAME, name) ?? namedKind ?? 'other';
}
