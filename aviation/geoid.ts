import encodedRows from '@/assets/data/geoid.json';
import type { LatLon } from '@/types/geo';

import { normalizeBearing } from './angles';
import { clamp, interpolate } from './math';
import { METERS_PER_FOOT } from './units';

// The rows of the EGM96 grid run from the north pole southwards, and each from 0° to 360° east.
// scripts/data/writeGeoidGrid.ts describes their encoding.
const CELLS_PER_DEGREE = 4;
const DECIMETERS_PER_METER = 10;

const decodedRows = new Map<number, number[]>();

function decodeRow(encodedRow: string): number[] {
  const [firstHeightDm, ...segments] = encodedRow.split(' ').map(Number);
  const heightsM = [firstHeightDm / DECIMETERS_PER_METER];
  for (let index = 0; index < segments.length; index += 2) {
    const columnCount = segments[index];
    const startM = heightsM[heightsM.length - 1];
    const endM = startM + segments[index + 1] / DECIMETERS_PER_METER;
    for (let column = 1; column <= columnCount; column++) {
      heightsM.push(interpolate(startM, endM, column / columnCount));
    }
  }
  return heightsM;
}

/** A flight crosses few rows, so each is decoded on first use. */
function getRowHeightM(rowIndex: number, column: number): number {
  const heightsM = decodedRows.get(rowIndex) ?? decodeRow(encodedRows[rowIndex]);
  decodedRows.set(rowIndex, heightsM);
  const westIndex = Math.floor(column);
  return interpolate(heightsM[westIndex], heightsM[westIndex + 1], column - westIndex);
}

/** Returns the height of mean sea level above the WGS84 ellipsoid, within 1 m of EGM96. */
export function getGeoidHeightM({ lat, lon }: LatLon): number {
  const row = (90 - lat) * CELLS_PER_DEGREE;
  const column = normalizeBearing(lon) * CELLS_PER_DEGREE;
  const northIndex = clamp(Math.floor(row), 0, encodedRows.length - 2);
  return interpolate(
    getRowHeightM(northIndex, column),
    getRowHeightM(northIndex + 1, column),
    row - northIndex
  );
}

export function toMslAltitudeFt(ellipsoidHeightM: number, position: LatLon): number {
  return (ellipsoidHeightM - getGeoidHeightM(position)) / METERS_PER_FOOT;
}
