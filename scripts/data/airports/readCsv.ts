import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import type { LatLon } from '@/types/geo';

import { roundPosition } from './rounding';

export type CsvRow<Columns extends readonly string[]> = Record<Columns[number], string>;

/** Throws if the file lacks one of `columns` or has a malformed row. */
export function readCsv<Columns extends readonly string[]>(
  filePath: string,
  columns: Columns
): CsvRow<Columns>[] {
  const { data, errors, meta } = Papa.parse<CsvRow<Columns>>(readFileSync(filePath, 'utf8'), {
    delimiter: ',',
    header: true,
    skipEmptyLines: 'greedy',
    transform: (value) => value.trim(),
  });
  const missingColumns = columns.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`${filePath} lacks the comma-separated columns ${missingColumns.join(', ')}`);
  }
  if (errors.length > 0) {
    throw new Error(`${filePath}, record ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  }
  return data;
}

/** Returns `null` for an empty field, and throws for one that is not a number. */
export function parseNumber<Column extends string>(
  row: Record<Column, string>,
  column: NoInfer<Column>
): number | null {
  const field = row[column];
  if (field === '') return null;
  const value = Number(field);
  if (!Number.isFinite(value))
    throw new Error(`Column ${column} must hold a number, found "${field}"`);
  return value;
}

export function parsePosition<Column extends string>(
  row: Record<Column, string>,
  latColumn: NoInfer<Column>,
  lonColumn: NoInfer<Column>
): LatLon | null {
  const lat = parseNumber(row, latColumn);
  const lon = parseNumber(row, lonColumn);
  if (lat === null || lon === null || Math.abs(lat) > 90 || Math.abs(lon) > 180) return null;
  return roundPosition({ lat, lon });
}
