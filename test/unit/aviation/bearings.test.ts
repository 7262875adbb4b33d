import { computeLeg, computeRadial } from '@/aviation/bearings';
import { getCourseOffset, getDestination } from '@/aviation/geodesy';
import type { Navaid } from '@/types/airport';

const VOR: Navaid = {
  id: 1,
  ident: 'TST',
  name: 'Test',
  type: 'VOR',
  hasDme: false,
  freq: 113.5,
  declination: null,
  lat: 48,
  lon: 9,
};
const SOUTH_OF_VOR = getDestination(VOR, 180, 20);

describe('computeRadial', () => {
  test('a true bearing of 003° with 8°E declination is radial 355°', () => {
    const position = getDestination(VOR, 3, 20);

    expect(computeRadial(VOR, position, 8).radialMagneticDeg).toBeCloseTo(355);
  });

  test('west declination increases the radial', () => {
    expect(computeRadial(VOR, SOUTH_OF_VOR, -12).radialMagneticDeg).toBeCloseTo(192);
  });

  test('the radial is unknown without a declination', () => {
    expect(computeRadial(VOR, SOUTH_OF_VOR, null).radialMagneticDeg).toBeNull();
  });

  test('a station aligned 1° off the model has a receiver radial', () => {
    const radial = computeRadial({ ...VOR, declination: 4 }, SOUTH_OF_VOR, 5);

    expect(radial.receiverRadialDeg).toBeCloseTo(176);
  });

  test.each<[string, Partial<Navaid>]>([
    ['a station aligned less than 1° off the model', { declination: 4.1 }],
    ['a station without a declination on file', { declination: null }],
    ['an NDB', { type: 'NDB', declination: 0 }],
  ])('%s has no receiver radial', (_name, changes) => {
    expect(computeRadial({ ...VOR, ...changes }, SOUTH_OF_VOR, 5).receiverRadialDeg).toBeNull();
  });
});

describe('computeLeg', () => {
  test('a leg crosses the antimeridian the short way', () => {
    const leg = computeLeg({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 }, 0);

    expect(leg.distanceNm).toBeCloseTo(12.0, 1);
    expect(leg.courseMagneticDeg).toBeCloseTo(90);
  });
});

describe('the example of Williams, Aviation Formulary', () => {
  const losAngeles = { lat: 33 + 57 / 60, lon: -(118 + 24 / 60) };
  const newYork = { lat: 40 + 38 / 60, lon: -(73 + 47 / 60) };
  const leg = computeLeg(losAngeles, newYork, 0);

  test('the leg is 2,145 NM on 066°', () => {
    expect(leg.distanceNm).toBeCloseTo(2145, 0);
    expect(leg.courseMagneticDeg).toBeCloseTo(66, 0);
  });

  test('the aircraft is 7.45 NM right of course', () => {
    const offset = getCourseOffset(losAngeles, leg.courseMagneticDeg!, { lat: 34.5, lon: -116.5 });

    expect(offset.crossTrackNm).toBeCloseTo(7.45, 1);
  });
});
