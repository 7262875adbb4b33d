import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';
import { createOpenAirRecord } from '@/test/support/createAirspace';

const TWO_RECORDS = createOpenAirRecord() + createOpenAirRecord({ classCode: 'R', name: 'Range' });

async function readRecord(fields: Parameters<typeof createOpenAirRecord>[0]) {
  return (await readAirspaceFile(createOpenAirRecord(fields))).airspaces[0];
}

test.each([
  ['CTR', '', 'Testville', 'GND', 'CTR', null],
  ['D', 'CTR', 'Testville', 'GND', 'CTR', 'D'],
  ['D', '', 'Testville CTR 2', '1500 ft', 'CTR', 'D'],
  ['E', '', 'Testville CZ', 'GND', 'CTR', 'E'],
  ['D', '', 'Testville', 'GND', 'CTR', 'D'],
  ['C', '', 'Testville', '1500 ft', 'TMA', 'C'],
  ['E', 'CTA', 'Testville', '1500 ft', 'TMA', 'E'],
  ['D', 'AWY', 'R10', '1500 ft', 'TMA', 'D'],
  ['D', 'GSEC', 'TMA Testville', '1500 ft', 'TMA', 'D'],
  ['G', 'GSEC', 'TMA Testville', '1500 ft', 'other', 'G'],
  ['D', '', 'Testville ATZ', 'GND', 'CTR', 'D'],
  ['G', 'ATZ', 'Testville', 'GND', 'other', 'G'],
  ['G', 'ATZ', 'Testville ATZ/RMZ', 'GND', 'RMZ', 'G'],
  ['C', '', 'TESTVILLE_CTZ_B', '1500 ft', 'CTR', 'C'],
  ['GP', '', 'XXP12 Palace', 'GND', 'prohibited', null],
  ['GP', '', 'Nature reserve', 'GND', 'other', null],
  ['E', '', 'XXRMZ2 Testville', 'GND', 'RMZ', 'E'],
  ['E', '', 'Testville XPNDR MANDATORY', '1500 ft', 'TMZ', 'E'],
  ['E', '', 'Testville CZ XPNDR MANDATORY', 'GND', 'CTR', 'E'],
  ['G', '', 'TOR 126.7', 'GND', 'other', 'G'],
  ['RMZƒ', '', 'Testville', 'GND', 'RMZ', null],
  ['C', 'FIR', 'Testland', 'GND', 'other', null],
  ['R', '', 'Range', 'GND', 'restricted', null],
  ['UNC', 'P', 'Palace', 'GND', 'prohibited', null],
  ['q', '', 'Range', 'GND', 'danger', null],
  ['UNC', 'D', 'Range', 'GND', 'danger', null],
  ['G', '', 'D213 Range', 'GND', 'danger', 'G'],
  ['G', '', 'RMZ Testville', 'GND', 'RMZ', 'G'],
  ['TMZ', '', 'Testville CTA', '1500 ft', 'TMZ', null],
  ['UNC', 'TSA', 'Testville', 'GND', 'reserved', null],
  ['TRA', '', 'Testville', 'GND', 'reserved', null],
  ['G', '', 'TRA12 Testville', 'GND', 'reserved', 'G'],
  ['G', '', 'EPTSA07', 'GND', 'reserved', 'G'],
  ['W', '', 'CBA 1 Testville', 'GND', 'reserved', null],
  ['R', '', 'ED-R201 TRA', 'GND', 'restricted', null],
  ['G', '', 'TRAUNSTEIN ULTRA', 'GND', 'other', 'G'],
  ['W', '', 'Wave', '1500 ft', 'other', null],
  ['XYZ', '', 'Unknown', 'GND', 'other', null],
])('AC %s, AY "%s", "%s" from %s is %s', async (classCode, type, name, floor, kind, icaoClass) => {
  const extraLines = type ? [`AY ${type}`] : [];
  expect(await readRecord({ classCode, name, floor, extraLines })).toMatchObject({
    kind,
    icaoClass,
  });
});

test('the frequency comes from AF', async () => {
  const airspace = await readRecord({ extraLines: ['AF 118.805', 'AG Test Tower'] });
  expect(airspace.frequencyMhz).toBe(118.805);
});

test('without AF the frequency comes from the name', async () => {
  expect((await readRecord({ name: 'TMA 4.1 124.7' })).frequencyMhz).toBe(124.7);
});

test.each<[string, (text: string) => string]>([
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['CR', (text) => text.replaceAll('\n', '\r')],
  ['indentation and tabs', (text) => text.replace(/^(\w\w) /gm, '  $1\t')],
  ['lower-case commands', (text) => text.replace(/^\w\w/gm, (command) => command.toLowerCase())],
  ['inline comments', (text) => text.replaceAll('\n', ' * note\n')],
  ['unknown commands', (text) => text.replaceAll('AL ', 'AI 1234\nSB 0,0,0\nAL ')],
  ['AN before AC', (text) => text.replace(/(AC .*)\n(AN .*)/g, '$2\n$1')],
  ['a terrain outline', (text) => `${text}TC Lake\nDP 10 N 10 E\n`],
])('%s does not change the result', async (_, transform) => {
  const { airspaces } = await readAirspaceFile(transform(TWO_RECORDS));
  expect(airspaces).toEqual((await readAirspaceFile(TWO_RECORDS)).airspaces);
});

test('a style block is neither an airspace nor a skipped record', async () => {
  const styleBlock = 'AC A\nSP 0,2,255,0,0\nV X=50:00:00 N 003:00:00 E\nDC 0.05\n';
  const { airspaces, skippedRecords } = await readAirspaceFile(styleBlock + TWO_RECORDS);
  expect([airspaces.length, skippedRecords.length]).toEqual([2, 0]);
});

test('a floor above the ceiling is reported', async () => {
  const text = TWO_RECORDS + createOpenAirRecord({ floor: '5000 ft' });
  expect((await readAirspaceFile(text)).skippedRecords).toMatchObject([
    { reason: 'invertedLimits' },
  ]);
});

describe('tiny class B polygons', () => {
  const bounds = { south: 48, west: 9, north: 48.01, east: 9.01 };
  const tinyRecord = createOpenAirRecord({ classCode: 'B', bounds });
  const largeRecord = createOpenAirRecord({ classCode: 'B' });

  test('are lettering where they are the majority', async () => {
    const { skippedRecords } = await readAirspaceFile(tinyRecord.repeat(30) + largeRecord);
    expect(skippedRecords.map(({ reason }) => reason)).toEqual(Array(30).fill('overlayGraphic'));
  });

  test('are airspace among many large ones', async () => {
    const { airspaces } = await readAirspaceFile(tinyRecord.repeat(30) + largeRecord.repeat(40));
    expect(airspaces).toHaveLength(70);
  });
});

describe('header', () => {
  test.each([
    'Effective 2026-03-19',
    'effective from 19th March 2026',
    'EFFECTIVE: 19 MARCH 2026 NEXT: 14 MAY 2026',
    'Created 19.03.2026',
    'Built 2026-12-01\n* Source: AIP 2026/03/19',
  ])('"%s" dates the file', async (comment) => {
    const { publishedAt } = await readAirspaceFile(`* ${comment}\n${TWO_RECORDS}`);
    expect(publishedAt).toBe(Date.parse('2026-03-19'));
  });

  test('a date with an unknown order of day and month is not used', async () => {
    expect((await readAirspaceFile(`* Date 02/09/2026\n${TWO_RECORDS}`)).publishedAt).toBeNull();
  });

  test('the source line is the credit', async () => {
    const { credit } = await readAirspaceFile(
      `* Airspace\n** Source: Aero Club **\n${TWO_RECORDS}`
    );
    expect(credit).toBe('Source: Aero Club');
  });
});

test.each([
  ['an empty file', '', 'unknownFormat'],
  ['a web page', '<html><body>Not found</body></html>', 'unknownFormat'],
  ['UTF-16', Buffer.from(`\uFEFF${TWO_RECORDS}`, 'utf16le').toString('utf8'), 'notUtf8'],
  ['a file of faulty records', createOpenAirRecord({ boundaryLines: [] }), 'noAirspace'],
])('%s is refused', async (_, text, code) => {
  await expect(readAirspaceFile(text)).rejects.toMatchObject({ code });
});

test('a long file reports rising progress', async () => {
  const fractions: number[] = [];
  await readAirspaceFile(TWO_RECORDS.repeat(500), {
    onProgress: (fraction) => void fractions.push(fraction),
  });
  expect(fractions.length).toBeGreaterThan(4);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});
