import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';
import { createOpenAirRecord } from '@/test/support/createAirspace';
import type { AltitudeUnit } from '@/types/airspace';

async function readCeilings(ceilings: string[], altitudeUnit?: AltitudeUnit) {
  const text = ceilings.map((ceiling) => createOpenAirRecord({ ceiling })).join('');
  const { airspaces } = await readAirspaceFile(text, { altitudeUnit });
  return airspaces.map(({ ceiling }) => ceiling);
}

describe('limit spellings', () => {
  test.each([
    ['FL 65', 6500, 'FL'],
    ['fl065', 6500, 'FL'],
    ['F65', 6500, 'FL'],
    ['65 FL', 6500, 'FL'],
    ['19501ft STD', 19501, 'FL'],
    ['UNL', 99900, 'FL'],
    ['Unlimited', 99900, 'FL'],
    ['2500ft MSL', 2500, 'MSL'],
    ['2500MSL', 2500, 'MSL'],
    ['2500 FT AMSL', 2500, 'MSL'],
    ['2500F MSL', 2500, 'MSL'],
    ['2500 ALT', 2500, 'MSL'],
    ["2500'", 2500, 'MSL'],
    ['2,500 ft', 2500, 'MSL'],
    ['2.500 ft', 2500, 'MSL'],
    ['2 500 ft', 2500, 'MSL'],
    ['2500 ft * was 3000', 2500, 'MSL'],
    ['1371.6m AMSL', 4500, 'MSL'],
    ['762 M MSL', 2500, 'MSL'],
    ['1000agl', 1000, 'AGL'],
    ['1000ft GND', 1000, 'AGL'],
    ['1000 ft (AGL)', 1000, 'AGL'],
    ['1000FT ASFC', 1000, 'AGL'],
    ['300m AGL', 984, 'AGL'],
  ])('%s is %d ft %s', async (text, valueFt, reference) => {
    expect(await readCeilings([text])).toMatchObject([{ valueFt, reference }]);
  });

  test.each(['NOTAM', '', 'Ask on 122.8', 'FL65 or 1000ft AGL', '3 km', 'FL 6500', '25OO ft'])(
    '"%s" stays unknown, and the airspace is kept',
    async (text) => {
      expect(await readCeilings([text])).toEqual([null]);
    }
  );

  test.each([
    ['SFC', 'AGL'],
    ['0', 'AGL'],
    ['MSL', 'MSL'],
  ])('the floor %s is 0 ft %s', async (floor, reference) => {
    const { airspaces } = await readAirspaceFile(createOpenAirRecord({ floor }));
    expect(airspaces).toMatchObject([{ floor: { valueFt: 0, reference } }]);
  });

  test('a ceiling of 0 ft is unknown', async () => {
    expect(await readCeilings(['0ft AMSL'])).toEqual([null]);
  });

  test('a limit in metres keeps its published unit', async () => {
    expect(await readCeilings(['300m AGL'])).toMatchObject([{ publishedUnit: 'm' }]);
  });
});

describe('limits without a unit', () => {
  test.each([
    ['converted from feet', ['1371 MSL', '762 MSL']],
    ['in steps typical of metres', ['300 AGL', '600 MSL', '1200 MSL', '1500 MSL']],
    ['beside flight levels', ['FL95', '1371 MSL']],
  ])('values %s are refused as ambiguous', async (_, ceilings) => {
    await expect(readCeilings(ceilings)).rejects.toMatchObject({ code: 'ambiguousAltitudeUnit' });
  });

  test('the refusal quotes the limits', async () => {
    await expect(readCeilings(['1371 MSL'])).rejects.toMatchObject({ examples: ['1371 MSL'] });
  });

  test('the chosen unit applies only to them', async () => {
    expect(await readCeilings(['762 MSL', '762 ft MSL'], 'm')).toMatchObject([
      { valueFt: 2500 },
      { valueFt: 762 },
    ]);
  });

  test('the chosen unit overrides values that only look like feet', async () => {
    expect(await readCeilings(['1500 MSL'], 'm')).toMatchObject([{ valueFt: 4921 }]);
  });

  test('the chosen unit does not apply to a file that is clearly in feet', async () => {
    expect(await readCeilings(['12500MSL'], 'm')).toMatchObject([{ valueFt: 12500 }]);
  });
});
