import { readFileSync } from 'node:fs';

import { decodeMetar } from '@/services/weather/decodeMetar';
import { decodeTaf } from '@/services/weather/decodeTaf';
import { buildForecastTimeline } from '@/services/weather/forecastTimeline';

import { getCorpusPath } from '../support/corpus';

const MIN_AGREEMENT = 0.995;
const TAF_CAPTURE_TIME = Date.parse('2025-10-15T20:00:00Z');

function readLines(fileName: string) {
  return readFileSync(getCorpusPath('weather', fileName), 'utf8').trim().split('\n');
}

const samples = readLines('metars-decoded.jsonl').map((line) => {
  const expected = JSON.parse(line);
  return { expected, actual: decodeMetar(expected.raw_text) };
});

/** The provider takes tenths of a degree from the remarks, and rounds a converted wind. */
function isWithinRounding(actual: number | null | undefined, expected: number) {
  return typeof actual === 'number' && Math.abs(actual - expected) <= 0.6;
}

function getAgreement(field: string, agrees: (sample: (typeof samples)[0]) => boolean) {
  const withField = samples.filter(({ expected }) => expected[field] !== undefined);
  return withField.filter(agrees).length / withField.length;
}

test('wind speed agrees with the provider', () => {
  const agreement = getAgreement('wind_speed_kt', ({ actual, expected }) =>
    isWithinRounding(actual?.conditions.wind?.speedKt, expected.wind_speed_kt)
  );
  expect(agreement).toBeGreaterThanOrEqual(MIN_AGREEMENT);
});

test('temperature agrees with the provider', () => {
  const agreement = getAgreement('temp_c', ({ actual, expected }) =>
    isWithinRounding(actual?.conditions.temperatureC, expected.temp_c)
  );
  expect(agreement).toBeGreaterThanOrEqual(MIN_AGREEMENT);
});

test('flight category agrees with the provider', () => {
  const agreement = getAgreement(
    'flight_category',
    ({ actual, expected }) => actual?.category === expected.flight_category
  );
  expect(agreement).toBeGreaterThanOrEqual(MIN_AGREEMENT);
});

test.each(['metars.txt', 'metars-wmo.txt'])('no VFR without visibility and cloud in %s', (name) => {
  const incomplete = readLines(name)
    .map(decodeMetar)
    .filter((metar) => metar && !(metar.conditions.visibility && metar.conditions.clouds));

  expect(incomplete).not.toHaveLength(0);
  expect(incomplete.filter((metar) => metar?.category === 'VFR')).toEqual([]);
});

test('at least 98% of the TAFs give a timeline', () => {
  const lines = readLines('tafs.txt');
  const timelines = lines
    .map((raw) => decodeTaf({ raw, issuedAt: TAF_CAPTURE_TIME }))
    .filter((taf) => taf && buildForecastTimeline(taf, taf.startAt).prevailing.length > 0);

  expect(timelines.length / lines.length).toBeGreaterThanOrEqual(0.98);
});
