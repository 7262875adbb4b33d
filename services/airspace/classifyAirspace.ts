import { isClearanceClass } from '@/aviation/airspace/classes';
import { isSurface } from '@/aviation/airspace/limits';
import type { AirspaceDefinition, AirspaceKind } from '@/types/airspace';

import { removeFrequency } from './frequencies';

/** The first match decides. CZ and CTZ are other terms for a CTR, and TCA for a TMA. */
const KINDS_BY_NAME: [RegExp, AirspaceKind][] = [
  [/\b(M?CTR|CT?Z|CONTROL ZONE)(\b|\d)/i, 'CTR'],
  [/\b(M?TMA|M?CTA|M?TCA)(\b|\d)/i, 'TMA'],
];

/** Only for uncontrolled airspace: a class D airway may well be named R10. */
const UNCONTROLLED_KINDS_BY_NAME: [RegExp, AirspaceKind][] = [
  [/\b([A-Z]{2})?RMZ(\b|\d)/i, 'RMZ'],
  [/\b([A-Z]{2})?TMZ(\b|\d)/i, 'TMZ'],
  [/^([A-Z]{2}[- ]?)?P[- ]?\d/, 'prohibited'],
  [/^([A-Z]{2}[- ]?)?R[- ]?\d/, 'restricted'],
  [/^([A-Z]{2}[- ]?)?D[- ]?\d/, 'danger'],
];

/** Canada has no TMZ by that name, and adds this remark to any kind of airspace. */
const TRANSPONDER_REMARK_PATTERN = /\b(XPNDR|TRANSPONDER) MAND/i;

/** As a word, or within a European designator such as EPTSA07. */
const RESERVED_NAME_PATTERN = /\b(TRA|TSA|CBA)(\b|\d|_)|\b[EL][A-Z](TRA|TSA|CBA) ?\d/;

type Evidence = Pick<AirspaceDefinition, 'name' | 'icaoClass' | 'floor'> & {
  /** The kind that the record's type field states, if it has one that is known. */
  statedKind: AirspaceKind | null;
};

function findKindByName(patterns: [RegExp, AirspaceKind][], name: string): AirspaceKind | null {
  // Without its frequency, "AYR 126.7" does not read as restricted area 126.
  const words = removeFrequency(name).replaceAll('_', ' ');
  return patterns.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

/** Class A to D counts as a CTR or TMA whatever its type, since the map hides `other` by default. */
function findKind({ statedKind, name, icaoClass, floor }: Evidence): AirspaceKind {
  const needsClearance = isClearanceClass(icaoClass);
  if (statedKind !== null && !(statedKind === 'other' && needsClearance)) return statedKind;

  const namedKind = findKindByName(KINDS_BY_NAME, name);
  if (needsClearance) return namedKind ?? (isSurface(floor) ? 'CTR' : 'TMA');
  const defaultKind = TRANSPONDER_REMARK_PATTERN.test(name) ? 'TMZ' : 'other';
  return findKindByName(UNCONTROLLED_KINDS_BY_NAME, name) ?? namedKind ?? defaultKind;
}

/** Returns `reserved` in place of `other` if `name` is that of a TRA, TSA or CBA. */
export function refineOtherKind(kind: AirspaceKind, name: string): AirspaceKind {
  return kind === 'other' && RESERVED_NAME_PATTERN.test(name) ? 'reserved' : kind;
}

export function classifyAirspace(evidence: Evidence): AirspaceKind {
  return refineOtherKind(findKind(evidence), evidence.name);
}
