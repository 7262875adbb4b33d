import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { toRadians } from '@/aviation/angles';
import { usePosition } from '@/modules/position/positionStore';
import { useTheme } from '@/providers/ThemeContext';

import {
  getOwnshipAnchor,
  type MapFrame,
  ROSE_BAND_WIDTH,
  ROSE_INDEX_HEIGHT,
} from './cameraAnchor';
import { useCamera } from './cameraStore';
import { selectOwnshipTrueDeg } from './ownshipGeometry';
import { HaloText } from '../symbols/HaloText';

const LABELS = ['N', '3', '6', 'E', '12', '15', 'S', '21', '24', 'W', '30', '33'];

type Props = { frame: MapFrame; radius: number; mapHeadingTrueDeg: number };

/**
 * A magnetic rose around the followed ownship. It is a view over the map, because a native marker
 * of this size would intercept the presses on the symbols beneath it.
 */
export function CompassRose({ frame, radius, mapHeadingTrueDeg }: Props): ReactElement | null {
  const orientation = useCamera((state) => state.orientation);
  const declinationDeg = usePosition((state) => state.declinationDeg);
  const ownshipTrueDeg = usePosition(selectOwnshipTrueDeg);
  if (declinationDeg === null) return null;

  const { x, y } = getOwnshipAnchor(frame.clearArea, orientation);
  const extent = radius + ROSE_INDEX_HEIGHT;
  const getRotatedStyle = (bearingTrueDeg: number): StyleProp<ViewStyle> => [
    styles.layer,
    { left: x - extent, top: y - extent },
    { transform: [{ rotate: `${(bearingTrueDeg - mapHeadingTrueDeg).toFixed(1)}deg` }] },
  ];
  return (
    <>
      <View aria-hidden style={getRotatedStyle(declinationDeg)} testID="compass-rose">
        <CompassCard radius={radius} />
      </View>
      {ownshipTrueDeg !== null && (
        <View aria-hidden style={getRotatedStyle(ownshipTrueDeg)}>
          <HeadingIndex radius={radius} />
        </View>
      )}
    </>
  );
}

function getSvgFrame(radius: number): { width: number; height: number; viewBox: string } {
  const extent = radius + ROSE_INDEX_HEIGHT;
  const size = 2 * extent;
  return { width: size, height: size, viewBox: `${-extent} ${-extent} ${size} ${size}` };
}

function buildTickPath(radius: number, stepDeg: number, length: number): string {
  return Array.from({ length: 360 / stepDeg }, (_, index) => {
    const sin = Math.sin(toRadians(index * stepDeg));
    const cos = Math.cos(toRadians(index * stepDeg));
    return `M${sin * radius} ${cos * radius}l${-sin * length} ${-cos * length}`;
  }).join('');
}

const CompassCard = memo(function CompassCard({ radius }: { radius: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg {...getSvgFrame(radius)}>
      <Circle
        r={radius - ROSE_BAND_WIDTH / 2}
        fill="none"
        stroke={colors.surface}
        strokeOpacity={0.45}
        strokeWidth={ROSE_BAND_WIDTH}
      />
      <Circle r={radius} fill="none" stroke={colors.text} strokeOpacity={0.6} />
      <Path d={buildTickPath(radius, 5, 3)} stroke={colors.text} strokeOpacity={0.7} />
      <Path d={buildTickPath(radius, 10, 6)} stroke={colors.text} strokeOpacity={0.7} />
      <Path d={buildTickPath(radius, 30, 7.5)} stroke={colors.text} strokeWidth={1.6} />
      {LABELS.map((label, index) => (
        <G key={label} transform={`rotate(${index * 30})`}>
          <HaloText x={0} y={ROSE_BAND_WIDTH - 1 - radius} fontSize={12} color={colors.text}>
            {label}
          </HaloText>
        </G>
      ))}
    </Svg>
  );
});

const HeadingIndex = memo(function HeadingIndex({ radius }: { radius: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg {...getSvgFrame(radius)}>
      <Path d={`M0 ${-radius}l-7 ${-ROSE_INDEX_HEIGHT}h14z`} fill={colors.text} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
