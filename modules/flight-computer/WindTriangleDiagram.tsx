import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { toDegrees, toRadians } from '@/aviation/angles';
import type { WindTriangle } from '@/aviation/flight-computer/wind';
import { CompassFace } from '@/components/CompassFace';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/providers/ThemeContext';

import { useDiagramSize } from './useDiagramSize';

const SIDE_COLORS = { heading: 'text', track: 'accent', wind: 'airspace' } as const;
const SIDES = ['heading', 'track', 'wind'] as const;
/** In the units of the compass face, whose radius is 46. */
const TRIANGLE_RADIUS = 35;
const ARROWHEAD_LENGTH = 6;

type Point = { x: number; y: number };
type Props = { triangle: WindTriangle | null };

function toPoint(bearingDeg: number, length: number): Point {
  const angle = toRadians(bearingDeg);
  return { x: length * Math.sin(angle), y: -length * Math.cos(angle) };
}

/** Returns the origin and the ends of the air and ground vectors, centred and scaled to fit. */
function layOutCorners({ headingDeg, tasKt, trackDeg, groundSpeedKt }: WindTriangle): Point[] {
  const corners = [{ x: 0, y: 0 }, toPoint(headingDeg, tasKt), toPoint(trackDeg, groundSpeedKt)];
  const getMiddle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const centerX = getMiddle(corners.map(({ x }) => x));
  const centerY = getMiddle(corners.map(({ y }) => y));
  const radius = Math.max(...corners.map(({ x, y }) => Math.hypot(x - centerX, y - centerY)));
  const scale = TRIANGLE_RADIUS / radius;
  return corners.map(({ x, y }) => ({ x: (x - centerX) * scale, y: (y - centerY) * scale }));
}

function Arrow({ from, to, color }: { from: Point; to: Point; color: string }): ReactElement {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const angleDeg = toDegrees(Math.atan2(to.y - from.y, to.x - from.x));
  const headLength = Math.min(ARROWHEAD_LENGTH, length);
  return (
    <G
      transform={`translate(${from.x.toFixed(2)} ${from.y.toFixed(2)}) rotate(${angleDeg.toFixed(2)})`}>
      <Line x2={length - headLength} stroke={color} strokeWidth={1.6} />
      <Path d={`M${length.toFixed(2)} 0 l${(-headLength).toFixed(2)} -2.8 v5.6 Z`} fill={color} />
    </G>
  );
}

export function WindTriangleDiagram({ triangle }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = useDiagramSize();
  const [origin, airEnd, groundEnd] = triangle ? layOutCorners(triangle) : [];
  return (
    <View style={{ width: size }} aria-hidden>
      <Svg width={size} height={size} viewBox="-48 -48 96 96">
        <CompassFace northFontSize={7} />
        {triangle && (
          <G testID="wind-triangle">
            <Arrow from={origin} to={airEnd} color={colors[SIDE_COLORS.heading]} />
            <Arrow from={origin} to={groundEnd} color={colors[SIDE_COLORS.track]} />
            <Arrow from={airEnd} to={groundEnd} color={colors[SIDE_COLORS.wind]} />
            <Circle cx={origin.x} cy={origin.y} r={2} fill={colors.text} />
          </G>
        )}
      </Svg>
      <View style={styles.legend}>
        {SIDES.map((side) => (
          <AppText
            key={side}
            variant="captionStrong"
            color={SIDE_COLORS[side]}
            style={styles.legendLabel}>
            {t(`flightComputer.legend.${side}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 10 },
  legendLabel: { fontSize: 12 },
});
