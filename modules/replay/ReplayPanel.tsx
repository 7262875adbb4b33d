import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { ProfilePlot } from '@/components/charts/ProfilePlot';
import { AppText } from '@/components/ui/AppText';
import { BottomPanel } from '@/components/ui/BottomPanel';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';
import type { FlightEvent } from '@/types/track';

import { PlaybackControls } from './PlaybackControls';
import { usePlayback } from './playbackStore';
import type { ReplayTrack } from './replayTrack';
import { ScrubBar } from './ScrubBar';

const PROFILE_HEIGHT = { regular: 120, short: 92 };

function CursorTime(): ReactElement {
  const { formatTime } = useFormatter();
  const text = usePlayback(({ time }) => formatTime(time, { hasSeconds: true }).text);
  return (
    <AppText variant="caption" style={styles.time} testID="replay-time">
      {text}
    </AppText>
  );
}

type Props = {
  title: string;
  track: ReplayTrack;
  events: FlightEvent[];
  isFullWidth: boolean;
  onLayout(event: LayoutChangeEvent): void;
};

export function ReplayPanel({ title, track, events, isFullWidth, onLayout }: Props): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <BottomPanel isFullWidth={isFullWidth} onLayout={onLayout} testID="replay-panel">
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText variant="bodyStrong" role="heading" style={styles.title}>
            {title}
          </AppText>
          <CursorTime />
        </View>
        <ProfilePlot
          points={track.points}
          events={events}
          height={isShort ? PROFILE_HEIGHT.short : PROFILE_HEIGHT.regular}
          renderOverlay={(plot) => <ScrubBar track={track} plot={plot} />}
        />
        <PlaybackControls track={track} />
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, userSelect: 'none' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, fontSize: 17 },
  time: { fontVariant: ['tabular-nums'] },
});
