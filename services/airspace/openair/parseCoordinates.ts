import type { LatLon } from '@/types/geo';

/** Nearly every line has this spelling, which is read much faster than the general ones. */
const STANDARD_PATTERN = /^(\d+):(\d+):([\d.]+) *([NS]) *(\d+):(\d+):([\d.]+) *([EW])$/;

const ANGLE = String.raw`(\d[\d\s.,:°º\uFFFD'"′″’”]*)`;
const HEMISPHERE_LAST_PATTERN = new RegExp(String.raw`${ANGLE}([NS])[\s,;/-]*${ANGLE}([EW])`, 'g');
const HEMISPHERE_FIRST_PATTERN = new RegExp(String.raw`([NS])\s*${ANGLE}([EW])\s*${ANGLE}`, 'g');
const NUMBER_PATTERN = /\d+(?:[.,]\d+)?/g;

function isLatitude(hemisphere: string): boolean {
  return hemisphere === 'N' || hemisphere === 'S';
}

/** Splits the AIP's `473123.5` or `0081419` into degrees, minutes and seconds. */
function splitCompactAngle(text: string, degreeDigitCount: number): string[] {
  const match = new RegExp(`^(\\d{${degreeDigitCount}})(\\d\\d)(\\d\\d)?([.,]\\d+)?$`).exec(text);
  if (!match) return [text];
  const [, degrees, minutes, seconds, fraction = ''] = match;
  return seconds ? [degrees, minutes, seconds + fraction] : [degrees, minutes + fraction];
}

function toSignedAngle(
  degrees: number,
  minutes: number,
  seconds: number,
  hemisphere: string
): number | null {
  const angle = degrees + minutes / 60 + seconds / 3600;
  // Files round 59.7 seconds up to 60.
  const isValid = minutes <= 60 && seconds <= 60 && angle <= (isLatitude(hemisphere) ? 90 : 180);
  if (!isValid) return null;
  return hemisphere === 'S' || hemisphere === 'W' ? -angle : angle;
}

function parseAngle(text: string, hemisphere: string): number | null {
  const numbers = text.match(NUMBER_PATTERN) ?? [];
  const degreeDigitCount = isLatitude(hemisphere) ? 2 : 3;
  const parts = numbers.length === 1 ? splitCompactAngle(numbers[0], degreeDigitCount) : numbers;
  const values = parts.map((part) => Number(part.replace(',', '.')));
  if (values.length > 3 || !values.slice(0, -1).every(Number.isInteger)) return null;
  const [degrees, minutes = 0, seconds = 0] = values;
  return toSignedAngle(degrees, minutes, seconds, hemisphere);
}

function parseStandardPosition(text: string): LatLon | null {
  const match = STANDARD_PATTERN.exec(text);
  if (!match) return null;
  const lat = toSignedAngle(Number(match[1]), Number(match[2]), Number(match[3]), match[4]);
  const lon = toSignedAngle(Number(match[5]), Number(match[6]), Number(match[7]), match[8]);
  return lat === null || lon === null ? null : { lat, lon };
}

/**
 * Reads every position in `text`, in degrees with optional minutes and seconds, and with the
 * hemisphere before or after each angle. Returns `null` if one of them is out of range.
 */
export function parseCoordinates(text: string): LatLon[] | null {
  const standardPosition = parseStandardPosition(text);
  if (standardPosition) return [standardPosition];

  const upperText = text.toUpperCase();
  const isHemisphereFirst = /^\s*[NS]/.test(upperText);
  const pattern = isHemisphereFirst ? HEMISPHERE_FIRST_PATTERN : HEMISPHERE_LAST_PATTERN;
  const positions: LatLon[] = [];
  for (const match of upperText.matchAll(pattern)) {
    // A match that begins after other text would be the tail of a mistyped angle.
    if (positions.length === 0 && match.index !== 0) return null;
    const lat = isHemisphereFirst ? parseAngle(match[2], match[1]) : parseAngle(match[1], match[2]);
    const lon = isHemisphereFirst ? parseAngle(match[4], match[3]) : parseAngle(match[3], match[4]);
    if (lat === null || lon === null) return null;
    positions.push({ lat, lon });
  }
  return positions;
}
