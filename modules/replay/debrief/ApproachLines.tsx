import { type ReactElement, useId } from 'react';
import { Circle, ClipPath, Defs, G, Rect } from 'react-native-svg';

import { LineSeries } from '@/components/charts/LineSeries';
import type { Plot } from '@/components/charts/plot';
import type { ChartPoint } from '@/components/charts/series';
import { useTheme } from '@/providers/ThemeContext';

const OTHER_LINE_OPACITY = 0.5;
const GATE_RADIUS = 4.5;

type Props = {
  plot: Plot;
  selectedLine: ChartPoint[];
  otherLines: ChartPoint[][];
  gates: ChartPoint[];
  testID: string;
};

/** The selected approach with its gates, over the others, all cut off at the edge of the plot. */
export function ApproachLines({
  plot,
  selectedLine,
  otherLines,
  gates,
  testID,
}: Props): ReactElement {
  const { colors } = useTheme();
  const clipId = useId();
  const { left, top, right, bottom } = plot;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={left} y={top} width={right - left} height={bottom - top + GATE_RADIUS} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <G opacity={OTHER_LINE_OPACITY}>
          {otherLines.map((points, index) => (
            <LineSeries
              key={index}
              plot={plot}
              points={points}
              color={colors.secondaryText}
              width={1.2}
              testID={`${testID}-other`}
            />
          ))}
        </G>
        <LineSeries
          plot={plot}
          points={selectedLine}
          color={colors.accent}
          width={3}
          testID={`${testID}-selected`}
        />
        {gates.map(({ x, y }, index) =>
          y === null ? null : (
            <Circle
              key={index}
              cx={plot.toX(x)}
              cy={plot.toY(y)}
              r={GATE_RADIUS}
              fill={colors.surface}
              stroke={colors.accent}
              strokeWidth={2.5}
            />
          )
        )}
      </G>
    </>
  );
}
