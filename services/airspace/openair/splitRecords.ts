import { ITEMS_PER_STEP, type Steps } from '@/aviation/steps';

/** A command, and its argument without the inline comment. */
const LINE_PATTERN = /^\s*(A[CYNLHF]|D[PABCY]|V|S[PB]|T[OC])(?:[\s:]+|$|(?=\d))([^*]*)/i;

const PROPERTIES_BY_COMMAND = {
  AC: 'classCode',
  AY: 'typeCode',
  AN: 'name',
  AL: 'floor',
  AH: 'ceiling',
  AF: 'frequency',
  SP: 'style',
  SB: 'style',
} as const;

type PropertyCommand = keyof typeof PROPERTIES_BY_COMMAND;
type Property = (typeof PROPERTIES_BY_COMMAND)[PropertyCommand];

export type BoundaryLine = { command: string; argument: string; lineNumber: number };

/** One airspace's lines, not yet interpreted. */
export type OpenAirRecord = Partial<Record<Property, string>> & {
  lineNumber: number;
  boundaryLines: BoundaryLine[];
};

function isPropertyCommand(command: string): command is PropertyCommand {
  return command in PROPERTIES_BY_COMMAND;
}

/** AC usually opens a record, but some files put AN first or leave AC out. */
function startsNewRecord(record: OpenAirRecord, command: PropertyCommand): boolean {
  const hasBoundary = record.boundaryLines.length > 0;
  if (command === 'AC') return record.classCode !== undefined || hasBoundary;
  return command === 'AN' && record.name !== undefined && hasBoundary;
}

/** A block that only sets the colours of a class, sometimes with a dummy circle. */
function isStyleBlock({ style, name, floor, ceiling }: OpenAirRecord): boolean {
  return style !== undefined && !name && !floor && !ceiling;
}

/** Groups lines into records. Comments, style blocks and unknown commands are ignored. */
export function* splitRecords(lines: string[]): Steps<OpenAirRecord[]> {
  const records: OpenAirRecord[] = [];
  let record: OpenAirRecord | null = null;
  for (let index = 0; index < lines.length; index++) {
    if (index % ITEMS_PER_STEP === 0) yield index / lines.length;
    const match = LINE_PATTERN.exec(lines[index]);
    if (!match) continue;
    const command = match[1].toUpperCase();
    const argument = match[2].trim();
    const lineNumber = index + 1;

    if (isPropertyCommand(command)) {
      if (!record || startsNewRecord(record, command)) {
        record = { lineNumber, boundaryLines: [] };
        records.push(record);
      }
      record[PROPERTIES_BY_COMMAND[command]] = argument;
    } else if (command === 'TO' || command === 'TC') {
      // The points that follow draw terrain.
      record = null;
    } else {
      record?.boundaryLines.push({ command, argument, lineNumber });
    }
  }
  return records
    .filter(({ classCode, boundaryLines }) => classCode || boundaryLines.length > 0)
    .filter((candidate) => !isStyleBlock(candidate));
}
