import { readTrackFile } from '@/services/tracks/readTrackFile';

const HEADER = 'time,lat,lon,altMslFt,speedKt,trackDeg';
const TIME = '2026-05-31T14:30:00Z';
const VALUES = '47.5,-8.25,1234.5,90,270';
const ROW = `${TIME},${VALUES}`;
const POINT = {
  t: Date.parse(TIME),
  lat: 47.5,
  lon: -8.25,
  altMsl: 1234.5,
  groundElev: null,
  speedKt: 90,
  trackDeg: 270,
};

describe('plain CSV', () => {
  test.each([
    ['as documented', `${HEADER}\n${ROW}\n`],
    ['with a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['with a title and empty rows', `My flight\n\n${HEADER}\n,,,,,\n${ROW}\n\n`],
    ['with a repeated header', `${HEADER}\n${HEADER}\n${ROW}`],
    ['with a row without a fix', `${HEADER}\n${TIME},,,,,\n${ROW}`],
    [
      'with reordered columns in capitals',
      `LAT,LON,ALTMSLFT,SPEEDKT,TRACKDEG,TIME\n${VALUES},${TIME}`,
    ],
    ['with tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['with thousands separators', `${HEADER}\n${TIME},47.5,-8.25,"1,234.5",90,270`],
    [
      'from a German spreadsheet',
      `${HEADER.replaceAll(',', ';')}\n31.05.2026 14:30:00;47,5;-8,25;1.234,5;90;270`,
    ],
  ])('is read %s', async (_name, text) => {
    expect(await readTrackFile(text)).toEqual([POINT]);
  });

  test.each([
    ['31/05/2026 14:30:00', TIME],
    ['31-05-2026 14:30:00', TIME],
    ['5/31/2026 2:30:00 PM', TIME],
    ['5/5/2026 12:30:00 am', '2026-05-05T00:30:00Z'],
    ['2026-05-31 12:30:00 PM+02:00', '2026-05-31T10:30:00Z'],
  ])('the time %s is %s', async (timeText, expectedTime) => {
    const [point] = await readTrackFile(`${HEADER}\n${timeText},${VALUES}`);

    expect(point.t).toBe(Date.parse(expectedTime));
  });

  test('empty and N/A fields are unknown', async () => {
    expect(await readTrackFile(`${HEADER}\n${TIME},47.5,-8.25,,N/A,`)).toEqual([
      { ...POINT, altMsl: null, speedKt: null, trackDeg: null },
    ]);
  });

  test.each([
    ['an ambiguous date', `01/02/2026 14:30:00,${VALUES}`, 'ambiguousDate'],
    ['a two-digit year', `31/05/26 14:30:00,${VALUES}`, 'ambiguousDate'],
    ['a date without a month', `31/13/2026 14:30:00,${VALUES}`, 'invalidTime'],
    ['PM with a 24-hour time', `31/05/2026 14:30:00 PM,${VALUES}`, 'invalidTime'],
    ['a time without seconds', `2026-05-31 14:30,${VALUES}`, 'invalidTime'],
    ['a value with a unit', `${TIME},47.5,-8.25,376 m,90,270`, 'invalidNumber'],
    ['degrees and minutes', `${TIME},47°30'N,8°15'W,1234,90,270`, 'invalidPosition'],
    ['unquoted decimal commas', `${TIME},47,5,-8,25,1234,90,270`, 'malformedRow'],
    ['an unclosed quote', `${TIME},47.5,-8.25,"1234,90,270`, 'malformedRow'],
  ])('%s is refused with its cause and line', async (_name, row, code) => {
    const text = `${HEADER}\n${`${ROW}\n`.repeat(1500)}${row}\n${ROW}`;
    await expect(readTrackFile(text)).rejects.toMatchObject({ code, line: 1502 });
  });

  test('an altitude column without a unit is refused', async () => {
    await expect(readTrackFile(`time,lat,lon,altitude\n${TIME},47,8,500`)).rejects.toMatchObject({
      code: 'missingColumn',
      value: 'altMslFt',
    });
  });

  test.each([
    ['an empty file', '', 'unsupportedFormat'],
    ['a header alone', HEADER, 'noPoints'],
  ])('%s is refused', async (_name, text, code) => {
    await expect(readTrackFile(text)).rejects.toMatchObject({ code });
  });
});

describe('Garmin logs', () => {
  const GARMIN_POINT = { ...POINT, trackDeg: null };
  const G1000_LOG = [
    '#airframe_info, log_version="1.00", airframe_name="Trainer",',
    '#yyy-mm-dd, hh:mm:ss,   hh:mm,  degrees,   degrees, ft msl,     kt, deg, ft wgs',
    '  Lcl Date, Lcl Time, UTCOfst, Latitude, Longitude, AltMSL, GndSpd, TRK, AltGPS',
    '          ,         ,        ,         ,          ,       ,       ,    ,       ',
    '2026-05-31, 09:30:00,  -05:00,  47.5000,   -8.2500, 1234.5,  90.00, 273, 1390.0',
    '',
  ].join('\n');
  const G3X_LOG = [
    '#airframe_info,log_version="1.00",product="GDU 460"',
    'Date (yyyy-mm-dd),Time (hh:mm:ss),UTC Offset (hh:mm),Latitude (deg),Longitude (deg),GPS Altitude (ft),GPS Ground Speed (kt)',
    'Lcl Date,Lcl Time,UTCOfst,Latitude,Longitude,AltGPS,GndSpd',
    '2026-06-01,00:00:00,+09:30,+47.5,-8.25,1234.5,90.0',
  ].join('\n');

  test('a G1000 log gives UTC and MSL altitude, and no magnetic track', async () => {
    expect(await readTrackFile(G1000_LOG)).toEqual([GARMIN_POINT]);
  });

  test('a G3X log past local midnight gives the UTC date', async () => {
    expect(await readTrackFile(G3X_LOG)).toEqual([GARMIN_POINT]);
  });

  test('a last row cut off by the master switch is skipped', async () => {
    const text = `${G1000_LOG}2026-05-31, 09:30:01,  -05:00,  47.5000,   -8.2`;
    expect(await readTrackFile(text)).toEqual([GARMIN_POINT]);
  });

  test('a log in metres is refused', async () => {
    await expect(readTrackFile(G3X_LOG.replace('(ft)', '(m)'))).rejects.toMatchObject({
      code: 'unsupportedUnit',
      value: 'GPS Altitude (m)',
    });
  });
});

test('a line too long for a header is not searched for column names', async () => {
  const text = `time,lat,lon,altMslFt${',value'.repeat(10_000)}`;
  await expect(readTrackFile(text)).rejects.toMatchObject({ code: 'unsupportedFormat' });
});
