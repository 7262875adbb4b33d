import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import Papa from 'papaparse';

import { createTemporaryDirectory } from './createTemporaryDirectory';

type Row = Record<string, string | number>;
type Sources = Partial<Record<'airports' | 'runways' | 'frequencies' | 'navaids', Row[]>> & {
  nasrRecords?: object[];
};

const AIRPORT = {
  id: 1,
  ident: 'XAAA',
  type: 'small_airport',
  name: 'Alpha Field',
  latitude_deg: 47,
  longitude_deg: 8,
  elevation_ft: 1000,
  iso_country: 'CH',
  municipality: 'Alphaville',
  icao_code: '',
  iata_code: '',
  gps_code: '',
  local_code: '',
};

/** Runs due north for 0.01°, which is 3,648 ft. */
const RUNWAY = {
  airport_ident: 'XAAA',
  length_ft: 3648,
  width_ft: 100,
  surface: 'ASP',
  closed: 0,
  le_ident: '36',
  le_latitude_deg: 47,
  le_longitude_deg: 8,
  le_elevation_ft: 1000,
  le_heading_degT: '',
  le_displaced_threshold_ft: '',
  he_ident: '18',
  he_latitude_deg: 47.01,
  he_longitude_deg: 8,
  he_elevation_ft: 1100,
  he_heading_degT: '',
  he_displaced_threshold_ft: '',
};

const FREQUENCY = { airport_ident: 'XAAA', type: 'TWR', frequency_mhz: 118.1 };

const NAVAID = {
  id: 1,
  ident: 'ALP',
  name: 'Alpha',
  type: 'VOR-DME',
  frequency_khz: 114850,
  latitude_deg: 47.1,
  longitude_deg: 8.1,
  slaved_variation_deg: 2.001,
};

function toCsv(defaults: Row, rows: Row[] = [{}]) {
  return Papa.unparse(rows.map((row) => ({ ...defaults, ...row })));
}

/** Writes synthetic OurAirports and NASR files. Each row lists what differs from the default. */
export function createSourceDirectory(sources: Sources = {}) {
  const directory = createTemporaryDirectory();
  const nasr = { meta: { nasrCycleDate: '2026-01-22' }, records: sources.nasrRecords ?? [] };
  const contentsByName = {
    'airports.csv': toCsv(AIRPORT, sources.airports),
    'runways.csv': toCsv(RUNWAY, sources.runways),
    'airport-frequencies.csv': toCsv(FREQUENCY, sources.frequencies),
    'navaids.csv': toCsv(NAVAID, sources.navaids),
    'airports.json.gz': gzipSync(JSON.stringify(nasr)),
  };
  for (const [name, content] of Object.entries(contentsByName)) {
    writeFileSync(path.join(directory, name), content);
  }
  return directory;
}
