import { MS_PER_MINUTE } from '@/constants/time';
import type { Airspace } from '@/types/airspace';
import type { EpochMs } from '@/types/time';

import type { AirspaceAssessment } from './assessAirspace';

/** A warning outlasts its prediction this long, so that a wavering track does not make it blink. */
const HOLD_MS = 10_000;
/** Longer than a circuit, so that each lap beside a boundary does not warn again. */
const ACKNOWLEDGED_EXPIRY_MS = 10 * MS_PER_MINUTE;
const UNACKNOWLEDGED_EXPIRY_MS = MS_PER_MINUTE;

export type AirspaceWarning = {
  airspace: Airspace;
  /** Rounded up to whole minutes. 0 means that the aircraft has entered. */
  minutesToEntry: number;
};

type TrackedWarning = AirspaceWarning & {
  confirmedAt: EpochMs;
  isAcknowledged: boolean;
};

export type WarningTracker = {
  /** Returns the warnings that this assessment raises for the first time, soonest first. */
  update(assessment: AirspaceAssessment, time: EpochMs): AirspaceWarning[];
  /** Returns the most urgent warning that is not acknowledged. */
  getWarning(): AirspaceWarning | null;
  acknowledge(airspace: Airspace): void;
};

/** Sectors and duplicates that would read the same in a warning count as one airspace. */
function getWarningKey({ name, floor, ceiling }: Airspace): string {
  return `${name}|${floor?.valueFt}|${ceiling?.valueFt}`;
}

export function createWarningTracker(): WarningTracker {
  const warnings = new Map<string, TrackedWarning>();
  let latestTime: EpochMs = 0;

  return {
    update({ occupied, entries }, time) {
      latestTime = time;
      for (const [key, { confirmedAt, isAcknowledged }] of warnings) {
        const expiryMs = isAcknowledged ? ACKNOWLEDGED_EXPIRY_MS : UNACKNOWLEDGED_EXPIRY_MS;
        if (Math.abs(time - confirmedAt) > expiryMs) warnings.delete(key);
      }

      const confirmedKeys = new Set<string>();
      const newWarnings: AirspaceWarning[] = [];
      const occupiedEntries = occupied.map((airspace) => ({ airspace, minutesToEntry: null }));
      for (const { airspace, minutesToEntry } of [...occupiedEntries, ...entries]) {
        const key = getWarningKey(airspace);
        if (confirmedKeys.has(key)) continue;
        confirmedKeys.add(key);
        const previous = warnings.get(key);
        const isInside = minutesToEntry === null;
        // An airspace that the flight starts in needs no warning.
        if (isInside && !previous) continue;
        const warning = {
          airspace,
          minutesToEntry: isInside ? 0 : Math.max(1, Math.ceil(minutesToEntry)),
          confirmedAt: time,
          isAcknowledged: previous?.isAcknowledged ?? false,
        };
        warnings.set(key, warning);
        if (!previous) newWarnings.push(warning);
      }
      return newWarnings;
    },

    getWarning() {
      const [warning] = [...warnings.values()]
        .filter(({ isAcknowledged }) => !isAcknowledged)
        .filter(({ confirmedAt }) => Math.abs(latestTime - confirmedAt) <= HOLD_MS)
        .sort((first, second) => first.minutesToEntry - second.minutesToEntry);
      return warning
        ? { airspace: warning.airspace, minutesToEntry: warning.minutesToEntry }
        : null;
    },

    acknowledge(airspace) {
      const warning = warnings.get(getWarningKey(airspace));
      if (warning) warning.isAcknowledged = true;
    },
  };
}
