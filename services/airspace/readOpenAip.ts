import { z } from 'zod';

import type { Steps } from '@/aviation/steps';
import { convertToBaseUnit } from '@/aviation/units';
import { type AirspaceKind, type AirspaceLimit, ICAO_CLASSES } from '@/types/airspace';
import type { LatLon } from '@/types/geo';

import {
  type AirspaceFile,
  AirspaceFileError,
  type ReadOptions,
  RecordError,
} from './AirspaceFile';
import { addRecord, type AirspaceFields, type ReadResult } from './createAirspaces';
import { findFrequencyMhz } from './frequencies';
import { parseLargeJson } from '../files/parseLargeJson';
import { getStageOptions, runSteps } from '../longTask';

const CREDIT = 'openAIP (openaip.net), CC BY-NC 4.0';
/** The share of the reading time that parsing the JSON takes. */
const PARSING_SHARE = 0.3;

const KINDS_BY_TYPE = new Map<number, AirspaceKind>([
  [1, 'restricted'],
  [2, 'danger'],
  [3, 'prohibited'],
  [4, 'CTR'],
  [5, 'TMZ'],
  [6, 'RMZ'],
  [7, 'TMA'],
  [8, 'reserved'],
  [9, 'reserved'],
  [26, 'TMA'],
  [36, 'CTR'],
]);
/** No type, ATZ and MATZ. Their name may show them to be a CTR or an RMZ. */
const TYPES_CLASSIFIED_BY_NAME = [0, 13, 14];
/** A FIR or UIR spans many classes, whichever one it states. */
const INFORMATION_REGION_TYPES = [10, 11];

const UNIT_CODES = { meters: 0, feet: 1, flightLevel: 6 };
const REFERENCES_BY_DATUM = ['AGL', 'MSL', 'FL'] as const;

const limitSchema = z.object({
  value: z.number(),
  unit: z.literal(Object.values(UNIT_CODES)),
  referenceDatum: z.literal([0, 1, 2]),
});

const featureSchema = z.object({
  properties: z.object({
    name: z.string().catch(''),
    type: z.number(),
    icaoClass: z.number().nullable().catch(null),
    lowerLimit: limitSchema.nullable().catch(null),
    upperLimit: limitSchema.nullable().catch(null),
    byNotam: z.boolean().catch(false),
    frequencies: z
      .array(z.object({ value: z.string(), primary: z.boolean().catch(false) }))
      .catch([]),
  }),
  // The coordinates are checked by hand: zod takes ten times as long as parsing them.
  geometry: z
    .object({ type: z.enum(['Polygon', 'MultiPolygon']), coordinates: z.unknown() })
    .nullable()
    .catch(null),
});

const collectionSchema = z.object({ features: z.custom<unknown[]>(Array.isArray) });

function toLimit(limit: z.infer<typeof limitSchema> | null): AirspaceLimit | null {
  if (!limit) return null;
  if (limit.unit === UNIT_CODES.flightLevel) {
    return { valueFt: limit.value * 100, reference: 'FL', publishedUnit: 'ft' };
  }
  const publishedUnit = limit.unit === UNIT_CODES.meters ? 'm' : 'ft';
  return {
    valueFt: Math.round(convertToBaseUnit('altitude', limit.value, publishedUnit)),
    reference: REFERENCES_BY_DATUM[limit.referenceDatum],
    publishedUnit,
  };
}

function requireArray(coordinates: unknown): unknown[] {
  if (Array.isArray(coordinates)) return coordinates;
  throw new RecordError(
    'invalidBoundary',
    `Expected an array, got ${JSON.stringify(coordinates)}.`
  );
}

function toPosition(position: unknown): LatLon {
  const [lon, lat] = requireArray(position);
  const isNumeric = typeof lon === 'number' && typeof lat === 'number';
  if (isNumeric && Math.abs(lat) <= 90 && Math.abs(lon) <= 360) return { lat, lon };
  throw new RecordError('invalidBoundary', `Invalid position ${JSON.stringify(position)}.`);
}

function readFields({ properties, geometry }: z.infer<typeof featureSchema>): AirspaceFields {
  if (!geometry) throw new RecordError('noArea', 'The geometry is no Polygon or MultiPolygon.');
  const { name, type, icaoClass, frequencies } = properties;
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const frequency = frequencies.find(({ primary }) => primary) ?? frequencies.at(0);
  const hasClass = icaoClass !== null && !INFORMATION_REGION_TYPES.includes(type);
  return {
    name: name.trim(),
    statedKind: TYPES_CLASSIFIED_BY_NAME.includes(type)
      ? null
      : (KINDS_BY_TYPE.get(type) ?? 'other'),
    icaoClass: hasClass ? (ICAO_CLASSES[icaoClass] ?? null) : null,
    frequencyMhz: findFrequencyMhz(frequency?.value ?? ''),
    isByNotam: properties.byNotam,
    floor: toLimit(properties.lowerLimit),
    ceiling: toLimit(properties.upperLimit),
    polygons: requireArray(polygons).map((polygon) =>
      requireArray(polygon).map((ring) => requireArray(ring).map(toPosition))
    ),
  };
}

function* parseJson(text: string): Steps<unknown> {
  try {
    return yield* parseLargeJson(text, 'features');
  } catch (error) {
    throw new AirspaceFileError('invalidJson', `The JSON is invalid or truncated: ${error}`);
  }
}

function* readFeatures(features: unknown[]): Steps<ReadResult> {
  const result: ReadResult = { airspaces: [], skippedRecords: [] };
  for (const [index, rawFeature] of features.entries()) {
    const feature = featureSchema.safeParse(rawFeature).data;
    addRecord(result, feature?.properties.name ?? `Feature ${index + 1}`, () => {
      if (feature) return readFields(feature);
      throw new RecordError('notAirspace', 'The feature has no numeric openAIP "type" property.');
    });
    yield (index + 1) / features.length;
  }
  return result;
}

export async function readOpenAip(text: string, options: ReadOptions): Promise<AirspaceFile> {
  const json = await runSteps(parseJson(text), getStageOptions(options, 0, PARSING_SHARE));
  const features = collectionSchema.safeParse(json).data?.features;
  if (!features) {
    throw new AirspaceFileError('unknownFormat', 'The JSON is not a GeoJSON FeatureCollection.');
  }
  const result = await runSteps(readFeatures(features), getStageOptions(options, PARSING_SHARE, 1));
  return { ...result, credit: CREDIT, publishedAt: null };
}
