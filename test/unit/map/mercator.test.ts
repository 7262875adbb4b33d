import fc from 'fast-check';

import { getDistanceNm, isWithinBounds } from '@/aviation/geodesy';
import {
  anchorCamera,
  fitCamera,
  getMetersPerPoint,
  getViewportBounds,
  toPosition,
  toScreenPoint,
} from '@/aviation/mercator';
import { METERS_PER_NM } from '@/aviation/units';
import { assertProperty } from '@/test/support/assertProperty';

const SIZE = { width: 400, height: 800 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const anyPoint = fc.record({ x: between(1, 399), y: between(1, 799) });
const anyViewport = fc
  .record({
    center: fc.record({ lat: between(-70, 70), lon: between(-180, 180) }),
    zoom: between(5, 17),
    headingTrueDeg: between(0, 360),
  })
  .map((camera) => ({ ...SIZE, camera }));

function createViewport({ lat = 0, lon = 0, zoom = 10, headingTrueDeg = 0 } = {}) {
  return { ...SIZE, camera: { center: { lat, lon }, zoom, headingTrueDeg } };
}

const closeToPoint = (x: number, y: number) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

describe('projection', () => {
  it('puts east at the top when the heading is 090°', () => {
    const point = toScreenPoint(
      { lat: 0, lon: 45 },
      createViewport({ zoom: 0, headingTrueDeg: 90 })
    );
    expect(point).toEqual(closeToPoint(200, 368));
  });

  it('takes the short way across the antimeridian', () => {
    const point = toScreenPoint({ lat: 0, lon: -179.9 }, createViewport({ lon: 179.9 }));
    expect(point.x).toBeCloseTo(200 + (0.2 / 360) * 256 * 2 ** 10);
  });

  it('converts a screen point to a position and back', () => {
    assertProperty(
      fc.property(anyViewport, anyPoint, (viewport, point) => {
        const result = toScreenPoint(toPosition(point, viewport), viewport);
        expect(result).toEqual(closeToPoint(point.x, point.y));
      })
    );
  });

  it('has a scale that agrees with the great-circle distance', () => {
    const viewport = createViewport({ lat: 60 });
    const distanceNm = getDistanceNm(
      viewport.camera.center,
      toPosition({ x: 300, y: 400 }, viewport)
    );
    expect((getMetersPerPoint(viewport.camera) * 100) / METERS_PER_NM).toBeCloseTo(distanceNm, 1);
  });
});

describe('anchorCamera', () => {
  it('brings the position to the screen point', () => {
    assertProperty(
      fc.property(anyViewport, anyPoint, (viewport, point) => {
        const position = { lat: 48, lon: 9 };
        const camera = anchorCamera(position, point, viewport);
        expect(toScreenPoint(position, { ...SIZE, camera })).toEqual(
          closeToPoint(point.x, point.y)
        );
      })
    );
  });
});

describe('getViewportBounds', () => {
  it('contains every point of a rotated view', () => {
    assertProperty(
      fc.property(anyViewport, anyPoint, (viewport, point) =>
        isWithinBounds(toPosition(point, viewport), getViewportBounds(viewport))
      )
    );
  });

  it('covers all longitudes when the view is wider than the world', () => {
    const bounds = getViewportBounds(createViewport({ lon: 20, zoom: 0 }));
    expect(bounds).toMatchObject({ west: -180, east: 180 });
  });
});

describe('fitCamera', () => {
  it('fills the area inside the padding', () => {
    const points = [
      { lat: 48, lon: 8 },
      { lat: 48, lon: 10 },
    ];
    const camera = fitCamera(points, SIZE, { top: 100, right: 20, bottom: 300, left: 60 });
    expect(points.map((point) => toScreenPoint(point, { ...SIZE, camera }))).toEqual([
      closeToPoint(60, 300),
      closeToPoint(380, 300),
    ]);
  });

  it('centres on the antimeridian for points on both sides of it', () => {
    const points = [
      { lat: -17, lon: 179 },
      { lat: -17, lon: -179 },
    ];
    expect(Math.abs(fitCamera(points, SIZE, NO_PADDING).center.lon)).toBeCloseTo(180);
  });

  it('uses maxZoom for a single point', () => {
    expect(fitCamera([{ lat: 48, lon: 9 }], SIZE, NO_PADDING, 13).zoom).toBe(13);
  });
});
