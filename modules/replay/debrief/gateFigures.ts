import type { GateReading } from '@/aviation/debrief/gates';
import { FEET_PER_NM } from '@/aviation/units';
import type { Formatter } from '@/services/formatting/Formatter';
import { createQuantity, type Quantity, UNKNOWN_QUANTITY } from '@/services/formatting/quantity';

export const GATE_FIGURES = ['speed', 'sinkRate', 'pathError', 'offset'] as const;
export type GateFigure = (typeof GATE_FIGURES)[number];

/** GPS supports no finer figures. */
const SINK_RATE_STEP_FPM = 10;
const LENGTH_STEPS = { ft: 5, m: 1 };

/** Formats a height or an offset from the centreline. */
export function formatLength(lengthFt: number | null, formatter: Formatter): Quantity {
  return formatter.formatAltitude(lengthFt, LENGTH_STEPS[formatter.units.altitude]);
}

export function isShownAsZero(lengthFt: number, formatter: Formatter): boolean {
  return formatLength(lengthFt, formatter).value === formatter.formatNumber(0);
}

function formatSinkRate(sinkRateFpm: number | null, formatter: Formatter): Quantity {
  if (sinkRateFpm === null) return UNKNOWN_QUANTITY;
  const stepCount = Math.round(sinkRateFpm / SINK_RATE_STEP_FPM);
  return formatter.formatVerticalSpeed(stepCount * SINK_RATE_STEP_FPM);
}

function formatPathError(pathErrorFt: number | null, formatter: Formatter): Quantity {
  const { value, unit } = formatLength(pathErrorFt, formatter);
  const isAbove = pathErrorFt !== null && pathErrorFt > 0 && !isShownAsZero(pathErrorFt, formatter);
  return createQuantity(isAbove ? `+${value}` : value, unit);
}

/** L and R mean left and right in every language, as in runway designators. */
function formatOffset(offsetFt: number, formatter: Formatter): Quantity {
  const { value, unit } = formatLength(Math.abs(offsetFt), formatter);
  const side = offsetFt < 0 ? 'L' : 'R';
  return createQuantity(value, isShownAsZero(offsetFt, formatter) ? unit : `${unit}\u00A0${side}`);
}

export function formatGateFigure(
  figure: GateFigure,
  reading: GateReading | null,
  formatter: Formatter
): Quantity {
  if (!reading) return UNKNOWN_QUANTITY;
  switch (figure) {
    case 'speed':
      return formatter.formatSpeed(reading.speedKt);
    case 'sinkRate':
      return formatSinkRate(reading.sinkRateFpm, formatter);
    case 'pathError':
      return formatPathError(reading.pathErrorFt, formatter);
    case 'offset':
      return formatOffset(reading.crossTrackNm * FEET_PER_NM, formatter);
  }
}
