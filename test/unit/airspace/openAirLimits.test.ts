import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';
import { createOpenAirRecord } from '@/test/support/createAirspace';
import type { AltitudeUnit } from '@/types/airspace';

async function readCeilings(ceilings: string[], altitudeUnit?: AltitudeUnit) {
  const text = ceilings.map((ceiling) => createOpenAirRecord({ ceiling })).join('');
  const { airspaces } = await readAirspaceFile(text, { altitudeUnit });
  return airspaces.map(({ ceiling }) => ceiling);
}

async function readFloor(floor: string, ceiling: string, otherRecords = '', unit?: AltitudeUnit) {
  const text = createOpenAirRecord({ floor, ceiling }) + otherRecords;
  return (await readAirspaceFile(text, { altitudeUnit: unit })).airspaces[0].floor;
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
    ['2900AMSL FT', 2900, 'MSL'],
    ['UNL FT', 99900, 'FL'],
    ['FL195 AMSL', 19500, 'FL'],
  ])('%s is %d ft %s', async (text, valueFt, reference) => {
    expect(await readCeilings([text], 'ft')).toMatchObject([{ valueFt, reference }]);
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
    ['in multiples of 500', ['1000 MSL', '1500 MSL', '2500 MSL']],
    ['with one very high ceiling', ['1500 MSL', '20000 MSL']],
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
    expect(await readFloor('12500MSL', '18000MSL', '', 'm')).toMatchObject({ valueFt: 12500 });
  });

  test('a floor that would be above its ceiling in metres is in feet', async () => {
    expect(await readFloor('3500 MSL', 'FL55')).toMatchObject({ valueFt: 3500 });
  });

  test('one such floor among many is no proof of feet', async () => {
    const records = createOpenAirRecord({ floor: '1000 MSL', ceiling: 'FL95' }).repeat(20);
    await expect(readFloor('3500 MSL', 'FL55', records)).rejects.toMatchObject({
      code: 'ambiguousAltitudeUnit',
    });
  });

  test('a rare omission in a file that states feet is in feet', async () => {
    const records = createOpenAirRecord().repeat(100);
    expect(await readFloor('700 AGL', 'FL95', records)).toMatchObject({ valueFt: 700 });
  });

  test('a rare omission is ambiguous in a file that also states metres', async () => {
    const records = createOpenAirRecord().repeat(100) + createOpenAirRecord({ ceiling: '900 m' });
    await expect(readFloor('700 AGL', 'FL95', records)).rejects.toMatchObject({
      code: 'ambiguousAltitudeUnit',
    });
  });
});
