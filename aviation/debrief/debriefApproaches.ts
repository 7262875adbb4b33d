import { MS_PER_MINUTE } from '@/constants/time';
import type { Airport } from '@/types/airport';
import type { EpochMs } from '@/types/time';
import type { FlightEvent, TrackPoint } from '@/types/track';

import { type GroundRoll, measureGroundRoll, type SurveyedRunway } from './altitudeBias';
import { type ApproachPoint, type Gate, readGates } from './gates';
import { traceApproach, type TraceProblem } from './traceApproach';
import { DEFAULT_THRESHOLD_CROSSING_HEIGHT_FT } from '../approach/glidepath';
import { createApproach, listRunwayEnds } from '../approach/runwayEnds';
import { findMinimumBy } from '../flight-analysis/series';

/** The altitude error drifts with the satellites, or with the air pressure for a barometer. */
const MAX_GROUND_ROLL_AGE_MS = 30 * MS_PER_MINUTE;

export type DebriefProblem = TraceProblem | 'runwayUnknown' | 'notSurveyed';

export type MeasuredApproach = {
  runway: SurveyedRunway;
  /** `null` without a steady ground roll to measure it on. All heights are then `null`. */
  altitudeBiasFt: number | null;
  points: ApproachPoint[];
  gates: Gate[];
};

export type ApproachDebrief = { event: FlightEvent } & (
  { approach: MeasuredApproach; problem: null } | { approach: null; problem: DebriefProblem }
);

function findRunway(
  airport: Airport | null,
  { runwayEndIdent }: FlightEvent
): SurveyedRunway | DebriefProblem {
  const ends = airport ? listRunwayEnds(airport, []) : [];
  const end = ends.find(({ runway }) => runway.endIdent === runwayEndIdent);
  if (!end) return 'runwayUnknown';
  if (end.source !== 'surveyed') return 'notSurveyed';
  const farEnd = ends.find(({ runway }) => runway.endIdent === end.runway.oppositeEndIdent);
  return {
    ...createApproach(end, DEFAULT_THRESHOLD_CROSSING_HEIGHT_FT),
    farEndElevFt: farEnd?.runway.thrElevFt ?? end.data.thresholdElevFt,
  };
}

function listGroundRolls(
  events: FlightEvent[],
  track: TrackPoint[],
  airport: Airport | null
): GroundRoll[] {
  return events.flatMap((event) => {
    const runway = findRunway(airport, event);
    return (typeof runway === 'string' ? null : measureGroundRoll(track, event, runway)) ?? [];
  });
}

function findAltitudeBiasFt(groundRolls: GroundRoll[], time: EpochMs): number | null {
  const getAgeMs = ({ t }: GroundRoll): number => Math.abs(t - time);
  const recentRolls = groundRolls.filter((roll) => getAgeMs(roll) <= MAX_GROUND_ROLL_AGE_MS);
  return recentRolls.length === 0 ? null : findMinimumBy(recentRolls, getAgeMs).biasFt;
}

/**
 * Returns a debrief for each landing and go-around among `events`, which are all at `airport`. Each
 * is corrected by the ground roll nearest in time, which is its own if it has one.
 */
export function debriefApproaches(
  events: FlightEvent[],
  track: TrackPoint[],
  airport: Airport | null
): ApproachDebrief[] {
  const groundRolls = listGroundRolls(events, track, airport);

  function debriefArrival(event: FlightEvent): ApproachDebrief {
    const runway = findRunway(airport, event);
    if (typeof runway === 'string') return { event, approach: null, problem: runway };
    const trace = traceApproach(track, runway, event.t);
    if (typeof trace === 'string') return { event, approach: null, problem: trace };

    const altitudeBiasFt = findAltitudeBiasFt(groundRolls, event.t);
    const points = trace.map((point) => ({
      ...point,
      heightFt:
        point.altMsl === null || altitudeBiasFt === null
          ? null
          : point.altMsl - altitudeBiasFt - runway.thresholdElevFt,
    }));
    const gates = readGates(points, runway.thresholdCrossingHeightFt);
    return { event, approach: { runway, altitudeBiasFt, points, gates }, problem: null };
  }

  return events.filter(({ kind }) => kind !== 'takeoff').map(debriefArrival);
}
