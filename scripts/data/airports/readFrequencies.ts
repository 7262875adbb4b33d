import type { Frequency } from '@/types/airport';

import { parseNumber, readCsv } from './readCsv';

const COLUMNS = ['airport_ident', 'type', 'frequency_mhz'] as const;
const AIRBAND_MHZ = { minimum: 108, maximum: 137 };

const TYPE_ALIASES: Record<string, string> = {
  TOWER: 'TWR',
  GROUND: 'GND',
  UNIC: 'UNICOM',
  RDO: 'RADIO',
  INFORMATION: 'INFO',
  APPROACH: 'APP',
  RDR: 'RADAR',
};

/** The station that an arriving pilot calls comes first. Unlisted types follow these. */
const TYPE_ORDER = [
  ...['TWR', 'AFIS', 'CTAF', 'MF', 'ATF', 'A/G', 'RADIO', 'INFO', 'UNICOM', 'A/A'],
  ...['ATIS', 'AWOS', 'ASOS', 'GND', 'CLD', 'APP', 'A/D', 'DEP'],
];

function getTypeOrder({ type }: Frequency): number {
  const index = TYPE_ORDER.indexOf(type.split(' ')[0]);
  return index === -1 ? TYPE_ORDER.length : index;
}

function normalizeType(type: string): string {
  const words = (type || 'MISC').toUpperCase().split(/\s+/);
  return words.map((word) => TYPE_ALIASES[word] ?? word).join(' ');
}

/** Returns the distinct VHF airband frequencies by OurAirports ident. */
export function readFrequencies(filePath: string): Map<string, Frequency[]> {
  const frequenciesByAirport = new Map<string, Frequency[]>();
  for (const row of readCsv(filePath, COLUMNS)) {
    const MHz = parseNumber(row, 'frequency_mhz');
    if (MHz === null || MHz < AIRBAND_MHZ.minimum || MHz > AIRBAND_MHZ.maximum) continue;
    const type = normalizeType(row.type);
    const frequencies = frequenciesByAirport.get(row.airport_ident) ?? [];
    if (frequencies.some((other) => other.type === type && other.MHz === MHz)) continue;
    frequencies.push({ type, MHz });
    frequencies.sort((a, b) => getTypeOrder(a) - getTypeOrder(b));
    frequenciesByAirport.set(row.airport_ident, frequencies);
  }
  return frequenciesByAirport;
}
