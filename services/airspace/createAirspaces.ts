import { isSurface } from '@/aviation/airspace/limits';
import { createRing, getRingBounds } from '@/aviation/airspace/rings';
import type { AirspaceDefinition, AirspaceKind } from '@/types/airspace';
import type { LatLon } from '@/types/geo';

import { type AirspaceFile, RecordError } from './AirspaceFile';
import { classifyAirspace } from './classifyAirspace';

/** What a reader finds in one record, whatever the file's format. */
export type AirspaceFields = Omit<AirspaceDefinition, 'kind' | 'rings' | 'bounds'> & {
  statedKind: AirspaceKind | null;
  /** Each polygon is a boundary followed by its holes. */
  polygons: LatLon[][][];
};

export type ReadResult = Pick<AirspaceFile, 'airspaces' | 'skippedRecords'>;

function createAirspaces(fields: AirspaceFields): AirspaceDefinition[] {
  const { statedKind, polygons, ...properties } = fields;
  const { floor } = properties;
  // Converters write 0 for a ceiling that they could not read. Taken literally, it would never warn.
  const ceiling = isSurface(properties.ceiling) ? null : properties.ceiling;
  if (floor && floor.reference === ceiling?.reference && floor.valueFt > ceiling.valueFt) {
    throw new RecordError(
      'invertedLimits',
      `The floor, ${floor.valueFt} ft, is above the ceiling, ${ceiling.valueFt} ft.`
    );
  }

  const kind = classifyAirspace({ ...properties, statedKind });
  const airspaces = polygons.flatMap((polygon) => {
    const [boundary, ...holes] = polygon.map(createRing);
    if (!boundary) return [];
    const rings = [boundary, ...holes.filter((hole) => hole !== null)];
    return { ...properties, ceiling, kind, rings, bounds: getRingBounds(boundary) };
  });
  if (airspaces.length === 0) {
    throw new RecordError('noArea', 'The boundary is absent, a point or a line.');
  }
  return airspaces;
}

/** Adds one airspace per polygon of a record to `result`, or else the reason for skipping it. */
export function addRecord(result: ReadResult, name: string, read: () => AirspaceFields): void {
  try {
    for (const airspace of createAirspaces(read())) result.airspaces.push(airspace);
  } catch (error) {
    if (!(error instanceof RecordError)) throw error;
    result.skippedRecords.push({ name, reason: error.reason, detail: error.message });
  }
}
