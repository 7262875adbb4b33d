import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Plot } from './plot';
import type { ChartPoint } from './series';

type Props = {
  plot: Plot;
  points: ChartPoint[];
  color: string;
  axis?: 'left' | 'right';
  width?: number;
  /** Tints the area below the line. */
  isFilled?: boolean;
  isDashed?: boolean;
  testID?: string;
};

const FILL_OPACITY = 0.16;
const DASH_PATTERN = [5, 5];

function isDefined({ y }: ChartPoint): boolean {
  return y !== null;
}

/** A line inside a `ChartFrame`. A value between two gaps shows as a dot. */
export function LineSeries(props: Props): ReactElement {
  const { plot, points, color, axis = 'left', width = 2, isFilled, isDashed, testID } = props;
  const toY = axis === 'left' ? plot.toY : plot.toRightY;
  const getX = ({ x }: ChartPoint): number => plot.toX(x);
  const getY = ({ y }: ChartPoint): number => toY(y ?? 0);
  return (
    <>
      {isFilled && (
        <Path
          d={area(getX, plot.bottom, getY).defined(isDefined)(points) ?? ''}
          fill={color}
          fillOpacity={FILL_OPACITY}
        />
      )}
      <Path
        d={line(getX, getY).defined(isDefined)(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeDasharray={isDashed ? DASH_PATTERN : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
        testID={testID}
      />
    </>
  );
}
