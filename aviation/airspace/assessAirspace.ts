import type { Airspace } from '@/types/airspace';
import type { Fix } from '@/types/position';

import { getDestination } from '../geodesy';
import { needsWarning } from './classes';
import { compareByFloor, getVerticalRelation } from './limits';
import { type PredictedPath, predictEntryFraction } from './predictEntry';
import { containsPosition, createOverlapTest, getSegmentBounds } from './rings';

const LOOKAHEAD_MIN = 5;
/** Below this ground speed the aircraft counts as being on the ground. */
const MIN_AIRBORNE_SPEED_KT = 40;
/** Lower rates are GPS noise or turbulence, which five minutes would magnify into a climb. */
const MIN_VERTICAL_SPEED_FPM = 150;

export type PredictedEntry = { airspace: Airspace; minutesToEntry: number };

export type AirspaceAssessment = {
  /** The airspaces that the aircraft is in or may be in, lowest first. */
  occupied: Airspace[];
  /** Soonest first. */
  entries: PredictedEntry[];
  isAirborne: boolean;
  /** Above MSL. */
  altitudeFt: number | null;
};

function isAirborne({ speedKt }: Fix): boolean {
  return speedKt !== null && speedKt >= MIN_AIRBORNE_SPEED_KT;
}

function predictPath(fix: Fix, verticalSpeedFpm: number): PredictedPath | null {
  const { speedKt, trackTrueDeg } = fix;
  if (speedKt === null || trackTrueDeg === null || !isAirborne(fix)) return null;
  const isLevel = Math.abs(verticalSpeedFpm) < MIN_VERTICAL_SPEED_FPM;
  return {
    from: fix,
    to: getDestination(fix, trackTrueDeg, (speedKt * LOOKAHEAD_MIN) / 60),
    altitudeFt: fix.altMslFt,
    altitudeChangeFt: isLevel ? 0 : verticalSpeedFpm * LOOKAHEAD_MIN,
  };
}

function isOccupied(airspace: Airspace, fix: Fix): boolean {
  const relation = getVerticalRelation(airspace, fix.altMslFt);
  return (relation === 'inside' || relation === 'uncertain') && containsPosition(airspace, fix);
}

/** Finds the airspaces that the aircraft is in, and those that it enters within five minutes. */
export function assessAirspace(
  airspaces: Airspace[],
  fix: Fix,
  verticalSpeedFpm: number | null
): AirspaceAssessment {
  const path = predictPath(fix, verticalSpeedFpm ?? 0);
  const isNearPath = createOverlapTest(getSegmentBounds(fix, path?.to ?? fix));
  const occupied: Airspace[] = [];
  const entries: PredictedEntry[] = [];

  for (const airspace of airspaces.filter(isNearPath)) {
    if (isOccupied(airspace, fix)) {
      occupied.push(airspace);
    } else if (path && needsWarning(airspace)) {
      const fraction = predictEntryFraction(airspace, path);
      if (fraction !== null) entries.push({ airspace, minutesToEntry: fraction * LOOKAHEAD_MIN });
    }
  }
  return {
    occupied: occupied.sort(compareByFloor),
    entries: entries.sort((first, second) => first.minutesToEntry - second.minutesToEntry),
    isAirborne: isAirborne(fix),
    altitudeFt: fix.altMslFt,
  };
}
