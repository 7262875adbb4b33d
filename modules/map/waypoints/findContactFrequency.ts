import type { Frequency } from '@/types/airport';

/** The stations that an arriving pilot calls, in order of preference. */
const CONTACT_TYPES = ['TWR', 'AFIS', 'CTAF', 'INFO', 'A/G', 'ATF', 'MF', 'RDO', 'UNIC'];

/** Falls back to the first frequency on file, which is always shown with its type. */
export function findContactFrequency(frequencies: Frequency[]): Frequency | null {
  for (const contactType of CONTACT_TYPES) {
    const frequency = frequencies.find(({ type }) => type === contactType);
    if (frequency) return frequency;
  }
  return frequencies[0] ?? null;
}
