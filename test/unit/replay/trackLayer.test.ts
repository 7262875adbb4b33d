import { getPointOffset } from '@/aviation/mercator';
import { buildTrackLayer } from '@/modules/replay/buildTrackLayer';
import { createReplayTrack } from '@/modules/replay/replayTrack';
import { createColorRamp, DAY_PALETTE } from '@/modules/replay/trackColors';
import { createTestFlight, createTestPoints } from '@/test/support/createTestFlight';
import type { TrackPoint } from '@/types/track';

const STEADY_POINTS = createTestPoints(2000).map((point) => ({ ...point, speedKt: 90 }));

function buildLines(points: TrackPoint[], name: string, zoom = 11) {
  const { stretches, ranges } = createReplayTrack(createTestFlight(), points);
  const { polylines = [] } = buildTrackLayer(stretches, { ranges, palette: DAY_PALETTE, zoom });
  return polylines.filter(({ id }) => id.startsWith(name));
}

test.each([3, 8, 12.5, 17])('at zoom %d the altitude line covers half the speed line', (zoom) => {
  const [speed] = buildLines(STEADY_POINTS, 'speed', zoom);
  const [altitude] = buildLines(STEADY_POINTS, 'altitude', zoom);
  const { x, y } = getPointOffset(speed.points[0], altitude.points[0], zoom);
  expect(Math.hypot(x, y) + altitude.width / 2).toBeCloseTo(speed.width / 2);
});

test('a straight climb is simplified and still passes through the whole scale', () => {
  const colors = buildLines(STEADY_POINTS, 'altitude').flatMap(({ pointColors }) => pointColors);
  const ramp = createColorRamp(DAY_PALETTE.altitude);
  expect(colors.length).toBeLessThan(30);
  expect([colors[0], colors.at(-1)]).toEqual([ramp[0], ramp.at(-1)]);
  expect(new Set(colors).size).toBeGreaterThan(12);
});

test('no line crosses a gap', () => {
  const points = [...STEADY_POINTS.slice(0, 500), ...STEADY_POINTS.slice(900)];
  const ends = buildLines(points, 'speed').map((line) => [line.points[0], line.points.at(-1)]);
  expect(ends).toEqual([
    [STEADY_POINTS[0], STEADY_POINTS[499]],
    [STEADY_POINTS[900], STEADY_POINTS[1999]],
  ]);
});

test('a track without altitude has a grey altitude line', () => {
  const [line] = buildLines(
    STEADY_POINTS.map((point) => ({ ...point, altMsl: null })),
    'altitude'
  );
  expect(new Set(line.pointColors)).toEqual(new Set([DAY_PALETTE.unknown]));
});

test('a track across the antimeridian is bounded the short way', () => {
  const points = [
    { ...STEADY_POINTS[0], lon: 179.9 },
    { ...STEADY_POINTS[1], lon: -179.9 },
  ];
  const { corners } = createReplayTrack(createTestFlight(), points);
  expect(corners.map(({ lon }) => lon)).toEqual([179.9, -179.9]);
});
