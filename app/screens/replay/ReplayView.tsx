import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/ui/RoundButton';
import { SIDE_PANEL_WIDTH } from '@/constants/theme';
import { getFlightTitle } from '@/modules/logbook/flightLabels';
import { FOOTER_HEIGHT } from '@/modules/map/MapFooter';
import { StatusBarScrim } from '@/modules/map/StatusBarScrim';
import { ReplayPanel } from '@/modules/replay/ReplayPanel';
import type { ReplayTrack } from '@/modules/replay/replayTrack';
import { TrackLegend } from '@/modules/replay/TrackLegend';
import { useReplayCamera } from '@/modules/replay/useReplayCamera';
import type { Flight } from '@/types/flight';
import type { ViewSize } from '@/types/mapScene';
import type { EpochMs } from '@/types/time';

import { ReplayMap } from './ReplayMap';

const MARGIN = 12;
/** Used until the first layout, so that the map opens close to its final camera. */
const ESTIMATED_HEADER_HEIGHT = 59;
const ESTIMATED_PANEL_HEIGHT = 240;

type Props = { flight: Flight; track: ReplayTrack; startAt?: EpochMs; onBack(): void };

export function ReplayView({ flight, track, startAt, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const [size, setSize] = useState<ViewSize>({ width: window.width, height: window.height });
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [panelSize, setPanelSize] = useState<ViewSize>({
    width: SIDE_PANEL_WIDTH,
    height: ESTIMATED_PANEL_HEIGHT + safeArea.bottom,
  });
  const isLandscape = size.width > size.height;

  const insets = useMemo(
    () =>
      isLandscape
        ? { ...safeArea, left: safeArea.left + MARGIN + panelSize.width }
        : { ...safeArea, top: safeArea.top + MARGIN + headerHeight, bottom: panelSize.height },
    [isLandscape, safeArea, headerHeight, panelSize]
  );
  const camera = useReplayCamera(track, size, insets, startAt);
  const airportIdents = [flight.fromIdent, flight.toIdent].filter((ident) => ident !== null);
  const headerFrame = {
    top: safeArea.top + MARGIN,
    left: safeArea.left + MARGIN,
    width: isLandscape ? panelSize.width : Math.min(size.width - 2 * MARGIN, SIDE_PANEL_WIDTH),
  };
  const fitButtonFrame = {
    right: insets.right + MARGIN,
    bottom: insets.bottom + FOOTER_HEIGHT + MARGIN,
  };

  return (
    <View style={styles.screen} testID="replay-screen">
      <ReplayMap
        track={track}
        airportIdents={airportIdents}
        camera={camera}
        insets={insets}
        onSizeChange={setSize}
      />
      <StatusBarScrim />
      <View
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        style={[styles.header, headerFrame]}>
        <RoundButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack}
          isFloating
          testID="back"
        />
        <TrackLegend ranges={track.ranges} />
      </View>
      {!camera.isFitted && (
        <View style={[styles.fitButton, fitButtonFrame]}>
          <RoundButton
            icon="scan-outline"
            label={t('replay.fit')}
            onPress={camera.fitTrack}
            isFloating
            testID="replay-fit"
          />
        </View>
      )}
      <ReplayPanel
        title={getFlightTitle(flight, t)}
        track={track}
        events={flight.events}
        isFullWidth={!isLandscape}
        onLayout={({ nativeEvent }) => setPanelSize(nativeEvent.layout)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
  fitButton: { position: 'absolute' },
});
