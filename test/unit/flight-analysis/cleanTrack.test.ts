import { cleanTrack } from '@/aviation/flight-analysis/cleanTrack';
import { buildTrack, ONE_CIRCUIT } from '@/test/support/buildTrack';
import type { TrackPoint } from '@/types/track';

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
  expect(cleanTrack(POINTS)).toEqual(POINTS);
});

test('points in reverse order are sorted', () => {
  expect(cleanTrack([...POINTS].reverse())).toEqual(POINTS);
});

test('a track that was delivered twice keeps each point once', () => {
  expect(cleanTrack([...POINTS, ...POINTS])).toEqual(POINTS);
});

test.each([
  ['a position 60 NM off', { lat: 48 }],
  ['the position 0°N 0°E', { lat: 0, lon: 0 }],
  ['no time', { t: NaN }],
])('a point with %s is removed', (_name, changes) => {
  const expectedPoints = POINTS.filter((_, index) => index !== DOWNWIND_INDEX);
  expect(cleanTrack(changeDownwindPoint(changes))).toEqual(expectedPoints);
});

test('a wrong first fix does not remove the track after it', () => {
  expect(cleanTrack([{ ...POINTS[0], lat: 48 }, ...POINTS.slice(1)])).toEqual(POINTS.slice(1));
});

test('an impossible altitude becomes unknown', () => {
  expect(cleanTrack(changeDownwindPoint({ altMsl: -9999 }))[DOWNWIND_INDEX].altMsl).toBeNull();
});

test.each([null, 0, -1])('speed and track are derived when the source always gives %s', (value) => {
  const points = cleanTrack(POINTS.map((point) => ({ ...point, speedKt: value, trackDeg: value })));
  expect(points[DOWNWIND_INDEX].speedKt).toBeCloseTo(70, 1);
  expect(points[DOWNWIND_INDEX].trackDeg).toBeCloseTo(270, 1);
});

test.each([HOUR_MS, -HOUR_MS])('a clock jump of %i ms in flight is undone', (offsetMs) => {
  expect(getTimes(cleanTrack(shiftClock(DOWNWIND_INDEX, offsetMs)))).toEqual(getTimes(POINTS));
});

test('a clock jump back into the flight while parked is undone', () => {
  expect(getTimes(cleanTrack(shiftClock(POINTS.length - 10, -300_000)))).toEqual(getTimes(POINTS));
});

test('a pause in the recording while parked is kept', () => {
  const points = shiftClock(PARKED_INDEX, HOUR_MS);
  expect(getTimes(cleanTrack(points))).toEqual(getTimes(points));
});
