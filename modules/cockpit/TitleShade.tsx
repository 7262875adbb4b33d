import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useScenePalette } from './scenePalette';

const FADE_HEIGHT = 90;

type Props = { width: number; height: number };

/** Darkens the top of the scene, so that the status bar and the title are legible at any pitch. */
export function TitleShade({ width, height }: Props): ReactElement {
  const { zenith } = useScenePalette();
  const id = useId();
  const size = { width, height: height + FADE_HEIGHT };
  return (
    <Svg {...size} style={styles.shade}>
      <Defs>
        <LinearGradient id={id} x1={0} x2={0} y1={0} y2={1}>
          <Stop offset={0} stopColor={zenith} stopOpacity={0.95} />
          <Stop offset={height / size.height} stopColor={zenith} stopOpacity={0.62} />
          <Stop offset={1} stopColor={zenith} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect {...size} fill={`url(#${id})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: 0, left: 0 },
});
