import { mapInSteps, type Steps } from '@/aviation/steps';
import { type AirspaceKind, type AltitudeUnit, ICAO_CLASSES } from '@/types/airspace';

import { type AirspaceFile, AirspaceFileError, type ReadOptions } from '../AirspaceFile';
import { addRecord, type AirspaceFields, type ReadResult } from '../createAirspaces';
import { findFrequencyMhz } from '../frequencies';
import { findDefaultUnit } from './findDefaultUnit';
import { parseLimit, resolveLimit, type WrittenLimit } from './parseLimit';
import { readBoundaries } from './readBoundaries';
import { readHeader } from './readHeader';
import { removeOverlayGraphics } from './removeOverlayGraphics';
import { type OpenAirRecord, splitRecords } from './splitRecords';
import { splitLines } from '../../files/splitLines';
import { getStageOptions, runSteps } from '../../longTask';

/** The share of the reading time that splitting the lines into records takes. */
const SPLITTING_SHARE = 0.25;

/**
 * The codes of AY, which older files put in AC. W is a wave window. Any other code leaves the kind
 * to the name: GP, "glider prohibited", marks nature reserves and prohibited areas alike.
 */
const CODES_BY_KIND: [AirspaceKind, string[]][] = [
  ['CTR', ['CTR', 'MCTR', 'CZ']],
  ['TMA', ['TMA', 'MTMA', 'CTA', 'TCA']],
  ['prohibited', ['P', 'PROHIBITED']],
  ['restricted', ['R', 'RESTRICTED', 'TFR']],
  ['danger', ['Q', 'DANGER']],
  ['reserved', ['TRA', 'TSA', 'CBA']],
  ['RMZ', ['RMZ']],
  ['TMZ', ['TMZ']],
  ['other', ['W', 'WAVE', 'GS', 'GSEC', 'GLIDING', 'ASRA', 'FIR', 'UIR', 'FIS']],
];
const INFORMATION_REGION_CODES = ['FIR', 'UIR', 'FIS'];

function findKind(code: string): AirspaceKind | null {
  return CODES_BY_KIND.find(([, codes]) => codes.includes(code))?.[0] ?? null;
}

function normalizeCode(text = ''): string {
  return text.toUpperCase().replace(/^CLASS|[^A-Z]/g, '');
}

function readFields(
  record: OpenAirRecord,
  readLimit: (text?: string) => WrittenLimit | null,
  defaultUnit: AltitudeUnit
): AirspaceFields {
  const name = (record.name ?? '').replace(/\s+/g, ' ');
  const classCode = normalizeCode(record.classCode);
  const typeCode = normalizeCode(record.typeCode);
  const hasClass = !INFORMATION_REGION_CODES.includes(typeCode);
  const floor = readLimit(record.floor);
  const ceiling = readLimit(record.ceiling);
  return {
    name,
    // D is a danger area in AY, but class D in AC.
    statedKind: typeCode === 'D' ? 'danger' : (findKind(typeCode) ?? findKind(classCode)),
    icaoClass: ICAO_CLASSES.find((icaoClass) => hasClass && icaoClass === classCode) ?? null,
    frequencyMhz: findFrequencyMhz(record.frequency ?? name),
    isByNotam: /NOTAM/i.test(`${name} ${record.floor} ${record.ceiling}`),
    floor: floor && resolveLimit(floor, defaultUnit),
    ceiling: ceiling && resolveLimit(ceiling, defaultUnit),
    polygons: readBoundaries(record.boundaryLines).map((boundary) => [boundary]),
  };
}

/** Returns `parseLimit` with a cache, since a file repeats few distinct limits many times. */
function createLimitReader(): (text?: string) => WrittenLimit | null {
  const limitsByText = new Map<string, WrittenLimit | null>();
  return (text = '') => {
    if (!limitsByText.has(text)) limitsByText.set(text, parseLimit(text));
    return limitsByText.get(text) ?? null;
  };
}

function* readRecords(records: OpenAirRecord[], altitudeUnit?: AltitudeUnit): Steps<ReadResult> {
  const readLimit = createLimitReader();
  const limits = yield* mapInSteps(records, ({ floor, ceiling }) => ({
    floor: readLimit(floor),
    ceiling: readLimit(ceiling),
  }));
  const defaultUnit = findDefaultUnit(limits, altitudeUnit);

  const result: ReadResult = { airspaces: [], skippedRecords: [] };
  const lastLineNumber = records[records.length - 1].lineNumber;
  for (const record of records) {
    yield record.lineNumber / lastLineNumber;
    addRecord(result, record.name || `Line ${record.lineNumber}`, () =>
      readFields(record, readLimit, defaultUnit)
    );
  }
  return removeOverlayGraphics(result);
}

export async function readOpenAir(text: string, options: ReadOptions): Promise<AirspaceFile> {
  const lines = await runSteps(splitLines(text), options);
  const records = await runSteps(splitRecords(lines), getStageOptions(options, 0, SPLITTING_SHARE));
  if (records.length === 0) {
    throw new AirspaceFileError(
      'unknownFormat',
      'The file is neither OpenAIR (it has no AC record) nor openAIP GeoJSON.'
    );
  }
  const header = readHeader(lines.slice(0, records[0].lineNumber - 1));
  const result = await runSteps(
    readRecords(records, options.altitudeUnit),
    getStageOptions(options, SPLITTING_SHARE, 1)
  );
  return { ...result, ...header };
}
