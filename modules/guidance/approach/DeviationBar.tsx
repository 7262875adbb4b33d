import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { FULL_SCALE_DOTS } from '@/aviation/approach/glidepath';
import { RADIUS } from '@/constants/theme';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';

import { useGuidance } from './guidanceStore';

const MARK_DOTS = [-2, -1, 1, 2];
const CENTRED_MAX_DOTS = 0.05;
const NEEDLE_TIMING = { duration: 300 };
const DIRECTION_KEYS = {
  lateral: { positive: 'approach.needle.right', negative: 'approach.needle.left' },
  vertical: { positive: 'approach.needle.up', negative: 'approach.needle.down' },
} as const;

type Axis = keyof typeof DIRECTION_KEYS;

type NeedleProps = { axis: Axis; offsetPt: number; size: number; color: string };

function Needle({ axis, offsetPt, size, color }: NeedleProps): ReactElement {
  const { colors } = useTheme();
  const offset = useDerivedValue(() => withTiming(offsetPt, NEEDLE_TIMING));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [axis === 'lateral' ? { translateX: offset.get() } : { translateY: -offset.get() }],
  }));
  const outline = axis === 'lateral' ? 'M1 12 12 3 23 12 12 21Z' : 'M12 1 21 12 12 23 3 12Z';
  return (
    <Animated.View style={offsetStyle} testID={`${axis}-needle`}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={outline} fill={color} stroke={colors.onInstrument} strokeWidth={1.2} />
      </Svg>
    </Animated.View>
  );
}

type Props = { axis: Axis; length: number; thickness: number; testID: string };

/** The needle shows where to fly. Without guidance it is removed, and the scale is crossed out. */
export function DeviationBar({ axis, length, thickness, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const isLateral = axis === 'lateral';
  const dots = useGuidance((guidance) =>
    isLateral ? guidance.lateralNeedleDots : guidance.verticalNeedleDots
  );
  const isAlert = useGuidance((guidance) => !isLateral && guidance.isLowPathAlert);

  const [width, height] = isLateral ? [length, thickness] : [thickness, length];
  const dotSpacing = (length - thickness) / (2 * FULL_SCALE_DOTS);
  const markSize = thickness * 0.36;

  /** Returns the position of a point given along and across the bar, from its centre. */
  function getPoint(alongPt: number, acrossPt: number): { x: number; y: number } {
    const [x, y] = isLateral ? [alongPt, acrossPt] : [acrossPt, alongPt];
    return { x: width / 2 + x, y: height / 2 + y };
  }

  function renderCentreLine(slantPt: number): ReactElement {
    const start = getPoint(-slantPt, -markSize);
    const end = getPoint(slantPt, markSize);
    const line = { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
    return <Line {...line} stroke={colors.onInstrument} strokeWidth={2} strokeLinecap="round" />;
  }

  function describeNeedle(): string {
    if (dots === null) return t('approach.needle.unavailable');
    if (Math.abs(dots) < CENTRED_MAX_DOTS) return t('approach.needle.centred');
    const key = DIRECTION_KEYS[axis][dots > 0 ? 'positive' : 'negative'];
    const count = Math.round(Math.abs(dots) * 10) / 10;
    return t(key, { count, dots: formatNumber(count, Number.isInteger(count) ? 0 : 1) });
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${t(`approach.needle.${axis}`)}: ${describeNeedle()}`}
      style={[styles.bar, { width, height, backgroundColor: colors.scrim }]}
      testID={testID}>
      <Svg width={width} height={height} style={[styles.scale, dots === null && styles.dimmed]}>
        {MARK_DOTS.map((markDots) => {
          const { x, y } = getPoint(markDots * dotSpacing, 0);
          const ring = { cx: x, cy: y, r: thickness * 0.12, strokeWidth: 1.6 };
          return <Circle key={markDots} {...ring} fill="none" stroke={colors.onInstrument} />;
        })}
        {renderCentreLine(dots === null ? markSize : 0)}
        {dots === null && renderCentreLine(-markSize)}
      </Svg>
      {dots !== null && (
        <Needle
          axis={axis}
          offsetPt={dots * dotSpacing}
          size={thickness * 0.8}
          color={isAlert ? colors.caution : colors.courseOnInstrument}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  scale: { position: 'absolute' },
  dimmed: { opacity: 0.5 },
});
