import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { classifySurface } from '@/scripts/data/airports/classifySurface';
import { readAviationData } from '@/scripts/data/airports/readAviationData';
import { createSourceDirectory } from '@/test/support/aviationSources';

type Sources = Parameters<typeof createSourceDirectory>[0];

const readData = (sources: Sources) => readAviationData(createSourceDirectory(sources));
const readIdents = (sources: Sources) => readData(sources).airports.map(({ ident }) => ident);
const readEnds = (runway: Record<string, string | number>) =>
  readData({ runways: [runway] }).airports[0].runways;

describe('airports', () => {
  test.each(['closed', 'heliport', 'seaplane_base'])('type %s is left out', (type) => {
    expect(readIdents({ airports: [{}, { id: 2, ident: 'XBBB', type }] })).toEqual(['XAAA']);
  });

  test('the ICAO code becomes the ident, and the runways follow', () => {
    const [airport] = readData({ airports: [{ icao_code: 'XNEW' }] }).airports;
    expect(airport).toMatchObject({ ident: 'XNEW', icaoCode: 'XNEW', longestRunwayM: 1112 });
  });

  test('a reassigned ICAO code goes to its current holder', () => {
    const airports = [{}, { id: 2, ident: 'CH-0002', icao_code: 'XAAA', type: 'large_airport' }];
    expect(readIdents({ airports })).toEqual(['XAAA', 'CH-1']);
  });

  test('a GPS code replaces a placeholder ident', () => {
    expect(readIdents({ airports: [{ ident: 'CH-0001', gps_code: 'XGPS' }] })).toEqual(['XGPS']);
  });
});

describe('runway ends', () => {
  test('the course comes from the two ends, not from the stated heading', () => {
    expect(readEnds({ le_heading_degT: 7 })[0]).toMatchObject({
      trueHdg: 0,
      isHeadingSurveyed: true,
    });
  });

  test('a displaced threshold moves along the runway and its slope', () => {
    expect(readEnds({ le_displaced_threshold_ft: 912 })[0]).toMatchObject({
      thrLat: expect.closeTo(47.0025, 5),
      thrElevFt: 1025,
      displacedThresholdM: 278,
    });
  });

  test('coordinates that are already displaced do not move again', () => {
    const [end] = readEnds({ le_displaced_threshold_ft: 912, le_latitude_deg: 47.0025 });
    expect(end.thrLat).toBe(47.0025);
  });

  test.each([
    ['absent', { le_latitude_deg: '', le_longitude_deg: '' }],
    ['swapped', { le_latitude_deg: 47.01, he_latitude_deg: 47 }],
    ['far from the airport', { le_latitude_deg: 48, he_latitude_deg: 48.01 }],
    ['at odds with the length', { he_latitude_deg: 47.04 }],
  ])('coordinates that are %s leave an estimate from the number and declination', (_, runway) => {
    expect(readEnds(runway)[0]).toMatchObject({
      thrLat: null,
      trueHdg: 3,
      isHeadingSurveyed: false,
    });
  });

  test('a one-digit runway number is padded', () => {
    expect(readEnds({ le_ident: '1', he_ident: '19' })[0].endIdent).toBe('01');
  });

  test.each([{ closed: 1 }, { le_ident: 'H1', he_ident: '' }, { surface: 'WATER' }])(
    '%j is left out',
    (runway) => {
      expect(readEnds(runway)).toEqual([]);
    }
  );

  test.each([
    ['ASPH-G', 'asphalt'],
    ['TURF-GRVL', 'grass'],
    ['Gravel/Turf', 'gravel'],
    ['unpaved', 'other'],
    ['UNK', null],
  ])('surface %s is %s', (description, expectedSurface) => {
    expect(classifySurface(description)).toBe(expectedSurface);
  });
});

describe('NASR', () => {
  const ends = [
    { id: '36', lat: 47, lon: 8, displacedThresholdFt: 912, displacedThresholdElevationFt: 1011.5 },
    { id: '18', lat: 47.01, lon: 8 },
  ];
  const record = {
    faaId: 'XAAA',
    country: 'US',
    lat: 47,
    lon: 8,
    runways: [{ lengthFt: 3648, ends }],
  };

  test('its thresholds override those of OurAirports', () => {
    const [end] = readData({ nasrRecords: [record] }).airports[0].runways;
    expect(end).toMatchObject({ displacedThresholdM: 278, thrElevFt: 1011.5 });
  });

  test('its records of foreign airports are ignored', () => {
    const [end] = readData({ nasrRecords: [{ ...record, country: 'CA' }] }).airports[0].runways;
    expect(end.displacedThresholdM).toBe(0);
  });

  test('a distant airport with the same code is no match', () => {
    const [end] = readData({ nasrRecords: [{ ...record, lon: -100 }] }).airports[0].runways;
    expect(end.displacedThresholdM).toBe(0);
  });
});

test('frequencies are normalised, limited to the airband and ordered for an arrival', () => {
  const frequencies = [
    { type: 'ATIS', frequency_mhz: 125.725 },
    { type: 'TWR', frequency_mhz: 33.82 },
    { type: 'Tower' },
    { type: 'TWR' },
  ];
  expect(readData({ frequencies }).airports[0].freqs).toEqual([
    { type: 'TWR', MHz: 118.1 },
    { type: 'ATIS', MHz: 125.725 },
  ]);
});

test('a VOR is in MHz, an NDB in kHz, and a TACAN is left out', () => {
  const navaids = [{}, { id: 2, type: 'NDB', frequency_khz: 375 }, { id: 3, type: 'TACAN' }];
  expect(readData({ navaids }).navaids).toMatchObject([
    { type: 'VOR', freq: 114.85, declination: 2 },
    { type: 'NDB', freq: 375, declination: null },
  ]);
});

test('a navaid with a frequency outside its band is left out', () => {
  expect(readData({ navaids: [{ frequency_khz: 11495 }] }).navaids).toEqual([]);
});

describe('bad sources', () => {
  test('a missing file is named', () => {
    const directory = createSourceDirectory();
    rmSync(path.join(directory, 'navaids.csv'));
    expect(() => readAviationData(directory)).toThrow('lacks navaids.csv');
  });

  test('an error page in place of a CSV file is refused', () => {
    const directory = createSourceDirectory();
    writeFileSync(path.join(directory, 'runways.csv'), '<html>Not found</html>');
    expect(() => readAviationData(directory)).toThrow(/runways\.csv lacks .* airport_ident/);
  });

  test('a decimal comma is refused', () => {
    expect(() => readData({ airports: [{ latitude_deg: '47,5' }] })).toThrow(
      /latitude_deg.*"47,5"/
    );
  });
});
