import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { type Frame, PLACE_LABEL_SIZE } from '@/aviation/perspective/frame';
import type { SceneLabel } from '@/aviation/perspective/scenery';
import { FONTS, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { useScenePalette } from './scenePalette';

type Props = { frame: DerivedValue<Frame | null>; label: SceneLabel; kind: 'heading' | 'place' };

/** Text that follows a point of the scene: above it for a heading, and under it for a place. */
export function FrameLabel({ frame, label: { id, text }, kind }: Props): ReactElement {
  const { colors } = useTheme();
  const palette = useScenePalette();
  const positionStyle = useAnimatedStyle(() => {
    const point = frame.get()?.labelPoints[id];
    if (!point) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: point.x }, { translateY: point.y }] };
  });
  const textStyle =
    kind === 'place'
      ? [styles.placeText, { backgroundColor: colors.scrim }]
      : [styles.headingText, { textShadowColor: palette.outline }];
  return (
    <Animated.View style={[styles.label, styles[kind], positionStyle]}>
      <Text allowFontScaling={false} numberOfLines={1} style={[textStyle, { color: palette.line }]}>
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: -PLACE_LABEL_SIZE.width / 2,
    width: PLACE_LABEL_SIZE.width,
    alignItems: 'center',
  },
  heading: { top: -26 },
  place: { top: 7 },
  headingText: {
    fontFamily: FONTS.bold,
    fontSize: 13,
    lineHeight: 16,
    textShadowRadius: 3,
    textShadowOffset: { width: 0, height: 1 },
  },
  placeText: {
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    fontFamily: FONTS.semibold,
    fontSize: 11,
    lineHeight: 17,
  },
});
