import {
  getMinRunwayChoicesM,
  isTooShort,
  NEAREST_COUNT,
  selectNearest,
} from '@/modules/map/waypoints/runwayMinimum';
import type { Airport } from '@/types/airport';

function createAirport(lengthsM: (number | null)[]) {
  return { runways: lengthsM.map((lengthM) => ({ lengthM })) } as Airport;
}

test.each([
  ['only shorter runways', [599, 400], true],
  ['a runway of the minimum length', [600, 400], false],
  ['no runway on file', [], false],
  ['a runway of unknown length', [null], false],
  ['a shorter runway and one of unknown length', [400, null], false],
])('an airport with %s: %j is too short for 600 m: %s', (_description, lengthsM, expected) => {
  expect(isTooShort(createAirport(lengthsM), 600)).toBe(expected);
});

test('a runway of 1,500 ft meets a minimum of 1,500 ft', () => {
  const [, minRunwayM] = getMinRunwayChoicesM('ft');

  expect(isTooShort(createAirport([457]), minRunwayM)).toBe(false);
});

describe('selectNearest', () => {
  const candidates = Array.from({ length: 100 }, (_, index) =>
    createAirport([index % 2 === 0 ? 400 : 900])
  );

  test('fills the list with airports further away', () => {
    const { airports } = selectNearest(candidates, 600, false);

    expect(airports.map(({ runways }) => runways[0].lengthM)).toEqual(
      Array(NEAREST_COUNT).fill(900)
    );
  });

  test('counts the nearest airports that it leaves out', () => {
    expect(selectNearest(candidates, 600, false).shorterCount).toBe(NEAREST_COUNT / 2);
  });
});
