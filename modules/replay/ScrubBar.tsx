import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';

import { interpolate } from '@/aviation/math';
import type { Plot } from '@/components/charts/plot';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';

import { usePlayback, usePlaybackStore } from './playbackStore';
import type { ReplayTrack } from './replayTrack';
import { useBalloonText } from './useBalloonText';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 40;
const THUMB_SIZE = 18;
const BAR_HEIGHT = 4;

type Props = { track: ReplayTrack; plot: Plot };

/** The cursor over the profile. A touch anywhere on the profile moves it. */
export function ScrubBar({ track: { startedAt, endedAt }, plot }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatter();
  const time = usePlayback((state) => state.time);
  const { seekTo, setScrubbing } = usePlaybackStore().getState();
  const balloonText = useBalloonText();
  // `locationX` is unreliable on Android once the finger leaves the view, so moves use `pageX`.
  const originPageX = useRef(0);

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    const x = nativeEvent.pageX - originPageX.current;
    seekTo(interpolate(startedAt, endedAt, (x - plot.left) / (plot.right - plot.left)));
  }

  /** Returns true, which stops the panel's native scroll view from taking over the touch. */
  function handleGrant(event: GestureResponderEvent): boolean {
    originPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setScrubbing(true);
    handleMove(event);
    return true;
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepMs = (endedAt - startedAt) / ACCESSIBILITY_STEP_COUNT;
    seekTo(time + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs));
  }

  const x = plot.toX(time);
  const fill = { backgroundColor: colors.accent };
  const barFrame = { left: plot.left, top: plot.bottom - BAR_HEIGHT / 2 };
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={t('replay.scrubBar')}
      aria-valuetext={`${formatTime(time, { hasSeconds: true }).text}, ${balloonText}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={() => setScrubbing(false)}
      onResponderTerminate={() => setScrubbing(false)}
      style={StyleSheet.absoluteFill}
      testID="scrub-bar">
      <View style={styles.drawing}>
        <View
          style={[
            styles.bar,
            barFrame,
            { width: plot.right - plot.left, backgroundColor: colors.divider },
          ]}
        />
        <View style={[styles.bar, barFrame, fill, { width: x - plot.left }]} />
        <View
          style={[styles.cursor, fill, { left: x, top: plot.top, height: plot.bottom - plot.top }]}
        />
        <View style={[styles.thumb, fill, { left: x, top: plot.bottom }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, pointerEvents: 'none' },
  bar: { position: 'absolute', height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  cursor: { position: 'absolute', width: 2, marginLeft: -1 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    margin: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
  },
});
