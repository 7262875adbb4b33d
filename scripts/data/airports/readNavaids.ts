import type { Navaid } from '@/types/airport';

import { parseNumber, parsePosition, readCsv } from './readCsv';
import { roundTo } from './rounding';

const COLUMNS = [
  'id',
  'ident',
  'name',
  'type',
  'frequency_khz',
  'latitude_deg',
  'longitude_deg',
  'slaved_variation_deg',
] as const;

/** The other types are stand-alone DMEs and TACANs, which give a civil pilot no bearing. */
const KINDS_BY_TYPE: Record<string, Pick<Navaid, 'type' | 'hasDme'> | undefined> = {
  VOR: { type: 'VOR', hasDme: false },
  'VOR-DME': { type: 'VOR', hasDme: true },
  VORTAC: { type: 'VOR', hasDme: true },
  NDB: { type: 'NDB', hasDme: false },
  'NDB-DME': { type: 'NDB', hasDme: true },
};

/** A frequency outside its band is a typing error, and nobody can tune the station with it. */
const BANDS_KHZ = { VOR: [108_000, 118_000], NDB: [150, 1800] };

export function readNavaids(filePath: string): Navaid[] {
  return readCsv(filePath, COLUMNS).flatMap((row) => {
    const kind = KINDS_BY_TYPE[row.type];
    const position = parsePosition(row, 'latitude_deg', 'longitude_deg');
    const frequencyKhz = parseNumber(row, 'frequency_khz') ?? 0;
    if (!kind || !position) return [];
    const [minimumKhz, maximumKhz] = BANDS_KHZ[kind.type];
    if (frequencyKhz < minimumKhz || frequencyKhz > maximumKhz) return [];
    const isVor = kind.type === 'VOR';
    // `magnetic_variation_deg` is the local variation, not the one that the station is aligned to.
    const declination = isVor ? parseNumber(row, 'slaved_variation_deg') : null;
    return {
      ...kind,
      ...position,
      id: Number(row.id),
      ident: row.ident,
      name: row.name,
      freq: isVor ? frequencyKhz / 1000 : frequencyKhz,
      declination: declination === null ? null : roundTo(declination, 1),
    };
  });
}
