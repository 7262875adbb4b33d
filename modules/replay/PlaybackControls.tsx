import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MS_PER_MINUTE } from '@/constants/time';
import { useFormatter } from '@/providers/FormatterContext';

import { PLAYBACK_RATES, usePlayback, usePlaybackStore } from './playbackStore';
import type { ReplayTrack } from './replayTrack';
import { usePlaybackTimer } from './usePlaybackTimer';

const RATE_OPTIONS = PLAYBACK_RATES.map((rate) => ({ value: rate, label: `×${rate}` }));

type Props = { track: ReplayTrack };

function ElapsedTime({ track: { startedAt, endedAt } }: Props): ReactElement {
  const { formatHoursMinutes } = useFormatter();
  const elapsedMin = usePlayback(({ time }) => Math.floor((time - startedAt) / MS_PER_MINUTE));
  const totalMin = Math.floor((endedAt - startedAt) / MS_PER_MINUTE);
  return (
    <AppText variant="caption" style={styles.elapsed} testID="replay-elapsed">
      {[elapsedMin, totalMin].map(formatHoursMinutes).join(' / ')}
    </AppText>
  );
}

export function PlaybackControls({ track }: Props): ReactElement {
  const { t } = useTranslation();
  const isPlaying = usePlayback((state) => state.isPlaying);
  const rate = usePlayback((state) => state.rate);
  const { togglePlaying, setRate } = usePlaybackStore().getState();
  usePlaybackTimer();
  return (
    <View style={styles.row}>
      <RoundButton
        icon={isPlaying ? 'pause' : 'play'}
        variant="primary"
        label={t(isPlaying ? 'replay.pause' : 'replay.play')}
        onPress={togglePlaying}
        testID="replay-play"
      />
      <ElapsedTime track={track} />
      <SegmentedControl
        options={RATE_OPTIONS}
        value={rate}
        onChange={setRate}
        label={t('replay.rate')}
        style={styles.rates}
        testID="replay-rate"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  elapsed: { flex: 1, fontSize: 12, fontVariant: ['tabular-nums'] },
  rates: { width: 150 },
});
