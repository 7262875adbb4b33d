import { decodeTaf } from '@/services/weather/decodeTaf';
import {
  buildForecastTimeline,
  listRemainingConditions,
  type TimelineSegment,
} from '@/services/weather/forecastTimeline';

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

test.each([
  'TEMPO 14/16 0300 FG',
  'TEMPO 0114/0116 0300 FG',
  'FM051500 27005KT CAVOK',
  'FM106300 27005KT 0300 FG VV001',
  'BEGMG 1014/1016 0300 FG',
])('a forecast with the mistyped change "%s" is not shown as VFR', (change) => {
  expect(listPrevailing(change)).toEqual(['12-22 null']);
});

test('a time in a closing note is not read as visibility', () => {
  expect(listPrevailing('BECMG 1014/1016 30010KT LAST NO AMDS AFT 1018 NEXT 1105')).toEqual([
    '12-22 VFR',
  ]);
});

test('reads wind shear', () => {
  expect(decodeChanges('WS020/18035KT').groups[0].conditions.windShears).toMatchObject([
    { heightFt: 2000, wind: { fromTrueDeg: 180, speedKt: 35 } },
  ]);
});

test('the remaining conditions leave out a change that has ended', () => {
  const taf = decodeChanges('TEMPO 1012/1014 TSRA TEMPO 1018/1020 FZRA');

  const conditions = listRemainingConditions(taf, Date.parse('2027-01-10T15:00:00Z'));

  expect(conditions.flatMap(({ weather }) => weather ?? [])).toMatchObject([{ code: 'FZRA' }]);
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

test('the highest temperature is the higher of two, in whichever part', () => {
  const taf = decodeChanges('BECMG 1013/1014 8000 TX16/1014Z TX12/1021Z TEMPO 1015/1016 RA');

  expect(taf.maxTemperatureC).toBe(16);
});

test.each(['TAF AMD EDDS 101100Z 1012/1022 CNL', 'TAF EDDS 101100Z NIL', ''])(
  '"%s" has no forecast',
  (raw) => {
    expect(decodeTaf({ raw, issuedAt: ISSUED_AT })).toBeNull();
  }
);
