import { readTrackFile } from '@/services/tracks/readTrackFile';

const TIME = '<time>2026-05-31T14:30:00Z</time>';
const EXPECTED_TIME = Date.parse('2026-05-31T14:30:00Z');

const createPoint = (content = TIME) => `<trkpt lat="47.5" lon="-8.25">${content}</trkpt>`;
const createGpx = (points: string) =>
  `<?xml version="1.0"?>\n<gpx version="1.1">\n<trk><trkseg>\n${points}\n</trkseg></trk>\n</gpx>\n`;

test('elevation is converted to feet and GPX 1.0 speed to knots', async () => {
  const content = `<ele>304.8</ele>${TIME}<course>270</course><speed>51.4444</speed>`;
  expect(await readTrackFile(createGpx(createPoint(content)))).toEqual([
    {
      t: EXPECTED_TIME,
      lat: 47.5,
      lon: -8.25,
      altMsl: expect.closeTo(1000),
      groundElev: null,
      speedKt: expect.closeTo(100),
      trackDeg: 270,
    },
  ]);
});

test.each([
  ['a byte order mark', `\uFEFF${createGpx(createPoint())}`],
  [
    'single quotes and swapped attributes',
    createGpx(`<trkpt lon = '-8.25'\n lat='47.5'>${TIME}</trkpt>`),
  ],
  ['namespace prefixes', createGpx(createPoint()).replace(/<(\/?)(?=\w)/g, '<$1g:')],
  ['a commented point', createGpx(`<!-- ${createPoint()} -->${createPoint()}`)],
  ['markup in CDATA', createGpx(createPoint(`${TIME}<desc><![CDATA[<b>]]></desc>`))],
  ['empty elements', createGpx(createPoint(`<ele/>${TIME}<speed></speed>`))],
  ['a point without a time', createGpx(`<trkpt lat="1" lon="2"/>${createPoint()}`)],
  [
    'a waypoint',
    createGpx(createPoint()).replace('<trk>', `<wpt lat="1" lon="2">${TIME}</wpt><trk>`),
  ],
  [
    'a speed in an extension',
    createGpx(createPoint(`${TIME}<extensions><speed>9</speed></extensions>`)),
  ],
  ['a UTC offset', createGpx(createPoint('<time> 2026-05-31T16:30:00+02:00 </time>'))],
])('a file with %s gives the one point', async (_name, text) => {
  expect(await readTrackFile(text)).toMatchObject([
    { t: EXPECTED_TIME, lat: 47.5, lon: -8.25, altMsl: null, speedKt: null },
  ]);
});

test.each([
  ['a truncated file', createGpx(createPoint()).split('</time>')[0], 'malformedXml', 4],
  ['a mismatched tag', createGpx(createPoint('<ele>1</time>')), 'malformedXml', 4],
  ['a latitude of 95', createGpx('<trkpt lat="95" lon="8"/>'), 'invalidPosition', 4],
  ['a text elevation', createGpx(createPoint('\n<ele>high</ele>')), 'invalidNumber', 5],
  ['30 February', createGpx(createPoint('<time>2026-02-30T10:00:00Z</time>')), 'invalidTime', 4],
  ['points without times', createGpx(createPoint('')), 'noTimes', null],
  ['a route', '<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>', 'noPoints', null],
  ['KML', '<kml></kml>', 'unsupportedFormat', 1],
])('%s is refused with its cause and line', async (_name, text, code, line) => {
  await expect(readTrackFile(text)).rejects.toMatchObject({ code, line });
});

test('a long file reports rising progress', async () => {
  const fractions: number[] = [];
  await readTrackFile(createGpx(createPoint().repeat(2500)), {
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});
