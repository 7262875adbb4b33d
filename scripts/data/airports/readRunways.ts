import { type CsvRow, parseNumber, parsePosition, readCsv } from './readCsv';
import { normalizeEndIdent, type SourceRunway, type SourceRunwayEnd } from './SourceRunway';

const END_PREFIXES = ['le', 'he'] as const;
const END_COLUMNS = [
  'ident',
  'latitude_deg',
  'longitude_deg',
  'elevation_ft',
  'heading_degT',
  'displaced_threshold_ft',
] as const;
const COLUMNS = [
  'airport_ident',
  'length_ft',
  'width_ft',
  'surface',
  'closed',
  ...END_PREFIXES.flatMap((prefix) => END_COLUMNS.map((column) => `${prefix}_${column}` as const)),
] as const;

function toEnd(row: CsvRow<typeof COLUMNS>, prefix: 'le' | 'he'): SourceRunwayEnd {
  return {
    ident: normalizeEndIdent(row[`${prefix}_ident`]),
    position: parsePosition(row, `${prefix}_latitude_deg`, `${prefix}_longitude_deg`),
    elevationFt: parseNumber(row, `${prefix}_elevation_ft`),
    headingTrueDeg: parseNumber(row, `${prefix}_heading_degT`),
    displacementFt: parseNumber(row, `${prefix}_displaced_threshold_ft`) ?? 0,
    displacedElevationFt: null,
  };
}

/** Returns the open runways by OurAirports ident. */
export function readRunways(filePath: string): Map<string, SourceRunway[]> {
  const runwaysByAirport = new Map<string, SourceRunway[]>();
  for (const row of readCsv(filePath, COLUMNS)) {
    if (row.closed === '1') continue;
    const runways = runwaysByAirport.get(row.airport_ident) ?? [];
    runways.push({
      lengthFt: parseNumber(row, 'length_ft'),
      widthFt: parseNumber(row, 'width_ft'),
      surface: row.surface,
      ends: END_PREFIXES.map((prefix) => toEnd(row, prefix)).filter(({ ident }) => ident !== ''),
    });
    runwaysByAirport.set(row.airport_ident, runways);
  }
  return runwaysByAirport;
}
