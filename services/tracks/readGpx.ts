// Scans the markup with one regular expression. Without a JIT compiler, as on Hermes, parsers that
// visit each character in JavaScript take several times as long (saxes, fast-xml-parser).
import type { Steps } from '@/aviation/steps';
import { KNOTS_PER_METER_PER_SECOND, METERS_PER_FOOT } from '@/aviation/units';
import type { TrackPoint } from '@/types/track';

import { parseDecimal, parsePosition, parseTime } from './fields';
import { locateError, TrackFileError } from './TrackFileError';
import { splitLines } from '../files/splitLines';

const COMMENT = /!--[^]*?-->/;
const CDATA = /!\[CDATA\[([^]*?)\]\]>/;
const DECLARATION = /(?:\?|!DOCTYPE)[^>]*>/;
const TAG = /(\/?)(?:[\w.-]+:)?([^\s<>/!?:]+)((?:[\s/](?:[^<>"']|"[^"<]*"|'[^'<]*')*)?)>/;
/** Captures: 1 preceding text, 2 slash of an end tag, 3 local name, 4 attributes, 5 CDATA. */
const TOKEN_PATTERN = `([^<]*)<(?:${[TAG, CDATA, COMMENT, DECLARATION].map(({ source }) => source).join('|')})`;
const LAT_ATTRIBUTE = /\slat\s*=\s*["']\s*([^"'\s]*)/;
const LON_ATTRIBUTE = /\slon\s*=\s*["']\s*([^"'\s]*)/;
/** About 300 points. */
const STEP_LENGTH = 32 * 1024;

type PartialPoint = Omit<TrackPoint, 't'> & { t: number | null };

function startPoint(attributes: string): PartialPoint {
  const { lat, lon } = parsePosition(
    LAT_ATTRIBUTE.exec(attributes)?.[1] ?? '',
    LON_ATTRIBUTE.exec(attributes)?.[1] ?? ''
  );
  return { t: null, lat, lon, altMsl: null, groundElev: null, speedKt: null, trackDeg: null };
}

function scale(value: number | null, factor: number): number | null {
  return value === null ? null : value * factor;
}

/** `speed` and `course` are GPX 1.0. Speeds in extensions are ignored, since their units vary. */
function setField(point: PartialPoint, name: string, text: string): void {
  if (text === '') return;
  if (name === 'time') point.t = parseTime(text);
  else if (name === 'ele') point.altMsl = scale(parseDecimal(text), 1 / METERS_PER_FOOT);
  else if (name === 'speed') point.speedKt = scale(parseDecimal(text), KNOTS_PER_METER_PER_SECOND);
  else if (name === 'course') point.trackDeg = parseDecimal(text);
}

function hasTime(point: PartialPoint): point is TrackPoint {
  return point.t !== null;
}

/** Reads the points of all tracks in a GPX 1.0 or 1.1 document. Points without a time are skipped. */
export function* readGpx(text: string): Steps<TrackPoint[]> {
  const tokenPattern = new RegExp(TOKEN_PATTERN, 'y');
  const openElements: string[] = [];
  const points: TrackPoint[] = [];
  let point: PartialPoint | null = null;
  let content = '';
  let offset = 0;
  let pointCount = 0;
  let stepEndOffset = STEP_LENGTH;

  function openElement(name: string, attributes: string): void {
    if (openElements.length === 0 && name !== 'gpx') throw new TrackFileError('unsupportedFormat');
    if (name === 'trkpt') point = startPoint(attributes);
    openElements.push(name);
    content = '';
  }

  function closeElement(name: string): void {
    if (openElements.pop() !== name) throw new TrackFileError('malformedXml');
    if (!point) return;
    if (name === 'trkpt') {
      pointCount++;
      if (hasTime(point)) points.push(point);
      point = null;
    } else if (openElements[openElements.length - 1] === 'trkpt') {
      setField(point, name, content.trim());
    }
  }

  try {
    for (let token = tokenPattern.exec(text); token; token = tokenPattern.exec(text)) {
      offset = tokenPattern.lastIndex;
      const name = token[3];
      content += token[1] + (token[5] ?? '');
      if (name === undefined) continue;
      const isEndTag = token[2] === '/';
      if (!isEndTag) openElement(name, token[4]);
      if (isEndTag || token[4].endsWith('/')) closeElement(name);

      if (offset >= stepEndOffset) {
        stepEndOffset = offset + STEP_LENGTH;
        yield offset / text.length;
      }
    }
    if (openElements.length > 0 || text.includes('<', offset)) {
      offset = Math.max(offset, text.indexOf('<', offset));
      throw new TrackFileError('malformedXml');
    }
  } catch (error) {
    const readLines = yield* splitLines(text.slice(0, offset));
    throw locateError(error, readLines.length);
  }
  if (pointCount > 0 && points.length === 0) throw new TrackFileError('noTimes');
  return points;
}
