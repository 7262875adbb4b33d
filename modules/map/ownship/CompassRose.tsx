import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { toRadians } from '@/aviation/angles';
import { FONTS } from '@/constants/theme';
import { usePosition } from '@/modules/position/positionStore';
import { useTheme } from '@/providers/ThemeContext';

import { getOwnshipAnchor, getRoseRadius, type MapFrame } from './cameraAnchor';
import { useCamera } from './cameraStore';
import { selectOwnshipTrueDeg } from './ownshipGeometry';

const LABELS = ['N', '3', '6', 'E', '12', '15', 'S', '21', '24', 'W', '30', '33'];
/** The space outside the ring that the heading index occupies. */
const INDEX_HEIGHT = 12;

type Props = { frame: MapFrame; mapHeadingTrueDeg: number };

/**
 * A magnetic rose around the followed ownship. It is a view over the map, because a native marker
 * of this size would intercept the presses on the symbols beneath it.
 */
export function CompassRose({ frame, mapHeadingTrueDeg }: Props): ReactElement | null {
  const orientation = useCamera((state) => state.orientation);
  const isOwnshipAnchored = useCamera((state) => state.isFollowing && !state.focusPosition);
  const declinationDeg = usePosition((state) => (state.fix ? state.declinationDeg : null));
  const ownshipTrueDeg = usePosition(selectOwnshipTrueDeg);
  const radius = getRoseRadius(frame.clearArea);
  if (!isOwnshipAnchored || declinationDeg === null || radius === null) return null;

  const { x, y } = getOwnshipAnchor(frame.clearArea, orientation);
  const extent = radius + INDEX_HEIGHT;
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
  const extent = radius + INDEX_HEIGHT;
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
  const bandWidth = 28;
  return (
    <Svg {...getSvgFrame(radius)}>
      <Circle
        r={radius - bandWidth / 2}
        fill="none"
        stroke={colors.surface}
        strokeOpacity={0.7}
        strokeWidth={bandWidth}
      />
      <Circle r={radius} fill="none" stroke={colors.text} strokeOpacity={0.6} />
      <Path d={buildTickPath(radius, 5, 4)} stroke={colors.text} strokeOpacity={0.7} />
      <Path d={buildTickPath(radius, 10, 7)} stroke={colors.text} strokeOpacity={0.7} />
      <Path d={buildTickPath(radius, 30, 10)} stroke={colors.text} strokeWidth={1.6} />
      {LABELS.map((label, index) => (
        <Text
          key={label}
          y={23 - radius}
          transform={`rotate(${index * 30})`}
          fill={colors.text}
          fontFamily={FONTS.bold}
          fontSize={12}
          textAnchor="middle">
          {label}
        </Text>
      ))}
    </Svg>
  );
});

const HeadingIndex = memo(function HeadingIndex({ radius }: { radius: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg {...getSvgFrame(radius)}>
      <Path d={`M0 ${-radius}l-7 ${-INDEX_HEIGHT}h14z`} fill={colors.text} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
