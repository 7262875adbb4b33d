import fc from 'fast-check';

import { getAngleDifference } from '@/aviation/angles';
import { toMagneticBearing } from '@/aviation/declination';
import {
  getDensityAltitudeFt,
  getPressureAltitudeFt,
  getTrueAirspeedKt,
} from '@/aviation/flight-computer/atmosphere';
import { convertValue } from '@/aviation/flight-computer/conversions';
import { getFuelBurn, getTripTimeMin } from '@/aviation/flight-computer/trip';
import { getWindComponents, solveHeading, solveWind } from '@/aviation/flight-computer/wind';
import { type FieldName, FIELDS } from '@/modules/flight-computer/fields';

import { assertProperty } from '../../support/assertProperty';

function getSolution(...parameters: Parameters<typeof solveHeading>) {
  const solution = solveHeading(...parameters);
  if (solution.status !== 'solved') throw new Error(`Unexpected status ${solution.status}`);
  return solution;
}

function generateFieldValue(name: FieldName) {
  return fc.double({ min: FIELDS[name].min, max: FIELDS[name].max, noNaN: true });
}

describe('published examples', () => {
  test("Pilot's Handbook of Aeronautical Knowledge: heading 076° and 88 kt", () => {
    const { headingDeg, groundSpeedKt } = getSolution(90, 120, { fromDeg: 45, speedKt: 40 });

    expect([headingDeg, groundSpeedKt].map(Math.round)).toEqual([76, 88]);
  });

  test('phone-e6b.com: 002° true, 352° magnetic, 80 kt, 45 min and 5.1 gal', () => {
    const { headingDeg, groundSpeedKt } = getSolution(12, 100, { fromDeg: 330, speedKt: 25 });
    const timeMin = getTripTimeMin(60, groundSpeedKt);
    const values = [headingDeg, toMagneticBearing(headingDeg, 10)!, groundSpeedKt, timeMin];

    expect(values.map(Math.round)).toEqual([2, 352, 80, 45]);
    expect(getFuelBurn(6.8, timeMin)).toBeCloseTo(5.1, 1);
  });

  test('8,000 ft at 18 °C is a density altitude of 10,145 ft', () => {
    expect(getDensityAltitudeFt(8000, 18)).toBeCloseTo(10_145, 0);
  });

  test('150 kt CAS at 4,500 ft and 28 °C is 166 kt TAS', () => {
    expect(getTrueAirspeedKt(150, 4500, 28)).toBeCloseTo(166, 0);
  });
});

test('a QNH 10 hPa below standard adds about 275 ft of pressure altitude', () => {
  expect(getPressureAltitudeFt(1000, 1003.25)).toBeCloseTo(1275, -1);
});

test('a wind 30° from the left has half its speed across the runway', () => {
  expect(getWindComponents({ fromDeg: 340, speedKt: 20 }, 10).crosswindKt).toBeCloseTo(-10);
});

test.each([
  [180, 'crosswindTooStrong'],
  [90, 'headwindTooStrong'],
])('a wind from %d° above TAS gives %s', (fromDeg, status) => {
  expect(solveHeading(90, 60, { fromDeg, speedKt: 70 })).toEqual({ status });
});

test('equal air and ground vectors give no wind', () => {
  expect(solveWind({ headingDeg: 90, tasKt: 100, trackDeg: 90, groundSpeedKt: 100 })).toBeNull();
});

test.each([
  [100, 'fuel', 'L', 'kg', '100LL', 72],
  [100, 'fuel', 'L', 'kg', 'Jet A-1', 80],
  [10, 'fuel', 'USG', 'lb', '100LL', 60.1],
  [-40, 'temperature', 'F', 'C', '100LL', -40],
  [29.92, 'pressure', 'inHg', 'hPa', '100LL', 1013.2],
] as const)(
  '%d of %s in %s to %s with %s is %d',
  (value, dimension, from, to, fuelType, expected) => {
    expect(convertValue(value, { dimension, from, to, fuelType })).toBeCloseTo(expected, 1);
  }
);

describe('properties', () => {
  test('no accepted input gives a heading with NaN', () => {
    const wind = fc.record({
      fromDeg: generateFieldValue('windFrom'),
      speedKt: generateFieldValue('windSpeed'),
    });
    assertProperty(
      fc.property(generateFieldValue('course'), generateFieldValue('tas'), wind, (...inputs) => {
        expect(Object.values(solveHeading(...inputs))).not.toContainEqual(NaN);
      })
    );
  });

  test('no accepted input gives an airspeed or a density altitude of NaN', () => {
    const names = ['cas', 'altitude', 'qnh', 'temperature'] as const;
    assertProperty(
      fc.property(
        fc.tuple(...names.map(generateFieldValue)),
        ([casKt, altitudeFt, qnhHpa, temperatureC]) => {
          const pressureAltitudeFt = getPressureAltitudeFt(altitudeFt, qnhHpa);
          expect(getDensityAltitudeFt(pressureAltitudeFt, temperatureC)).not.toBeNaN();
          expect(getTrueAirspeedKt(casKt, pressureAltitudeFt, temperatureC)).not.toBeNaN();
        }
      )
    );
  });

  test('solving for the wind undoes solving for the heading', () => {
    const bearing = fc.integer({ min: 0, max: 359 });
    assertProperty(
      fc.property(
        bearing,
        bearing,
        fc.integer({ min: 1, max: 90 }),
        (trackDeg, fromDeg, speedKt) => {
          const solution = getSolution(trackDeg, 100, { fromDeg, speedKt });
          const wind = solveWind({ ...solution, trackDeg, tasKt: 100 })!;
          expect(wind.speedKt).toBeCloseTo(speedKt);
          expect(getAngleDifference(wind.fromDeg, fromDeg)).toBeCloseTo(0);
        }
      )
    );
  });
});
