import { getDestination } from '@/aviation/geodesy';
import { DAY_THEME } from '@/constants/theme';
import { MS_PER_MINUTE } from '@/constants/time';
import { buildDirectToLayer } from '@/modules/guidance/direct-to/buildDirectToLayer';
import { computeDirectToGuidance } from '@/modules/guidance/direct-to/computeDirectToGuidance';
import type { LatLon } from '@/types/geo';

import { createFix } from '../../support/createFix';

describe('computeDirectToGuidance', () => {
  const fix = createFix({ speedKt: 120 });
  const target = getDestination(fix, 90, 30);

  test('the course is magnetic', () => {
    expect(computeDirectToGuidance(fix, target, 4).courseMagneticDeg).toBeCloseTo(86);
  });

  test('30 NM at 120 kt take 15 minutes from the time of the fix', () => {
    const { eteMin, eta } = computeDirectToGuidance(fix, target, 4);

    expect(eteMin).toBeCloseTo(15);
    expect(eta).toBeCloseTo(fix.t + 15 * MS_PER_MINUTE, 0);
  });

  test.each([0, 4, null])('ETE and ETA are unknown at speedKt %p', (speedKt) => {
    expect(computeDirectToGuidance({ ...fix, speedKt }, target, 4)).toMatchObject({
      eteMin: null,
      eta: null,
    });
  });
});

describe('buildDirectToLayer', () => {
  function buildCoursePoints(from: LatLon, target: LatLon) {
    return buildDirectToLayer(from, target, DAY_THEME.colors).polylines!.at(-1)!.points;
  }

  test('the line between two points on a parallel curves towards the pole', () => {
    const points = buildCoursePoints({ lat: 50, lon: -60 }, { lat: 50, lon: 0 });

    expect(points[(points.length - 1) / 2].lat).toBeCloseTo(54, 0);
  });

  test('the line ends at the target', () => {
    const lastPoint = buildCoursePoints({ lat: 48, lon: 9 }, { lat: 52, lon: 13 }).at(-1)!;

    expect(lastPoint.lat).toBeCloseTo(52, 6);
    expect(lastPoint.lon).toBeCloseTo(13, 6);
  });

  test('the line has finite coordinates overhead the target', () => {
    const position = { lat: 48, lon: 9 };

    for (const { lat, lon } of buildCoursePoints(position, position)) {
      expect([lat, lon]).toEqual([expect.closeTo(48), expect.closeTo(9)]);
    }
  });
});
