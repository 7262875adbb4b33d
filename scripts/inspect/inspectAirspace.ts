import type { Inspector } from './Inspector';
import { readAirspaceText } from '../data/airspace/readAirspaceText';

export const inspectAirspace: Inspector = async (text, { altitudeUnit }) => {
  const file = await readAirspaceText(text, altitudeUnit);
  return {
    credit: file.credit,
    publishedAt: file.publishedAt === null ? null : new Date(file.publishedAt).toISOString(),
    airspaces: file.airspaces.map((airspace) => ({
      name: airspace.name,
      kind: airspace.kind,
      class: airspace.icaoClass,
      floorFt: airspace.floor?.valueFt ?? null,
      floorReference: airspace.floor?.reference ?? null,
      ceilingFt: airspace.ceiling?.valueFt ?? null,
      ceilingReference: airspace.ceiling?.reference ?? null,
      frequencyMhz: airspace.frequencyMhz,
      vertexCount: airspace.rings[0].length,
      bounds: airspace.bounds,
    })),
    skippedRecords: file.skippedRecords.map(({ name, reason, detail }) => ({
      name,
      reason: `${reason}: ${detail}`,
    })),
  };
};
