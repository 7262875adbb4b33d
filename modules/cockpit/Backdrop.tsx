import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Lens } from '@/aviation/perspective/projection';

import { useScenePalette } from './scenePalette';

type Props = { lens: Lens; horizonY: number };

/** Sky and ground. A separate drawing, so that a frame does not repaint the gradients. */
export function Backdrop({ lens, horizonY }: Props): ReactElement {
  const palette = useScenePalette();
  const id = useId();
  const { width, height, focalLength } = lens;
  const groundTop = Math.max(horizonY, 0);
  const vertical = { gradientUnits: 'userSpaceOnUse', x1: 0, x2: 0 } as const;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient
          id={`${id}sky`}
          {...vertical}
          y1={horizonY}
          y2={horizonY - focalLength * 0.55}>
          <Stop offset={0} stopColor={palette.skyHaze} />
          <Stop offset={0.45} stopColor={palette.sky} />
          <Stop offset={1} stopColor={palette.zenith} />
        </LinearGradient>
        <LinearGradient id={`${id}ground`} {...vertical} y1={horizonY} y2={height}>
          <Stop offset={0} stopColor={palette.groundHaze} />
          <Stop offset={0.3} stopColor={palette.ground} />
          <Stop offset={1} stopColor={palette.nadir} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={groundTop} fill={`url(#${id}sky)`} />
      <Rect y={groundTop} width={width} height={height} fill={`url(#${id}ground)`} />
      <Line x2={width} y1={horizonY} y2={horizonY} stroke={palette.line} strokeWidth={1.5} />
    </Svg>
  );
}
