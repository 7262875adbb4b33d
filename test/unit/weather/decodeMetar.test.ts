import fc from 'fast-check';

import { inspectWeather } from '@/scripts/inspect/inspectWeather';
import { decodeMetar } from '@/services/weather/decodeMetar';

import { assertProperty } from '../../support/assertProperty';

function decodeBody(body: string) {
  return decodeMetar(`METAR EDDS 101150Z ${body}`)!;
}

test('decodes every part of an observation', () => {
  expect(decodeBody('31018G32KT 280V350 4000 +TSRA BKN015CB M01/M03 Q1004').conditions).toEqual({
    wind: { fromTrueDeg: 310, speedKt: 18, gustKt: 32, variation: { fromDeg: 280, toDeg: 350 } },
    visibility: { distanceM: 4000, bound: null },
    weather: [{ code: '+TSRA', intensity: '+', descriptor: 'TS', phenomena: ['RA'] }],
    clouds: [{ cover: 'BKN', baseFt: 1500, convectiveType: 'CB' }],
    temperatureC: -1,
    dewpointC: -3,
    qnhHpa: 1004,
  });
});

test.each([
  ['27010MPS', 19.4],
  ['27037KMH', 20],
  ['270105KT', 105],
])('wind %s is %d kt', (group, expectedKt) => {
  expect(decodeBody(group).conditions.wind?.speedKt).toBeCloseTo(expectedKt, 1);
});

test.each([
  ['CAVOK', 'VFR'],
  ['10SM CLR', 'VFR'],
  ['15KM SCT005', 'VFR'],
  ['9999 BKN031', 'VFR'],
  ['9999 BKN030', 'MVFR'],
  ['5SM CLR', 'MVFR'],
  ['9999 OVC009', 'IFR'],
  ['1 1/2SM CLR', 'IFR'],
  ['9999 OVC000', 'LIFR'],
  ['1/16SM FG VV///', 'LIFR'],
  ['0800NE', 'LIFR'],
  ['//// OVC004', 'LIFR'],
  ['9999', null],
  ['//// FEW040', null],
  ['9999 BKN///', null],
  ['9999 FEW003 OVC05', null],
  ['9999 VV///', null],
])('%s has the category %s', (groups, expectedCategory) => {
  expect(decodeBody(`27009KT ${groups} 14/06 Q1018`).category).toBe(expectedCategory);
});

test('reads a temperature without a dew point', () => {
  expect(decodeBody('M05/ A2992').conditions).toMatchObject({ temperatureC: -5, dewpointC: null });
});

test('keeps a trend apart from the observation', () => {
  expect(decodeBody('27009KT 9999 FEW038 TEMPO 2000 RA')).toMatchObject({
    category: 'VFR',
    trends: [{ type: 'TEMPO', category: 'IFR' }],
  });
});

test('takes no weather from the remarks', () => {
  expect(decodeBody('27009KT 10SM CLR RMK TS SE BKN002').conditions.weather).toBeNull();
});

test('names the groups that it cannot decode', () => {
  expect(decodeBody('27009KT 0600 R25/0650N 12345').undecodedGroups).toEqual([
    'R25/0650N',
    '12345',
  ]);
});

test.each(['', 'EDDS NIL', 'METAR EDDS 101150Z NIL', '<html>'])(
  '"%s" has no observation',
  (raw) => {
    expect(decodeMetar(raw)).toBeNull();
  }
);

test('no group makes it throw or return NaN', () => {
  const group = fc.stringMatching(/^(VRB|BKN|VV|Q|M|R)?[0-9/]{0,6}(KT|SM|MPS|CB|Z)?$/);
  assertProperty(
    fc.property(fc.array(group), (groups) => {
      JSON.stringify(decodeBody(groups.join(' ')), (_key, value) => {
        expect(value).not.toBeNaN();
        return value;
      });
    })
  );
});

describe('file:inspect', () => {
  test('reads a pasted report in lower case with a closing sign', async () => {
    const text = '\uFEFF  edds 101150z 27009kt  9999 -ra few038 14/06 q1018=\r\n\r\n';

    expect(await inspectWeather(text, {})).toMatchObject({
      reports: [
        {
          ident: 'EDDS',
          windSpeedKt: 9,
          temperatureC: 14,
          flightCategory: 'VFR',
          phenomena: ['-RA'],
        },
      ],
    });
  });

  test('joins the lines of a TAF', async () => {
    const text = 'TAF EDDS 101100Z 1012/1112 27010KT CAVOK\n  TEMPO 1014/1016 3000 RA';

    expect(await inspectWeather(text, {})).toMatchObject({ reports: [{ ident: 'EDDS' }] });
  });

  test('refuses a file without reports', async () => {
    await expect(inspectWeather('shopping list', {})).rejects.toThrow('no METAR or TAF');
  });
});
