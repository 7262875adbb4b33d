import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

import { getDistanceNm } from '@/aviation/geodesy';
import type { LatLon } from '@/types/geo';

import type { SourceAirport } from './readAirports';
import { hasEndPositions, normalizeEndIdent, type SourceRunway } from './SourceRunway';

/** Codes are reassigned, so two records with one code must also be this close. */
const MAX_MATCH_DISTANCE_NM = 3;

const optionalNumber = z.number().nullable().default(null);
const runwaySchema = z.object({
  lengthFt: optionalNumber,
  widthFt: optionalNumber,
  surfaceType: z.string().default(''),
  ends: z.array(
    z.object({
      id: z.string(),
      lat: optionalNumber,
      lon: optionalNumber,
      elevationFt: optionalNumber,
      trueHeadingDeg: optionalNumber,
      displacedThresholdFt: z.number().default(0),
      displacedThresholdElevationFt: optionalNumber,
    })
  ),
});
const fileSchema = z.object({
  meta: z.object({ nasrCycleDate: z.iso.date() }),
  records: z.array(
    z.object({
      faaId: z.string(),
      country: z.string(),
      icao: z.string().optional(),
      lat: z.number(),
      lon: z.number(),
      runways: z.array(runwaySchema),
    })
  ),
});

export type Nasr = {
  cycleDate: string;
  /** By FAA and by ICAO code. */
  airportsByCode: Map<string, LatLon & { runways: SourceRunway[] }>;
};

function toSourceRunway(runway: z.infer<typeof runwaySchema>): SourceRunway {
  return {
    lengthFt: runway.lengthFt,
    widthFt: runway.widthFt,
    surface: runway.surfaceType,
    ends: runway.ends.map(({ lat, lon, ...end }) => ({
      ident: normalizeEndIdent(end.id),
      position: lat === null || lon === null ? null : { lat, lon },
      elevationFt: end.elevationFt,
      headingTrueDeg: end.trueHeadingDeg,
      displacementFt: end.displacedThresholdFt,
      displacedElevationFt: end.displacedThresholdElevationFt,
    })),
  };
}

export function readNasr(filePath: string): Nasr {
  const file = fileSchema.parse(JSON.parse(gunzipSync(readFileSync(filePath)).toString()));
  const airportsByCode: Nasr['airportsByCode'] = new Map();
  for (const { faaId, icao, country, lat, lon, runways } of file.records) {
    // NASR also lists some foreign airports, which the FAA does not survey.
    if (country !== 'US') continue;
    const airport = { lat, lon, runways: runways.map(toSourceRunway) };
    airportsByCode.set(faaId, airport);
    if (icao) airportsByCode.set(icao, airport);
  }
  return { cycleDate: file.meta.nasrCycleDate, airportsByCode };
}

/** NASR's runways replace `runways`, except that an unsurveyed one borrows end coordinates. */
export function applyNasr(
  nasr: Nasr,
  airport: SourceAirport,
  runways: SourceRunway[]
): SourceRunway[] {
  const match = [airport.ident, ...airport.codes]
    .map((code) => nasr.airportsByCode.get(code))
    .find((candidate) => candidate && getDistanceNm(candidate, airport) <= MAX_MATCH_DISTANCE_NM);
  if (!match || match.runways.length === 0) return runways;

  const surveyedEnds = runways.filter(hasEndPositions).flatMap(({ ends }) => ends);
  return match.runways.map((runway) => ({
    ...runway,
    ends: runway.ends.map((end) => {
      const surveyedEnd = surveyedEnds.find(({ ident }) => ident === end.ident);
      return {
        ...end,
        position: end.position ?? surveyedEnd?.position ?? null,
        elevationFt: end.elevationFt ?? surveyedEnd?.elevationFt ?? null,
      };
    }),
  }));
}
