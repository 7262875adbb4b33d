import type { RunwaySurface } from '@/types/airport';

/** Surfaces are free text. The leftmost match wins: `TURF-GRVL` is mainly grass. */
const SURFACE_PATTERNS: [RunwaySurface, RegExp][] = [
  ['asphalt', /AS[PF]|BIT|TAR|PEM|PAVED|SEALED|MAC/],
  ['concrete', /CON/],
  ['grass', /TURF|GRAS|GRS|SOD|HERB|^G$/],
  ['gravel', /GRAV|GRV|GVL|PIÇARRA/],
  ['dirt', /DIRT|EARTH|SOIL|CLA|SAN|GRE|LAT|^TER/],
];

export function classifySurface(description: string): RunwaySurface | null {
  const text = description.toUpperCase();
  if (/^(|U|UNK|UNKNOWN)$/.test(text)) return null;
  if (/UNPAVED|UNSEALED|NOT PAVED/.test(text)) return 'other';
  const matches = SURFACE_PATTERNS.map(([surface, pattern]) => ({
    surface,
    index: text.search(pattern),
  })).filter(({ index }) => index !== -1);
  return matches.sort((a, b) => a.index - b.index)[0]?.surface ?? 'other';
}
