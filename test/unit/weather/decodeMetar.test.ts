import fc from 'fast-check';

import { inspectWeather } from '@/scripts/inspect/inspectWeather';
import { NO_CONDITIONS } from '@/services/weather/Conditions';
import { decodeMetar } from '@/services/weather/decodeMetar';

import { assertProperty } from '../../support/assertProperty';

function decodeBody(body: string) {
  return decodeMetar(`METAR EDDS 101150Z ${body}`)!;
}

test('decodes every part of an observation', () => {
  expect(decodeBody('31018G32KT 280V350 4000 +TSRA BKN015CB M01/M03 Q1004').conditions).toEqual({
    ...NO_CONDITIONS,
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
  ['9999 FEW005 ///008///', null],
  ['9999 ///042///', 'VFR'],
  ['9999 FEW019 //////TCU', 'VFR'],
  ['9999 //////CB', null],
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

test.each([
  ['BECMG', 0, 120],
  ['BECMG TL1230', 0, 40],
  ['TEMPO FM1220 TL1320', 30, 90],
  ['BECMG AT1300', 70, 70],
])(
  'the trend "%s" runs from %d to %d minutes after 11:50',
  (trend, startOffsetMin, endOffsetMin) => {
    expect(decodeBody(`27009KT 9999 ${trend} 3000`)).toMatchObject({
      trends: [{ startOffsetMin, endOffsetMin }],
      undecodedGroups: [],
    });
  }
);

test('the time of a trend may be after midnight', () => {
  expect(decodeMetar('EDDS 102350Z 9999 BECMG TL0030 3000')?.trends[0].endOffsetMin).toBe(40);
});

test.each(['BLACKBLU', 'BECOME', 'FM1300'])('cloud after %s is not observed cloud', (keyword) => {
  expect(decodeBody(`9999 FEW030 Q1018 ${keyword} BKN004`).conditions.clouds).toHaveLength(1);
});

test('keeps the lowest visibility with its direction', () => {
  expect(decodeBody('4000 0800SW').conditions).toMatchObject({
    visibility: { distanceM: 4000 },
    minVisibility: { distanceM: 800, directionTrueDeg: 225 },
  });
});

test('keeps a cumulonimbus whose cover and base were not measured', () => {
  expect(decodeBody('AUTO 9999 ///CB').conditions.clouds).toEqual([
    { cover: null, baseFt: null, convectiveType: 'CB' },
  ]);
});

test.each([
  ['WS R05L', '05L'],
  ['WS RWY 06', '06'],
  ['WS ALL RWY', null],
])('"%s" is wind shear on the runway %s', (group, runway) => {
  expect(decodeBody(`9999 Q1018 ${group}`).conditions.windShears).toEqual([{ runway }]);
});

test('keeps recent weather apart from present weather', () => {
  expect(decodeBody('9999 Q1018 RETSRA').conditions).toMatchObject({
    weather: null,
    recentWeather: [{ code: 'TSRA' }],
  });
});

test.each([
  ['DZ/TSRA', ['DZ', 'TSRA']],
  ['-VCTSRA', ['VCTS', '-RA']],
  ['VC -RA', ['VCRA']],
])('the local form "%s" is read as %j', (text, expectedCodes) => {
  expect(decodeBody(text).conditions.weather?.map(({ code }) => code)).toEqual(expectedCodes);
});

test('recognises an automatic report', () => {
  expect(decodeBody('AUTO 9999').isAutomatic).toBe(true);
});

test('recognises NOSIG', () => {
  expect(decodeBody('9999 NOSIG').isSteady).toBe(true);
});

test('takes no weather from the remarks', () => {
  expect(decodeBody('27009KT 10SM CLR RMK TS SE BKN002').conditions.weather).toBeNull();
});

test('names the groups that it cannot decode', () => {
  expect(decodeBody('27009KT 0600 R25/190060 12345').undecodedGroups).toEqual([
    'R25/190060',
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
