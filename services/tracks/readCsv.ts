import Papa from 'papaparse';

import type { Steps } from '@/aviation/steps';
import type { TrackPoint } from '@/types/track';

import { CSV_FORMATS, type CsvFormat, findColumn } from './csvFormats';
import { locateError, TrackFileError } from './TrackFileError';
import { splitLines } from '../files/splitLines';

const DELIMITERS = [',', ';', '\t', '|'];
/** Loggers and people put a few lines above the header. */
const MAX_HEADER_INDEX = 20;
/** A file of another kind can be one line of megabytes, which would take a minute to search. */
const MAX_HEADER_LENGTH = 20_000;
const LINES_PER_PARSE = 1000;
const LINES_PER_STEP = 100;

type Header = { format: CsvFormat; delimiter: string; lineIndex: number; columnNames: string[] };

function parseLines(lines: string[], delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
}

function parseLine(line: string, delimiter: string): string[] {
  return parseLines([line], delimiter).data[0] ?? [];
}

function* findHeader(lines: string[]): Steps<Header> {
  for (const [lineIndex, line] of lines.slice(0, MAX_HEADER_INDEX + 1).entries()) {
    if (line.length > MAX_HEADER_LENGTH) continue;
    for (const delimiter of DELIMITERS) {
      yield;
      const columnNames = parseLine(line, delimiter);
      const format = CSV_FORMATS.find(
        ({ keyColumns }) =>
          keyColumns.filter((name) => findColumn(columnNames, name) >= 0).length > 1
      );
      if (format) return { format, delimiter, lineIndex, columnNames };
    }
  }
  throw new TrackFileError('unsupportedFormat');
}

/** Comments, and the header again where files were joined. */
function isAnnotation(row: string[], { columnNames }: Header): boolean {
  return row[0].startsWith('#') || (row[0] === columnNames[0] && row[1] === columnNames[1]);
}

/** Reads a Garmin log or a plain CSV track. Rows without a time or a position are skipped. */
export function* readCsv(text: string): Steps<TrackPoint[]> {
  const lines = yield* splitLines(text);
  const header = yield* findHeader(lines);
  const { format, delimiter, columnNames } = header;
  let lineIndex = header.lineIndex;

  const isLastRowPartial =
    format.canEndInPartialRow &&
    parseLine(lines[lines.length - 1], delimiter).length < columnNames.length;
  if (isLastRowPartial) lines.pop();

  const points: TrackPoint[] = [];
  try {
    const rowAboveHeader = parseLine(lines[lineIndex - 1] ?? '', delimiter);
    const readRow = format.createRowReader(columnNames, rowAboveHeader);

    for (let start = lineIndex + 1; start < lines.length; start += LINES_PER_PARSE) {
      const { data: rows, errors } = parseLines(
        lines.slice(start, start + LINES_PER_PARSE),
        delimiter
      );
      for (const [rowIndex, row] of rows.entries()) {
        lineIndex = start + rowIndex;
        if (rowIndex % LINES_PER_STEP === 0) yield lineIndex / lines.length;
        if (isAnnotation(row, header)) continue;
        // Surplus fields mean that the columns have shifted, as after an unquoted decimal comma.
        const hasSurplusField = row.slice(columnNames.length).some((field) => field.trim() !== '');
        if (errors[0]?.row === rowIndex || hasSurplusField) {
          throw new TrackFileError('malformedRow');
        }
        const point = readRow(row);
        if (point) points.push(point);
      }
    }
  } catch (error) {
    throw locateError(error, lineIndex + 1);
  }
  return points;
}
