import { cleanTrack } from '@/aviation/flight-analysis/cleanTrack';
import { runWithoutPause } from '@/aviation/steps';
import { buildTrack, FIELD_ELEVATION_FT, ONE_CIRCUIT } from '@/test/support/buildTrack';
import type { TrackPoint } from '@/types/track';

const cleanPoints = (points: TrackPoint[]) => runWithoutPause(cleanTrack(points));

const POINTS = buildTrack(ONE_CIRCUIT);
const PARKED_INDEX = 15;
const DOWNWIND_INDEX = 300;
const HOUR_MS = 3_600_000;

const getTimes = (points: TrackPoint[]) => points.map(({ t }) => t);

const changeDownwindPoint = (changes: Partial<TrackPoint>) =>
  POINTS.map((point, index) => (index === DOWNWIND_INDEX ? { ...point, ...changes } : point));

const shiftClock = (firstIndex: number, offsetMs: number) =>
  POINTS.map((point, index) => (index < firstIndex ? point : { ...point, t: point.t + offsetMs }));

test('a clean track is unchanged', () => {
  expect(cleanPoints(POINTS)).toEqual(POINTS);
});

test('points in reverse order are sorted', () => {
  expect(cleanPoints([...POINTS].reverse())).toEqual(POINTS);
});

test('a track that was delivered twice keeps each point once', () => {
  expect(cleanPoints([...POINTS, ...POINTS])).toEqual(POINTS);
});

test.each([
  ['a position 60 NM off', { lat: 48 }],
  ['the position 0°N 0°E', { lat: 0, lon: 0 }],
  ['no time', { t: NaN }],
])('a point with %s is removed', (_name, changes) => {
  const expectedPoints = POINTS.filter((_, index) => index !== DOWNWIND_INDEX);
  expect(cleanPoints(changeDownwindPoint(changes))).toEqual(expectedPoints);
});

test('a wrong first fix does not remove the track after it', () => {
  expect(cleanPoints([{ ...POINTS[0], lat: 48 }, ...POINTS.slice(1)])).toEqual(POINTS.slice(1));
});

test('an impossible altitude becomes unknown', () => {
  expect(cleanPoints(changeDownwindPoint({ altMsl: -9999 }))[DOWNWIND_INDEX].altMsl).toBeNull();
});

test.each([
  ['a spike of 3 points', 3, 5000],
  ['a run of 20 zeros', 20, 0],
])('the altitude of %s becomes unknown', (_name, pointCount, altMsl) => {
  const replaceAltitudes = (value: number | null) =>
    POINTS.map((point, index) =>
      index >= DOWNWIND_INDEX && index < DOWNWIND_INDEX + pointCount
        ? { ...point, altMsl: value }
        : point
    );
  expect(cleanPoints(replaceAltitudes(altMsl))).toEqual(replaceAltitudes(null));
});

test('the altitude 0 of an airfield at sea level is kept', () => {
  const points = POINTS.map((point) => ({ ...point, altMsl: point.altMsl! - FIELD_ELEVATION_FT }));
  expect(cleanPoints(points)).toEqual(points);
});

test.each([null, 0, -1])('speed and track are derived when the source always gives %s', (value) => {
  const points = cleanPoints(
    POINTS.map((point) => ({ ...point, speedKt: value, trackDeg: value }))
  );
  expect(points[DOWNWIND_INDEX].speedKt).toBeCloseTo(70, 1);
  expect(points[DOWNWIND_INDEX].trackDeg).toBeCloseTo(270, 1);
});

test.each([HOUR_MS, -HOUR_MS])('a clock jump of %i ms in flight is undone', (offsetMs) => {
  expect(getTimes(cleanPoints(shiftClock(DOWNWIND_INDEX, offsetMs)))).toEqual(getTimes(POINTS));
});

test('a clock jump back into the flight while parked is undone', () => {
  expect(getTimes(cleanPoints(shiftClock(POINTS.length - 10, -300_000)))).toEqual(getTimes(POINTS));
});

test('a pause in the recording after a step of position noise is kept', () => {
  const points = shiftClock(PARKED_INDEX, HOUR_MS).map((point, index) =>
    index === PARKED_INDEX - 2 ? { ...point, lat: point.lat + 0.0005 } : point
  );
  expect(getTimes(cleanPoints(points))).toEqual(getTimes(points));
});

test('a pause in the recording while parked is kept', () => {
  const points = shiftClock(PARKED_INDEX, HOUR_MS);
  expect(getTimes(cleanPoints(points))).toEqual(getTimes(points));
});
