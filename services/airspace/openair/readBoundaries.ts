import { createArcPoints, createCorridorPoints, getSweepDeg } from '@/aviation/airspace/outlines';
import { getBearingTrueDeg, getDistanceNm } from '@/aviation/geodesy';
import type { LatLon } from '@/types/geo';

import { RecordError } from '../AirspaceFile';
import { parseCoordinates } from './parseCoordinates';
import type { BoundaryLine } from './splitRecords';

const MAX_DISTANCE_NM = 1000;
const MAX_ARGUMENT_LENGTH = 200;

/** The variables that `V` lines set. */
type Variables = { center: LatLon | null; isClockwise: boolean; airwayWidthNm: number | null };

function createLineError(line: BoundaryLine, problem: string): RecordError {
  const text = `${line.command} ${line.argument}`.slice(0, MAX_ARGUMENT_LENGTH);
  return new RecordError('invalidBoundary', `Line ${line.lineNumber}, "${text}": ${problem}.`);
}

function readPositions(line: BoundaryLine, text: string, count: number): LatLon[] {
  const positions = text.length <= MAX_ARGUMENT_LENGTH ? parseCoordinates(text) : null;
  if (positions?.length === count) return positions;
  throw createLineError(line, `expected ${count} valid position(s)`);
}

function readDistanceNm(line: BoundaryLine, text: string): number {
  const distanceNm = Number(text.replace(/NM\s*$/i, '').replace(',', '.'));
  if (distanceNm > 0 && distanceNm <= MAX_DISTANCE_NM) return distanceNm;
  throw createLineError(line, `expected a distance above 0 and up to ${MAX_DISTANCE_NM} NM`);
}

function requireCenter(line: BoundaryLine, { center }: Variables): LatLon {
  if (center) return center;
  throw createLineError(line, 'no "V X=" line has set the centre');
}

function readVariable(line: BoundaryLine): Partial<Variables> {
  const [name, value = ''] = line.argument.split('=').map((part) => part.trim());
  switch (name.toUpperCase()) {
    case 'X':
      return { center: readPositions(line, value, 1)[0] };
    case 'D':
      if (!/^[-+–−]/.test(value)) throw createLineError(line, 'expected + or -');
      return { isClockwise: value.startsWith('+') };
    case 'W':
      return { airwayWidthNm: readDistanceNm(line, value) };
    default:
      return {};
  }
}

function readCircle(line: BoundaryLine, variables: Variables): LatLon[] {
  const radiusNm = readDistanceNm(line, line.argument);
  return createArcPoints({
    center: requireCenter(line, variables),
    startBearingDeg: 0,
    sweepDeg: 360,
    startRadiusNm: radiusNm,
    endRadiusNm: radiusNm,
  });
}

function readArcByBearings(line: BoundaryLine, variables: Variables): LatLon[] {
  const [radiusText, ...bearingTexts] = line.argument.split(/\s*[,;]\s*|\s+/);
  const bearingsDeg = bearingTexts.map((text) => (text === '' ? NaN : Number(text)));
  if (bearingsDeg.length !== 2 || !bearingsDeg.every(Number.isFinite)) {
    throw createLineError(line, 'expected a radius and two bearings');
  }
  const radiusNm = readDistanceNm(line, radiusText);
  return createArcPoints({
    center: requireCenter(line, variables),
    startBearingDeg: bearingsDeg[0],
    sweepDeg: getSweepDeg(bearingsDeg[0], bearingsDeg[1], variables.isClockwise),
    startRadiusNm: radiusNm,
    endRadiusNm: radiusNm,
  });
}

function readArcByEndPoints(line: BoundaryLine, variables: Variables): LatLon[] {
  const center = requireCenter(line, variables);
  const [start, end] = readPositions(line, line.argument, 2);
  const startBearingDeg = getBearingTrueDeg(center, start);
  return createArcPoints({
    center,
    startBearingDeg,
    sweepDeg: getSweepDeg(startBearingDeg, getBearingTrueDeg(center, end), variables.isClockwise),
    startRadiusNm: getDistanceNm(center, start),
    endRadiusNm: getDistanceNm(center, end),
  });
}

/** Returns a record's boundaries: one of points and arcs, one per circle, and one of an airway. */
export function readBoundaries(lines: BoundaryLine[]): LatLon[][] {
  const variables: Variables = { center: null, isClockwise: true, airwayWidthNm: null };
  const segments: LatLon[][] = [];
  const circles: LatLon[][] = [];
  const airwayCenterline: LatLon[] = [];

  for (const line of lines) {
    switch (line.command) {
      case 'V':
        Object.assign(variables, readVariable(line));
        break;
      case 'DP':
        segments.push(readPositions(line, line.argument, 1));
        break;
      case 'DA':
        segments.push(readArcByBearings(line, variables));
        break;
      case 'DB':
        segments.push(readArcByEndPoints(line, variables));
        break;
      case 'DC':
        circles.push(readCircle(line, variables));
        break;
      case 'DY':
        if (!variables.airwayWidthNm)
          throw createLineError(line, 'no "V W=" line has set the width');
        airwayCenterline.push(readPositions(line, line.argument, 1)[0]);
    }
  }
  const corridor = createCorridorPoints(airwayCenterline, variables.airwayWidthNm ?? 0);
  return [segments.flat(), corridor, ...circles];
}
