import type { EpochMs } from '@/types/time';

import { applyChange, type Conditions, NO_CONDITIONS } from './Conditions';
import type { DecodedTaf, ForecastGroup } from './decodeTaf';
import { type FlightCategory, getFlightCategory, getWorstCategory } from './flightCategory';

export type TimelineSegment = { startAt: EpochMs; endAt: EpochMs; category: FlightCategory | null };

export type ForecastTimeline = {
  prevailing: TimelineSegment[];
  /** The periods in which a TEMPO or PROB group is worse than the prevailing category. */
  temporary: TimelineSegment[];
};

function isTemporary({ type }: ForecastGroup): boolean {
  return type === 'TEMPO' || type === 'PROB';
}

function applyGroup(previous: Conditions, group: ForecastGroup): Conditions {
  return group.type === 'FM' ? group.conditions : applyChange(previous, group.conditions);
}

/** While a BECMG group is under way, both the old and the new conditions are possible. */
function listPrevailingConditions(taf: DecodedTaf, time: EpochMs): Conditions[] {
  const started = taf.groups.filter((group) => !isTemporary(group) && group.startAt <= time);
  const completed = started.filter((group) => (group.endAt ?? time) <= time);
  return [completed, started].map((groups) => groups.reduce(applyGroup, NO_CONDITIONS));
}

function getPrevailingCategory(taf: DecodedTaf, time: EpochMs): FlightCategory | null {
  const categories = listPrevailingConditions(taf, time).map(getFlightCategory);
  return getWorstCategory(taf.hasAllChanges ? categories : [...categories, null]);
}

/** The category while `group` applies, with what it inherits from the groups before it. */
export function getGroupCategory(
  taf: DecodedTaf,
  group: ForecastGroup,
  time: EpochMs = group.startAt
): FlightCategory | null {
  const [, latest] = listPrevailingConditions(taf, time);
  return getFlightCategory(applyGroup(latest, group));
}

function listTemporaryGroups(taf: DecodedTaf, time: EpochMs): ForecastGroup[] {
  return taf.groups.filter(
    (group) => isTemporary(group) && group.startAt <= time && time < (group.endAt ?? 0)
  );
}

function getTemporaryCategory(taf: DecodedTaf, time: EpochMs): FlightCategory | null {
  const prevailing = getPrevailingCategory(taf, time);
  const categories = listTemporaryGroups(taf, time).map((group) =>
    getGroupCategory(taf, group, time)
  );
  const worst = getWorstCategory([prevailing, ...categories]);
  return worst === prevailing ? null : worst;
}

function buildSegments(
  boundaries: EpochMs[],
  getCategory: (time: EpochMs) => FlightCategory | null
): TimelineSegment[] {
  const segments: TimelineSegment[] = [];
  boundaries.slice(1).forEach((endAt, index) => {
    const category = getCategory(boundaries[index]);
    const previous = segments.at(-1);
    if (previous?.category === category) previous.endAt = endAt;
    else segments.push({ startAt: boundaries[index], endAt, category });
  });
  return segments;
}

/** The times from `now` at which anything changes, with both ends of the remaining validity. */
function listBoundaries(taf: DecodedTaf, now: EpochMs): EpochMs[] {
  const startAt = Math.max(taf.startAt, now);
  const groupTimes = taf.groups.flatMap((group) => [group.startAt, group.endAt ?? taf.endAt]);
  return [...new Set([startAt, ...groupTimes, taf.endAt])]
    .filter((time) => time >= startAt && time <= taf.endAt)
    .sort((first, second) => first - second);
}

/** Everything that is forecast, also as temporary, for the validity that remains at `now`. */
export function listRemainingConditions(taf: DecodedTaf, now: EpochMs): Conditions[] {
  return listBoundaries(taf, now)
    .slice(0, -1)
    .flatMap((time) => [
      ...listPrevailingConditions(taf, time),
      ...listTemporaryGroups(taf, time).map((group) => group.conditions),
    ]);
}

/** Covers the validity that remains at `now`. Both lists are empty once it has ended. */
export function buildForecastTimeline(taf: DecodedTaf, now: EpochMs): ForecastTimeline {
  const boundaries = listBoundaries(taf, now);
  return {
    prevailing: buildSegments(boundaries, (time) => getPrevailingCategory(taf, time)),
    temporary: buildSegments(boundaries, (time) => getTemporaryCategory(taf, time)).filter(
      (segment) => segment.category !== null
    ),
  };
}
