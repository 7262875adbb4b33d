import { assessAirspace } from '@/aviation/airspace/assessAirspace';
import { createAirspace, createLimit } from '@/test/support/createAirspace';
import { createFix } from '@/test/support/createFix';
import type { Airspace } from '@/types/airspace';
import type { Fix } from '@/types/position';

const INSIDE = { lat: 48.7, lon: 9.2 };
const TMA = { kind: 'TMA', floor: createLimit(4500), ceiling: createLimit(10000, 'FL') } as const;

function isOccupied(airspace: Partial<Airspace>, fix: Partial<Fix>) {
  const { occupied } = assessAirspace(
    [createAirspace(airspace)],
    createFix({ ...INSIDE, ...fix }),
    0
  );
  return occupied.length === 1;
}

/** The aircraft is 6 NM south of the airspace, northbound at 120 kt and 3,250 ft. */
function getMinutesToEntry(airspace: Partial<Airspace>, fix: Partial<Fix> = {}, climbFpm = 0) {
  const northboundFix = createFix({ trackTrueDeg: 0, speedKt: 120, ...fix });
  const { entries } = assessAirspace([createAirspace(airspace)], northboundFix, climbFpm);
  return entries[0]?.minutesToEntry ?? null;
}

describe('inside', () => {
  test.each<[string, Partial<Airspace>, Partial<Fix>, boolean]>([
    ['between the limits', {}, {}, true],
    ['beside the boundary', {}, { lon: 9.5 }, false],
    ['above the ceiling', {}, { altMslFt: 3600 }, false],
    ['below the floor', TMA, { altMslFt: 4400 }, false],
    ['below sea level in a CTR', {}, { altMslFt: -400 }, true],
    ['without an altitude', TMA, { altMslFt: null }, true],
    ['900 ft above a flight level ceiling', TMA, { altMslFt: 10900 }, true],
    ['1,100 ft above a flight level ceiling', TMA, { altMslFt: 11100 }, false],
    ['over an AGL ceiling, with unknown terrain', { ceiling: createLimit(1000, 'AGL') }, {}, true],
    ['too low for an AGL floor', { floor: createLimit(2500, 'AGL') }, { altMslFt: 1500 }, false],
    ['with an unknown ceiling', { ceiling: null }, { altMslFt: 9000 }, true],
  ])('%s', (_, airspace, fix, expected) => {
    expect(isOccupied(airspace, fix)).toBe(expected);
  });
});

describe('an entry is predicted', () => {
  test('through the side', () => {
    expect(getMinutesToEntry({})).toBeCloseTo(3, 1);
  });

  test('through the floor in a climb', () => {
    expect(getMinutesToEntry(TMA, { lat: 48.61 }, 500)).toBeCloseTo(2.5, 1);
  });

  test('through the ceiling in a descent', () => {
    expect(getMinutesToEntry({}, { altMslFt: 5500 }, -500)).toBeCloseTo(4, 1);
  });

  test('for an airspace that the path crosses in seconds', () => {
    const bounds = { south: 48.6, west: 9, north: 48.601, east: 9.4 };
    expect(getMinutesToEntry({ bounds })).toBeCloseTo(3, 1);
  });

  test('for a class D traffic zone', () => {
    expect(getMinutesToEntry({ kind: 'other' })).toBeCloseTo(3, 1);
  });

  test('for a TRA or TSA', () => {
    expect(getMinutesToEntry({ kind: 'reserved', icaoClass: null })).toBeCloseTo(3, 1);
  });

  test('without an altitude', () => {
    expect(getMinutesToEntry(TMA, { altMslFt: null })).toBeCloseTo(3, 1);
  });

  test('across the antimeridian', () => {
    const bounds = { south: -1, west: -179.95, north: 1, east: -179 };
    const fix = { lat: 0, lon: 179.95, trackTrueDeg: 90 };
    expect(getMinutesToEntry({ bounds }, fix)).toBeCloseTo(3, 1);
  });
});

describe('no entry is predicted', () => {
  test.each<[string, Partial<Airspace>, Partial<Fix>, number]>([
    ['more than five minutes ahead', {}, { speedKt: 70 }, 0],
    ['behind the aircraft', {}, { trackTrueDeg: 180 }, 0],
    ['for airspace that it passes under', TMA, {}, 0],
    ['for airspace that it climbs over in time', {}, {}, 500],
    ['for vertical speed noise', TMA, { altMslFt: 4300 }, 100],
    ['on the ground', {}, { lat: 48.599, speedKt: 15 }, 0],
    ['for airspace that it is in', {}, INSIDE, 0],
    ['for a class E TMA', { kind: 'TMA', icaoClass: 'E' }, {}, 0],
    ['for uncontrolled airspace', { kind: 'other', icaoClass: 'G' }, {}, 0],
  ])('%s', (_, airspace, fix, climbFpm) => {
    expect(getMinutesToEntry(airspace, fix, climbFpm)).toBeNull();
  });
});
