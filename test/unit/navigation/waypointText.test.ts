import { formatCoordinates } from '@/modules/map/waypoints/waypointText';

describe('formatCoordinates', () => {
  test('writes degrees and decimal minutes with the hemisphere', () => {
    expect(formatCoordinates({ lat: -33.05, lon: -70.5 })).toBe('33°03.0′S 070°30.0′W');
  });

  test('carries minutes that round to 60 into the degrees', () => {
    expect(formatCoordinates({ lat: 47.9999, lon: 8.9999 })).toBe('48°00.0′N 009°00.0′E');
  });
});
