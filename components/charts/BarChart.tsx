import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';

import { useFormatter } from '@/providers/FormatterContext';

import { type Axis, createDurationAxis } from './axes';
import { ChartFrame } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { estimateLabelWidth, type Plot } from './plot';

/** `x` is the middle of the bar on the horizontal axis. */
export type Bar = { x: number; durationMin: number };

type Props = {
  bars: Bar[];
  xAxis: Axis;
  /** The distance between two bars on `xAxis`. */
  spacing: number;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  color: string;
  testID: string;
};

const HEIGHT = 170;
const BAR_WIDTH_FRACTION = 0.76;
const MAX_BAR_WIDTH = 44;
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 3;
const VALUE_LABEL_LIFT = 9;
const VALUE_LABEL_GAP = 3;

/** Durations as bars, each with its value above it if all the values have room. */
export function BarChart({ bars, xAxis, spacing, summary, color, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const maxDurationMin = Math.max(...bars.map(({ durationMin }) => durationMin));
  const maxLabelWidth = estimateLabelWidth(formatter.formatHoursMinutes(maxDurationMin));
  const yAxis = {
    ...createDurationAxis(maxDurationMin, formatter),
    unit: t('common.duration.hourUnit'),
  };

  function renderBar({ x, durationMin }: Bar, plot: Plot): ReactElement {
    const slotWidth = plot.toX(spacing) - plot.toX(0);
    const width = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_FRACTION);
    const height = Math.max(MIN_BAR_HEIGHT, plot.bottom - plot.toY(durationMin));
    const hasRoom = maxLabelWidth + VALUE_LABEL_GAP <= slotWidth;
    return (
      <G key={x}>
        <Rect
          x={plot.toX(x) - width / 2}
          y={plot.bottom - height}
          width={width}
          height={height}
          rx={BAR_RADIUS}
          fill={color}
          testID={`${testID}-bar`}
        />
        {hasRoom && Math.round(durationMin) > 0 && (
          <ChartLabel
            text={formatter.formatHoursMinutes(durationMin)}
            x={plot.toX(x)}
            y={plot.bottom - height - VALUE_LABEL_LIFT}
            isStrong
            hasHalo
          />
        )}
      </G>
    );
  }

  return (
    <ChartFrame xAxis={xAxis} yAxis={yAxis} height={HEIGHT} summary={summary} testID={testID}>
      {(plot) =>
        bars.filter(({ durationMin }) => durationMin > 0).map((bar) => renderBar(bar, plot))
      }
    </ChartFrame>
  );
}
