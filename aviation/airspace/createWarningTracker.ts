import { MS_PER_MINUTE } from '@/constants/time';
import type { Airspace } from '@/types/airspace';
import type { EpochMs } from '@/types/time';

import type { AirspaceAssessment } from './assessAirspace';
import { needsWarning } from './classes';
import { getVerticalRelation, isSurface } from './limits';

/** A warning outlasts its prediction this long, so that a wavering track does not make it blink. */
const HOLD_MS = 10_000;
/** Longer than a circuit, so that each lap beside a boundary does not warn again. */
const ACKNOWLEDGED_EXPIRY_MS = 10 * MS_PER_MINUTE;
const UNACKNOWLEDGED_EXPIRY_MS = MS_PER_MINUTE;

export type AirspaceWarning = {
  airspace: Airspace;
  /** Rounded up to whole minutes. 0 means that the aircraft has entered. */
  minutesToEntry: number;
  /** The aircraft is within the boundary, and only may be between the limits. */
  isUncertain: boolean;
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
function getWarningKey({ id, name, floor, ceiling }: Airspace): string {
  return `${name || id}|${floor?.valueFt}|${ceiling?.valueFt}`;
}

/** Returns the keys of the airspaces that the flight started in and has not left. */
function updateDepartureKeys(
  previousKeys: string[] | null,
  { occupied, isAirborne, altitudeFt }: AirspaceAssessment
): string[] {
  if (isAirborne) {
    return occupied.map(getWarningKey).filter((key) => previousKeys?.includes(key) ?? true);
  }
  // An AGL floor above the airfield counts as occupied too, but the flight has yet to enter it.
  return occupied
    .filter(
      (airspace) =>
        isSurface(airspace.floor) || getVerticalRelation(airspace, altitudeFt) === 'inside'
    )
    .map(getWarningKey);
}

/** An entry needs no prediction: a slow climb, a turn or a gap in the fixes gives none. */
function findWarnings(assessment: AirspaceAssessment, departureKeys: string[]): AirspaceWarning[] {
  const { occupied, entries, isAirborne, altitudeFt } = assessment;
  if (!isAirborne) return [];
  const enteredWarnings = occupied.filter(needsWarning).map((airspace) => ({
    airspace,
    minutesToEntry: 0,
    isUncertain: getVerticalRelation(airspace, altitudeFt) === 'uncertain',
  }));
  const predictedWarnings = entries.map(({ airspace, minutesToEntry }) => ({
    airspace,
    minutesToEntry: Math.max(1, Math.ceil(minutesToEntry)),
    isUncertain: false,
  }));
  return [...enteredWarnings, ...predictedWarnings].filter(
    ({ airspace }) => !departureKeys.includes(getWarningKey(airspace))
  );
}

export function createWarningTracker(): WarningTracker {
  const warnings = new Map<string, TrackedWarning>();
  let latestTime: EpochMs = 0;
  let departureKeys: string[] | null = null;

  return {
    update(assessment, time) {
      latestTime = time;
      departureKeys = updateDepartureKeys(departureKeys, assessment);
      for (const [key, { confirmedAt, isAcknowledged }] of warnings) {
        const expiryMs = isAcknowledged ? ACKNOWLEDGED_EXPIRY_MS : UNACKNOWLEDGED_EXPIRY_MS;
        if (Math.abs(time - confirmedAt) > expiryMs) warnings.delete(key);
      }

      const confirmedKeys = new Set<string>();
      const newWarnings: AirspaceWarning[] = [];
      for (const warning of findWarnings(assessment, departureKeys)) {
        const key = getWarningKey(warning.airspace);
        if (confirmedKeys.has(key)) continue;
        confirmedKeys.add(key);
        const previous = warnings.get(key);
        const isAcknowledged = previous?.isAcknowledged ?? false;
        warnings.set(key, { ...warning, confirmedAt: time, isAcknowledged });
        if (!previous) newWarnings.push(warning);
      }
      return newWarnings;
    },

    getWarning() {
      const [warning] = [...warnings.values()]
        .filter(({ isAcknowledged }) => !isAcknowledged)
        .filter(({ confirmedAt }) => Math.abs(latestTime - confirmedAt) <= HOLD_MS)
        .sort((first, second) => first.minutesToEntry - second.minutesToEntry);
      if (!warning) return null;
      const { airspace, minutesToEntry, isUncertain } = warning;
      return { airspace, minutesToEntry, isUncertain };
    },

    acknowledge(airspace) {
      const warning = warnings.get(getWarningKey(airspace));
      if (warning) warning.isAcknowledged = true;
    },
  };
}
