import { mapInSteps, type Steps } from '@/aviation/steps';
import { METERS_PER_FOOT } from '@/aviation/units';
import type { TrackPoint } from '@/types/track';

export const GPX_MIME_TYPE = 'application/gpx+xml';

/** XML 1.0 cannot represent control characters and unpaired surrogates, even escaped. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

type NamedTrack = { name: string; points: TrackPoint[] };

function escapeText(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

/** `xsd:decimal` has no exponent, which `String` writes for small values. */
function formatDecimal(value: number, maxFractionDigits: number): string {
  return value.toFixed(maxFractionDigits).replace(/\.?0+$/, '');
}

function formatPoint({ t, lat, lon, altMsl }: TrackPoint): string {
  const roundedLon = formatDecimal(lon, 7);
  // The schema's longitude range excludes 180.
  const position = `lat="${formatDecimal(lat, 7)}" lon="${roundedLon === '180' ? -180 : roundedLon}"`;
  const elevation =
    altMsl === null ? '' : `<ele>${formatDecimal(altMsl * METERS_PER_FOOT, 2)}</ele>`;
  const time = new Date(t).toISOString().replace('.000Z', 'Z');
  return `      <trkpt ${position}>${elevation}<time>${time}</time></trkpt>`;
}

/** Returns a GPX 1.1 document with one track. */
export function* writeGpx({ name, points }: NamedTrack): Steps<string> {
  const pointLines = yield* mapInSteps(points, formatPoint);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Flarepath" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <trk>',
    `    <name>${escapeText(name)}</name>`,
    '    <trkseg>',
    ...pointLines,
    '    </trkseg>',
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}
