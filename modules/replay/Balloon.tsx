import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/aviation/math';
import { AppText } from '@/components/ui/AppText';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

const BODY_HEIGHT = 36;
const BODY_PADDING = 12;
const TAIL_SIZE = 12;
const CHARACTER_WIDTH = 8.2;
const EDGE_MARGIN = 6;

/** The distance from the aircraft to the top of the balloon. */
export const BALLOON_REACH = 62;

/** A marker is centred on its position, so the frame extends as far below as above. */
export const BALLOON_FRAME = { width: 360, height: 2 * BALLOON_REACH };

/** Returns the horizontal shift that keeps the body between `minX` and `maxX`, and on its tail. */
export function getBalloonShift(text: string, x: number, minX: number, maxX: number): number {
  const halfWidth = (text.length * CHARACTER_WIDTH) / 2 + BODY_PADDING;
  const maxShift = Math.max(0, halfWidth - RADIUS.field - TAIL_SIZE);
  const bodyX = clamp(x, minX + halfWidth + EDGE_MARGIN, maxX - halfWidth - EDGE_MARGIN);
  return Math.round(clamp(bodyX - x, -maxShift, maxShift));
}

type Props = { text: string; shift: number };

export function Balloon({ text, shift }: Props): ReactElement {
  const fill = { backgroundColor: useTheme().colors.text };
  return (
    <View style={styles.frame}>
      <View style={[styles.tail, fill]} />
      <View style={[styles.body, fill, { left: shift }]}>
        <AppText
          variant="bodyStrong"
          color="surface"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.text}
          testID="replay-balloon">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...BALLOON_FRAME, alignItems: 'center' },
  body: {
    height: BODY_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: BODY_PADDING,
    borderRadius: RADIUS.field,
  },
  tail: {
    position: 'absolute',
    top: BODY_HEIGHT - TAIL_SIZE / 2 - 1,
    left: (BALLOON_FRAME.width - TAIL_SIZE) / 2,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    transform: [{ rotate: '45deg' }],
  },
  text: { fontSize: 15, fontVariant: ['tabular-nums'] },
});
