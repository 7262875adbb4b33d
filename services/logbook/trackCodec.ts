import { forEachInSteps, ITEMS_PER_STEP, type Steps } from '@/aviation/steps';
import type { TrackPoint } from '@/types/track';

/**
 * A stored track is a sequence of points, and a point is these fields in this order. Each value is
 * rounded to `1 / scale` and stored as its difference from the field's previous value: a zigzag
 * varint plus 1, with 0 for `null`. A point takes about 10 bytes.
 */
const FIELDS: { name: keyof TrackPoint; scale: number }[] = [
  { name: 't', scale: 1 },
  { name: 'lat', scale: 1e6 },
  { name: 'lon', scale: 1e6 },
  { name: 'altMsl', scale: 10 },
  { name: 'groundElev', scale: 10 },
  { name: 'speedKt', scale: 10 },
  { name: 'trackDeg', scale: 10 },
];

const NULL_CODE = 0;
/** Varints use arithmetic, since times exceed the 32 bits of JavaScript's bitwise operators. */
const VARINT_BASE = 128;
const MAX_VARINT_BYTES = 8;
const MAX_SCALED_VALUE = 2 ** 50;

export function* encodeTrack(points: TrackPoint[]): Steps<Uint8Array> {
  const bytes = new Uint8Array(points.length * FIELDS.length * MAX_VARINT_BYTES);
  const previousValues = FIELDS.map(() => 0);
  let byteCount = 0;

  yield* forEachInSteps(points, (point) => {
    for (let index = 0; index < FIELDS.length; index++) {
      const { name, scale } = FIELDS[index];
      const value = Math.round((point[name] ?? NaN) * scale);
      let code = NULL_CODE;
      if (Math.abs(value) < MAX_SCALED_VALUE) {
        const delta = value - previousValues[index];
        previousValues[index] = value;
        code = 1 + (delta < 0 ? -2 * delta - 1 : 2 * delta);
      }
      for (; code >= VARINT_BASE; code = Math.floor(code / VARINT_BASE)) {
        bytes[byteCount++] = VARINT_BASE + (code % VARINT_BASE);
      }
      bytes[byteCount++] = code;
    }
  });
  return bytes.slice(0, byteCount);
}

export function* decodeTrack(bytes: Uint8Array): Steps<TrackPoint[]> {
  const previousValues = FIELDS.map(() => 0);
  let offset = 0;

  function readField(index: number): number | null {
    let code = 0;
    let weight = 1;
    for (; bytes[offset] >= VARINT_BASE; weight *= VARINT_BASE) {
      code += (bytes[offset++] - VARINT_BASE) * weight;
    }
    code += bytes[offset++] * weight;
    if (code === NULL_CODE) return null;
    previousValues[index] += code % 2 === 0 ? -code / 2 : (code - 1) / 2;
    return previousValues[index] / FIELDS[index].scale;
  }

  const points: TrackPoint[] = [];
  while (offset < bytes.length) {
    points.push({
      t: readField(0) as number,
      lat: readField(1) as number,
      lon: readField(2) as number,
      altMsl: readField(3),
      groundElev: readField(4),
      speedKt: readField(5),
      trackDeg: readField(6),
    });
    if (points.length % ITEMS_PER_STEP === 0) yield;
  }
  return points;
}
