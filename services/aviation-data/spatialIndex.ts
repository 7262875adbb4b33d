import { toRadians } from '@/aviation/angles';
import { EARTH_RADIUS_NM } from '@/aviation/geodesy';
import { clamp } from '@/aviation/math';
import { METERS_PER_NM } from '@/aviation/units';
import type { GeoBounds, LatLon } from '@/types/geo';

import type { SqlValue } from '../database/SqlDatabase';

/** SQL text and the values of its placeholders. */
export type SqlFragment = { sql: string; parameters: SqlValue[] };

const EARTH_RADIUS_M = EARTH_RADIUS_NM * METERS_PER_NM;
const ROW_COUNT = 180;
const COLUMN_COUNT = 360;

const getRow = (lat: number): number => clamp(Math.floor(lat + 90), 0, ROW_COUNT - 1);
const getColumn = (lon: number): number => clamp(Math.floor(lon + 180), 0, COLUMN_COUNT - 1);

/** Cells of one degree, numbered eastwards, row by row from the south pole. */
export function getGridCell({ lat, lon }: LatLon): number {
  return getRow(lat) * COLUMN_COUNT + getColumn(lon);
}

/** Earth-centred coordinates in whole metres. */
export function toCartesian({ lat, lon }: LatLon): { x: number; y: number; z: number } {
  const axisDistanceM = EARTH_RADIUS_M * Math.cos(toRadians(lat));
  return {
    x: Math.round(axisDistanceM * Math.cos(toRadians(lon))),
    y: Math.round(axisDistanceM * Math.sin(toRadians(lon))),
    z: Math.round(EARTH_RADIUS_M * Math.sin(toRadians(lat))),
  };
}

/** The squared chord to `origin`, which sorts like the great circle and needs no trigonometry. */
export function createDistanceOrder(origin: LatLon): SqlFragment {
  const { x, y, z } = toCartesian(origin);
  return {
    sql: '(x - ?) * (x - ?) + (y - ?) * (y - ?) + (z - ?) * (z - ?)',
    parameters: [x, x, y, y, z, z],
  };
}

function getCellRanges({ south, west, north, east }: GeoBounds): [number, number][] {
  const firstColumn = getColumn(west);
  const lastColumn = getColumn(east);
  const ranges: [number, number][] = [];
  for (let row = getRow(south); row <= getRow(Math.max(south, north)); row++) {
    const rowStart = row * COLUMN_COUNT;
    if (west <= east) {
      ranges.push([rowStart + firstColumn, rowStart + lastColumn]);
    } else {
      // Bounds that nearly circle the globe start and end in one cell, which must occur once.
      ranges.push([rowStart, rowStart + Math.min(lastColumn, firstColumn - 1)]);
      ranges.push([rowStart + firstColumn, rowStart + COLUMN_COUNT - 1]);
    }
  }
  return ranges;
}

/** The `FROM` and `WHERE` clauses for the rows of `table` within `bounds`. */
export function createBoundsClauses(table: 'airports' | 'navaids', bounds: GeoBounds): SqlFragment {
  const { south, west, north, east } = bounds;
  const ranges = getCellRanges(bounds);
  return {
    // CROSS JOIN fixes the loop order, so that each range is one seek in the cell index.
    sql: `FROM (VALUES ${ranges.map(() => '(?, ?)').join(', ')}) AS cellRange CROSS JOIN ${table}
      WHERE cell BETWEEN cellRange.column1 AND cellRange.column2
        AND lat BETWEEN ? AND ? AND (lon >= ? ${west <= east ? 'AND' : 'OR'} lon <= ?)`,
    parameters: [...ranges.flat(), south, north, west, east],
  };
}
