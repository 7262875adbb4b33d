import { scaleLinear } from 'd3-scale';

import type { ViewSize } from '@/types/mapScene';

import type { Axis, Tick } from './axes';

/** The area inside the axes, and the scales from axis values to the chart's coordinates. */
export type Plot = {
  left: number;
  right: number;
  top: number;
  bottom: number;
  toX(value: number): number;
  toY(value: number): number;
  /** Equals `toY` on a chart with one vertical axis. */
  toRightY(value: number): number;
};

export type ChartAxes = { xAxis: Axis; yAxis: Axis; rightYAxis?: Axis };

export const LABEL_FONT_SIZE = 11;
export const LABEL_GAP = 6;

const CHARACTER_WIDTH = 7;
const PUNCTUATION_WIDTH = 3;
const PUNCTUATION = /[.,:\s]/;
const IDEOGRAPH = /[\u2E80-\u9FFF]/;
const TOP_MARGIN = 24;
const BOTTOM_MARGIN = 20;

function estimateCharacterWidth(character: string): number {
  if (PUNCTUATION.test(character)) return PUNCTUATION_WIDTH;
  return IDEOGRAPH.test(character) ? LABEL_FONT_SIZE : CHARACTER_WIDTH;
}

export function estimateLabelWidth(label: string): number {
  return [...label].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

function getWidestLabelWidth(ticks: Tick[]): number {
  return Math.max(0, ...ticks.map(({ label }) => estimateLabelWidth(label)));
}

function getSideMargin(axis?: Axis): number {
  return (axis ? getWidestLabelWidth(axis.ticks) : 0) + LABEL_GAP;
}

export function createPlot({ xAxis, yAxis, rightYAxis }: ChartAxes, size: ViewSize): Plot {
  const left = getSideMargin(yAxis);
  const right = size.width - getSideMargin(rightYAxis);
  const bottom = size.height - BOTTOM_MARGIN;
  return {
    left,
    right,
    top: TOP_MARGIN,
    bottom,
    toX: scaleLinear(xAxis.domain, [left, right]),
    toY: scaleLinear(yAxis.domain, [bottom, TOP_MARGIN]),
    toRightY: scaleLinear((rightYAxis ?? yAxis).domain, [bottom, TOP_MARGIN]),
  };
}

/**
 * Returns every nth of the evenly spaced ticks, so that labels touch neither each other nor the
 * unit. It counts from the last tick, which on a calendar axis is the present.
 */
export function selectVisibleTicks({ ticks, unit }: Axis, plot: Plot, chartWidth: number): Tick[] {
  const spacing =
    ticks.length > 1 ? Math.abs(plot.toX(ticks[1].value) - plot.toX(ticks[0].value)) : Infinity;
  const stride = Math.max(1, Math.ceil((getWidestLabelWidth(ticks) + LABEL_GAP) / spacing));
  const maxX = chartWidth - (unit ? estimateLabelWidth(unit) + LABEL_GAP : 0);
  return ticks.filter(({ value, label }, index) => {
    const x = plot.toX(value);
    const halfWidth = estimateLabelWidth(label) / 2;
    const isOnStride = (ticks.length - 1 - index) % stride === 0;
    return isOnStride && x >= halfWidth && x + halfWidth <= maxX;
  });
}
