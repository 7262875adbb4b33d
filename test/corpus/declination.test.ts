import { readFileSync } from 'node:fs';

import { getAngleDifference } from '@/aviation/angles';
import { getDeclinationDeg } from '@/aviation/declination';

import { getCorpusPath } from '../support/corpus';

function toEpochMs(decimalYear: number) {
  const year = Math.floor(decimalYear);
  return Date.UTC(year, 0) + (decimalYear - year) * (Date.UTC(year + 1, 0) - Date.UTC(year, 0));
}

test("declination matches NOAA's 100 test values within 0.01°", () => {
  const errorsDeg = readFileSync(getCorpusPath('magnetic', 'WMM2025_TEST_VALUES.txt'), 'utf8')
    .split('\n')
    .filter((line) => /^\s*\d/.test(line))
    .map((line) => {
      const [decimalYear, heightKm, lat, lon, expectedDeg] = line.trim().split(/\s+/).map(Number);
      const declinationDeg = getDeclinationDeg({ lat, lon }, toEpochMs(decimalYear), heightKm);
      return Math.abs(getAngleDifference(expectedDeg, declinationDeg ?? NaN));
    });

  expect(errorsDeg).toHaveLength(100);
  expect(Math.max(...errorsDeg)).toBeLessThan(0.01);
});
