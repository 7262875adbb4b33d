import { createProfileSeries } from '@/components/charts/profileSeries';
import { getKnownValues } from '@/components/charts/series';
import { createTestPoints } from '@/test/support/createTestFlight';
import type { TrackPoint } from '@/types/track';

const CHART_WIDTH = 390;

function getAltitudeSeries(points: TrackPoint[], altitude: 'ft' | 'm' = 'ft') {
  return createProfileSeries(points, { altitude, speed: 'kt' }, CHART_WIDTH).altitude;
}

test('ten hours reduce to fewer values than the chart is wide', () => {
  expect(getAltitudeSeries(createTestPoints(36_000)).length).toBeLessThan(CHART_WIDTH);
});

test('a peak of one point survives the reduction', () => {
  const points = createTestPoints(36_000);
  points[12_345].altMsl = 9000;
  expect(getAltitudeSeries(points)).toContainEqual({ x: points[12_345].t, y: 9000 });
});

test('a gap breaks the line between its two neighbours', () => {
  const points = createTestPoints(1000);
  const series = getAltitudeSeries([...points.slice(0, 400), ...points.slice(500)]);
  const breakIndex = series.findIndex(({ y }) => y === null);
  expect([series[breakIndex - 1].x, series[breakIndex + 1].x]).toEqual([
    points[399].t,
    points[500].t,
  ]);
});

test('the regular step of a slow logger is not a gap', () => {
  const series = getAltitudeSeries(createTestPoints(3600).filter((_, index) => index % 60 === 0));
  expect(getKnownValues(series)).toHaveLength(series.length);
});

test("values are in the pilot's unit", () => {
  expect(getAltitudeSeries(createTestPoints(2), 'm')[0].y).toBeCloseTo(304.8);
});
