import type { AirspaceWarning } from '@/aviation/airspace/createWarningTracker';
import type { AirspaceKind } from '@/types/airspace';

const SPOKEN_KINDS: Partial<Record<AirspaceKind, string>> = {
  CTR: 'Control zone',
  TMA: 'Controlled airspace',
  prohibited: 'Prohibited area',
  restricted: 'Restricted area',
  danger: 'Danger area',
  reserved: 'Reserved airspace',
};

/** Callouts are English in every language. The name is left out: it is often a string of codes. */
export function createWarningCallout(warning: AirspaceWarning): string {
  const { airspace, minutesToEntry, isUncertain } = warning;
  const subject = SPOKEN_KINDS[airspace.kind] ?? 'Airspace';
  if (minutesToEntry === 0) return `${subject} ${isUncertain ? 'possibly entered' : 'entered'}`;
  const time = minutesToEntry === 1 ? 'less than one minute' : `${minutesToEntry} minutes`;
  return `${subject} in ${time}`;
}
