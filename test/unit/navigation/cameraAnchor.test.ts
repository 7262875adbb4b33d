import {
  getCoveredInsets,
  getOwnshipAnchor,
  getRoseRadius,
} from '@/modules/map/ownship/cameraAnchor';

const CLEAR_AREA = { x: 12, y: 180, width: 366, height: 450 };

test('north-up puts the ownship at the centre of the clear area', () => {
  expect(getOwnshipAnchor(CLEAR_AREA, 'northUp')).toEqual({ x: 195, y: 405 });
});

test('track-up puts the ownship in the lower third of the clear area', () => {
  expect(getOwnshipAnchor(CLEAR_AREA, 'trackUp').y).toBeGreaterThan(480);
});

test.each([200, 250, 450, 1000])('the rose fits a clear area %d pt high', (height) => {
  const clearArea = { ...CLEAR_AREA, height };
  const { y } = getOwnshipAnchor(clearArea, 'trackUp');
  const radius = getRoseRadius(clearArea)!;

  expect(y - radius).toBeGreaterThan(clearArea.y);
  expect(y + radius).toBeLessThan(clearArea.y + height);
});

test('a clear area too small for a legible rose has none', () => {
  expect(getRoseRadius({ ...CLEAR_AREA, height: 100 })).toBeNull();
});

test('the covered insets surround the clear area', () => {
  expect(getCoveredInsets({ width: 390, height: 750, clearArea: CLEAR_AREA })).toEqual({
    top: 180,
    right: 12,
    bottom: 120,
    left: 12,
  });
});
