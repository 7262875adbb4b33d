import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeContext';

import { CompassFace } from './CompassFace';

type Props = {
  /** The dial shrinks below this where its row lacks room. */
  size: number;
  /** The first runway is drawn on top. All directions use the same north. */
  runwayHeadingsDeg: number[];
  windFromDeg: number | null;
};

/** A north-up compass with runways and the arrow of the wind. */
export function WindDial({ size, runwayHeadingsDeg, windFromDeg }: Props): ReactElement {
  const { colors, isNight } = useTheme();
  const [mainHeadingDeg, ...otherHeadingsDeg] = runwayHeadingsDeg;
  const runway = { x: -6.5, y: -27, width: 13, height: 54, rx: 2 };
  return (
    <View style={[styles.dial, { width: size, height: size }]} aria-hidden>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        <CompassFace northFontSize={11} />
        {otherHeadingsDeg.map((headingDeg, index) => (
          <Rect key={index} {...runway} fill={colors.divider} transform={`rotate(${headingDeg})`} />
        ))}
        {mainHeadingDeg !== undefined && (
          <G transform={`rotate(${mainHeadingDeg})`}>
            <Rect {...runway} fill={isNight ? colors.secondaryText : colors.instrument} />
            <Line
              y1={-20}
              y2={22}
              stroke={colors.background}
              strokeWidth={1.5}
              strokeDasharray="5 4"
            />
          </G>
        )}
        {windFromDeg !== null && (
          <Path
            d="M0 -28 L8.5 -48 L0 -43 L-8.5 -48 Z"
            fill={colors.accent}
            stroke={colors.surface}
            strokeLinejoin="round"
            transform={`rotate(${windFromDeg})`}
            testID="wind-arrow"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flexShrink: 1 },
});
