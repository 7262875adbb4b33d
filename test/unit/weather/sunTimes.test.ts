import { isNight } from '@/aviation/daylight';
import { getSunTimes } from '@/aviation/sunTimes';
import { MS_PER_MINUTE } from '@/constants/time';

import { TEST_TIME } from '../../support/openTestStorage';

const STUTTGART = { lat: 48.69, lon: 9.22 };

test('civil twilight ends when logged night begins', () => {
  const dusk = getSunTimes(STUTTGART, TEST_TIME).dusk!;

  expect(isNight(STUTTGART, dusk - MS_PER_MINUTE)).toBe(false);
  expect(isNight(STUTTGART, dusk + MS_PER_MINUTE)).toBe(true);
});

test('the polar night has no sunrise', () => {
  expect(getSunTimes({ lat: 78.25, lon: 15.47 }, TEST_TIME).sunrise).toBeNull();
});
