import type { AirportSummary } from '@/types/airport';

/** KS01 and KY51 are private strips in Kansas and Kentucky, not the stations of S01 and Y51. */
const FAA_IDENT = /^(?:K(?![SY]\d\d))?([A-Z0-9]{3})$/;

/** The code under which an airport would report. A small US airport uses K and its FAA ident. */
export function getStationCode({
  ident,
  icaoCode,
  countryCode,
}: Pick<AirportSummary, 'ident' | 'icaoCode' | 'countryCode'>): string | null {
  if (icaoCode !== null) return icaoCode;
  const faaIdent = countryCode === 'US' ? FAA_IDENT.exec(ident)?.[1] : undefined;
  return faaIdent ? `K${faaIdent}` : null;
}
