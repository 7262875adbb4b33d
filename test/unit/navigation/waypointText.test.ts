import { findContactFrequency } from '@/modules/map/waypoints/findContactFrequency';
import { formatCoordinates } from '@/modules/map/waypoints/waypointText';

describe('formatCoordinates', () => {
  test('writes degrees and decimal minutes with the hemisphere', () => {
    expect(formatCoordinates({ lat: -33.05, lon: -70.5 })).toBe('33°03.0′S 070°30.0′W');
  });

  test('carries minutes that round to 60 into the degrees', () => {
    expect(formatCoordinates({ lat: 47.9999, lon: 8.9999 })).toBe('48°00.0′N 009°00.0′E');
  });
});

describe('findContactFrequency', () => {
  const atis = { type: 'ATIS', MHz: 126.13 };
  const tower = { type: 'TWR', MHz: 118.805 };

  test('prefers the tower', () => {
    expect(findContactFrequency([atis, tower])).toBe(tower);
  });

  test('returns null for an airport without frequencies', () => {
    expect(findContactFrequency([])).toBeNull();
  });
});
