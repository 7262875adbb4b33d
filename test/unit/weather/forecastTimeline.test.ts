import { decodeTaf } from '@/services/weather/decodeTaf';
import { buildForecastTimeline, type TimelineSegment } from '@/services/weather/forecastTimeline';

const ISSUED_AT = Date.parse('2027-01-10T11:00:00Z');

function decodeChanges(changes: string) {
  return decodeTaf({
    raw: `TAF EDDS 101100Z 1012/1022 27010KT CAVOK ${changes}`,
    issuedAt: ISSUED_AT,
  })!;
}

function describeSegments(segments: TimelineSegment[]) {
  const getHour = (time: number) => new Date(time).getUTCHours();
  return segments.map(
    ({ startAt, endAt, category }) => `${getHour(startAt)}-${getHour(endAt)} ${category}`
  );
}

function listPrevailing(changes: string, now = ISSUED_AT) {
  return describeSegments(buildForecastTimeline(decodeChanges(changes), now).prevailing);
}

test('an FM group replaces the conditions', () => {
  expect(listPrevailing('FM101500 27005KT 3000 BR OVC007')).toEqual(['12-15 VFR', '15-22 IFR']);
});

test('a deterioration counts from the start of BECMG, and an improvement from its end', () => {
  expect(listPrevailing('BECMG 1014/1016 BKN012 BECMG 1018/1020 SCT030')).toEqual([
    '12-14 VFR',
    '14-20 MVFR',
    '20-22 VFR',
  ]);
});

test('a TEMPO group is listed only where it is worse', () => {
  const taf = decodeChanges('TEMPO 1013/1015 28020KT PROB30 TEMPO 1016/1018 2000 RA');

  expect(describeSegments(buildForecastTimeline(taf, ISSUED_AT).temporary)).toEqual(['16-18 IFR']);
});

test('the timeline starts now', () => {
  expect(listPrevailing('', Date.parse('2027-01-10T17:00:00Z'))).toEqual(['17-22 VFR']);
});

test('an expired forecast has no timeline', () => {
  expect(listPrevailing('', Date.parse('2027-01-10T23:00:00Z'))).toEqual([]);
});

test('a forecast with an unreadable change group is not shown as VFR', () => {
  expect(listPrevailing('TEMPO 14/16 0300 FG')).toEqual(['12-22 null']);
});

test('the validity runs into the next month', () => {
  const raw = 'TAF EDDS 312300Z 0100/0124 27010KT CAVOK';

  expect(decodeTaf({ raw, issuedAt: Date.parse('2027-01-31T23:00:00Z') })).toMatchObject({
    startAt: Date.parse('2027-02-01T00:00:00Z'),
    endAt: Date.parse('2027-02-02T00:00:00Z'),
  });
});

test('reads the extreme temperatures', () => {
  expect(decodeChanges('TX08/1014Z TNM02/1021Z')).toMatchObject({
    maxTemperatureC: 8,
    minTemperatureC: -2,
    undecodedGroups: [],
  });
});

test.each(['TAF AMD EDDS 101100Z 1012/1022 CNL', 'TAF EDDS 101100Z NIL', ''])(
  '"%s" has no forecast',
  (raw) => {
    expect(decodeTaf({ raw, issuedAt: ISSUED_AT })).toBeNull();
  }
);
