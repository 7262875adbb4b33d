import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { AIRPORT_SIZES } from '@/services/aviation-data/schema';
import type { Airport, Navaid } from '@/types/airport';

import { readAirports } from './readAirports';
import { readFrequencies } from './readFrequencies';
import { applyNasr, readNasr } from './readNasr';
import { readNavaids } from './readNavaids';
import { readRunways } from './readRunways';
import { toRunwayEnds } from './toRunwayEnds';
import { getSha256 } from '../getSha256';
import { NASR_FILE_NAME, OURAIRPORTS_FILE_NAMES, OURAIRPORTS_SNAPSHOT } from '../sources';

export type CompiledAirport = Airport & { codes: string[] };

export type AviationData = {
  /** ISO date of the oldest source. */
  dataDate: string;
  hasNasr: boolean;
  /** Most important first. */
  airports: CompiledAirport[];
  navaids: Navaid[];
};

function getOurAirportsDate(airportsPath: string): string {
  const isSnapshot = getSha256(readFileSync(airportsPath)) === OURAIRPORTS_SNAPSHOT.airportsSha256;
  if (isSnapshot) return OURAIRPORTS_SNAPSHOT.date;
  return statSync(airportsPath).mtime.toISOString().slice(0, 10);
}

function compareImportance(a: Airport, b: Airport): number {
  return (
    AIRPORT_SIZES.indexOf(a.size) - AIRPORT_SIZES.indexOf(b.size) ||
    Number(b.freqs.length > 0) - Number(a.freqs.length > 0) ||
    Number(b.icaoCode !== null) - Number(a.icaoCode !== null) ||
    (b.longestRunwayM ?? 0) - (a.longestRunwayM ?? 0)
  );
}

export function readAviationData(sourceDirectory: string): AviationData {
  const resolvePath = (fileName: string): string => path.join(sourceDirectory, fileName);
  const missingFileNames = Object.values(OURAIRPORTS_FILE_NAMES).filter(
    (fileName) => !existsSync(resolvePath(fileName))
  );
  if (missingFileNames.length > 0) {
    throw new Error(`Source directory ${sourceDirectory} lacks ${missingFileNames.join(', ')}`);
  }

  const airportsPath = resolvePath(OURAIRPORTS_FILE_NAMES.airports);
  const runwaysByAirport = readRunways(resolvePath(OURAIRPORTS_FILE_NAMES.runways));
  const frequenciesByAirport = readFrequencies(resolvePath(OURAIRPORTS_FILE_NAMES.frequencies));
  const nasrPath = resolvePath(NASR_FILE_NAME);
  const nasr = existsSync(nasrPath) ? readNasr(nasrPath) : null;
  const ourAirportsDate = getOurAirportsDate(airportsPath);
  const dataDate = nasr && nasr.cycleDate < ourAirportsDate ? nasr.cycleDate : ourAirportsDate;

  const airports = readAirports(airportsPath).map((airport): CompiledAirport => {
    const ourRunways = runwaysByAirport.get(airport.sourceIdent) ?? [];
    const sourceRunways = nasr ? applyNasr(nasr, airport, ourRunways) : ourRunways;
    const runways = toRunwayEnds(sourceRunways, airport, Date.parse(dataDate));
    const freqs = frequenciesByAirport.get(airport.sourceIdent) ?? [];
    const mainRunwayTrueDeg = runways[0]?.trueHdg ?? null;
    return {
      ...airport,
      runways,
      freqs,
      longestRunwayM: runways[0]?.lengthM ?? null,
      mainRunwayTrueDeg: mainRunwayTrueDeg === null ? null : Math.round(mainRunwayTrueDeg) % 360,
      hasTower: freqs.some(({ type }) => type.startsWith('TWR')),
    };
  });

  return {
    dataDate,
    hasNasr: nasr !== null,
    airports: airports.sort(compareImportance),
    navaids: readNavaids(resolvePath(OURAIRPORTS_FILE_NAMES.navaids)),
  };
}
