import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useTheme } from '@/providers/ThemeContext';

import type { Axis } from './axes';
import { ChartLabel } from './ChartLabel';
import { type ChartAxes, createPlot, LABEL_GAP, type Plot, selectVisibleTicks } from './plot';

const UNIT_Y = 7;
const X_LABEL_OFFSET = 14;
const TABLET_HEIGHT_FACTOR = 1.35;

type VerticalLabelsProps = {
  axis: Axis;
  toY: Plot['toY'];
  x: number;
  anchor: 'start' | 'end';
};

function VerticalLabels({ axis, toY, x, anchor }: VerticalLabelsProps): ReactElement[] {
  return axis.ticks.map(({ value, label }) => (
    <ChartLabel key={value} text={label} x={x} y={toY(value)} anchor={anchor} />
  ));
}

type UnitLabelProps = { axis: Axis; x: number; y: number; anchor: 'start' | 'end' };

function UnitLabel({ axis: { unit, color }, ...position }: UnitLabelProps): ReactElement | null {
  return unit ? <ChartLabel text={unit} color={color} isStrong {...position} /> : null;
}

type Props = ChartAxes & {
  /** On a phone. The chart is taller on a tablet. */
  height: number;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  /** Returns the SVG elements of the series. */
  children(plot: Plot): ReactNode;
  /** Returns views that are positioned over the drawing, such as a cursor. */
  renderOverlay?(plot: Plot): ReactNode;
  testID?: string;
};

/** Draws the grid, axes and units around its series, as wide as its parent. */
export function ChartFrame(props: Props): ReactElement {
  const { xAxis, yAxis, rightYAxis, summary, children, renderOverlay, testID } = props;
  const { colors } = useTheme();
  const { isWide, isShort } = useWindowLayout();
  const height =
    isWide && !isShort ? Math.round(props.height * TABLET_HEIGHT_FACTOR) : props.height;
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  // Until the first layout, the chart assumes that it fills a card.
  const width = measuredWidth ?? Math.min(windowWidth, MAX_CONTENT_WIDTH) - 4 * PAGE_MARGIN;
  const plot = createPlot(props, { width, height });
  const xLabelY = plot.bottom + X_LABEL_OFFSET;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setMeasuredWidth(layout.width);
  }

  return (
    <View onLayout={handleLayout} style={{ height }}>
      <View accessible role="img" accessibilityLabel={summary} testID={testID}>
        <Svg width="100%" height={height}>
          {yAxis.ticks.map(({ value }) => {
            const y = plot.toY(value);
            return (
              <Line
                key={value}
                x1={plot.left}
                x2={plot.right}
                y1={y}
                y2={y}
                stroke={colors.divider}
              />
            );
          })}
          {children(plot)}
          <VerticalLabels axis={yAxis} toY={plot.toY} x={plot.left - LABEL_GAP} anchor="end" />
          <UnitLabel axis={yAxis} x={0} y={UNIT_Y} anchor="start" />
          {rightYAxis && (
            <>
              <VerticalLabels
                axis={rightYAxis}
                toY={plot.toRightY}
                x={plot.right + LABEL_GAP}
                anchor="start"
              />
              <UnitLabel axis={rightYAxis} x={width} y={UNIT_Y} anchor="end" />
            </>
          )}
          {selectVisibleTicks(xAxis, plot, width).map(({ value, label }) => (
            <ChartLabel key={value} text={label} x={plot.toX(value)} y={xLabelY} />
          ))}
          <UnitLabel axis={xAxis} x={width} y={xLabelY} anchor="end" />
        </Svg>
      </View>
      {renderOverlay?.(plot)}
    </View>
  );
}
