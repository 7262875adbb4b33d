import fc from 'fast-check';

import { toRadians } from '@/aviation/angles';
import {
  createCamera,
  getHorizonY,
  projectPoint,
  toCameraSpace,
  tracePolygon,
  traceSegment,
} from '@/aviation/perspective/projection';

import { arbitraryNumber } from '../../support/approachArbitraries';
import { assertProperty } from '../../support/assertProperty';
import { parsePathPoints } from '../../support/parsePathPoints';

const LENS = { width: 400, height: 600, centerX: 200, centerY: 300, focalLength: 500 };

function createTestCamera(headingDeg: number, pitchDeg: number) {
  return createCamera({ x: 0, y: 0, z: 100 }, toRadians(headingDeg), toRadians(pitchDeg), LENS);
}

const levelCamera = createTestCamera(0, 90);

function toLevelCameraSpace(x: number, y: number, z: number) {
  return toCameraSpace(levelCamera, { x, y, z });
}

test('a point to the east and above appears right of and above the centre', () => {
  expect(projectPoint(levelCamera, { x: 100, y: 1000, z: 300 })).toEqual({ x: 250, y: 200 });
});

test('twice as far away, an offset appears half as large', () => {
  expect(projectPoint(levelCamera, { x: 100, y: 2000, z: 300 })).toEqual({ x: 225, y: 250 });
});

test('heading east, south is to the right', () => {
  expect(projectPoint(createTestCamera(90, 90), { x: 1000, y: -100, z: 100 })).toEqual({
    x: 250,
    y: 300,
  });
});

test('at pitch 0 the camera looks straight down, with the heading up', () => {
  expect(projectPoint(createTestCamera(0, 0), { x: 0, y: 20, z: 0 })).toEqual({ x: 200, y: 200 });
});

test('a distant point lies on the horizon', () => {
  const point = projectPoint(createTestCamera(0, 85), { x: 0, y: 1e9, z: 0 });

  expect(point!.y).toBeCloseTo(getHorizonY(LENS, toRadians(85)), 0);
});

test('a point behind the camera is not projected', () => {
  expect(projectPoint(levelCamera, { x: 0, y: -1000, z: 100 })).toBeNull();
});

test('a segment behind the camera is not drawn', () => {
  expect(
    traceSegment(levelCamera, toLevelCameraSpace(-9, -10, 100), toLevelCameraSpace(9, -90, 100))
  ).toBe('');
});

test('a line on the ground that passes under the camera leaves through the bottom edge', () => {
  const path = traceSegment(
    levelCamera,
    toLevelCameraSpace(0, 1000, 0),
    toLevelCameraSpace(0, -1000, 0)
  );

  expect(path).toBe('M200 350L200 608');
});

test('a runway under the camera does not flip above the horizon', () => {
  const corners = [
    toLevelCameraSpace(-75, -2000, 0),
    toLevelCameraSpace(-75, 5000, 0),
    toLevelCameraSpace(75, 5000, 0),
    toLevelCameraSpace(75, -2000, 0),
  ];

  const heights = parsePathPoints(tracePolygon(levelCamera, corners)).map(({ y }) => y);

  expect([Math.min(...heights), Math.max(...heights)]).toEqual([310, 608]);
});

test('no shape streaks beyond the view, wherever it lies', () => {
  const coordinate = fc.oneof(arbitraryNumber(-5000, 5000), arbitraryNumber(-10, 110));
  const point = fc.record({ x: coordinate, y: coordinate, z: coordinate });
  assertProperty(
    fc.property(
      arbitraryNumber(0, 360),
      arbitraryNumber(0, 85),
      fc.tuple(point, point, point),
      (headingDeg, pitchDeg, corners) => {
        const camera = createTestCamera(headingDeg, pitchDeg);
        const [a, b, c] = corners.map((corner) => toCameraSpace(camera, corner));

        const points = parsePathPoints(
          traceSegment(camera, a, b) + tracePolygon(camera, [a, b, c])
        );

        expect(points.every(({ x, y }) => x >= -9 && x <= 409 && y >= -9 && y <= 609)).toBe(true);
      }
    ),
    2000
  );
});
