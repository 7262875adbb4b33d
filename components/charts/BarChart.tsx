import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';

import { type Axis, createValueAxis } from './axes';
import { ChartFrame } from './ChartFrame';

export type Bar = { label: string; value: number };

type Props = {
  /** Values are not negative. Labels that would overlap are left out. */
  bars: Bar[];
  valueUnit: string;
  labelUnit?: string;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  color?: string;
  height?: number;
  testID?: string;
};

const BAR_WIDTH_FRACTION = 0.68;
const MAX_BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 3;

export function BarChart(props: Props): ReactElement {
  const { bars, valueUnit, labelUnit, summary, color, height = 160, testID } = props;
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const xAxis: Axis = {
    domain: [-0.5, bars.length - 0.5],
    ticks: bars.map(({ label }, index) => ({ value: index, label })),
    unit: labelUnit,
  };
  const yAxis = createValueAxis({
    values: [0, ...bars.map(({ value }) => value)],
    formatTick: formatNumber,
    unit: valueUnit,
  });

  return (
    <ChartFrame xAxis={xAxis} yAxis={yAxis} height={height} summary={summary} testID={testID}>
      {(plot) => {
        const barWidth = Math.min(MAX_BAR_WIDTH, (plot.toX(1) - plot.toX(0)) * BAR_WIDTH_FRACTION);
        return bars.map(({ value }, index) => {
          if (value === 0) return null;
          const barHeight = Math.max(MIN_BAR_HEIGHT, plot.bottom - plot.toY(value));
          return (
            <Rect
              key={index}
              x={plot.toX(index) - barWidth / 2}
              y={plot.bottom - barHeight}
              width={barWidth}
              height={barHeight}
              rx={BAR_RADIUS}
              fill={color ?? colors.accent}
              testID={testID && `${testID}-bar`}
            />
          );
        });
      }}
    </ChartFrame>
  );
}
