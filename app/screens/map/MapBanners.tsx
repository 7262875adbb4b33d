import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AirspaceCoverageNotice } from '@/modules/map/airspace/AirspaceCoverageNotice';
import { selectHasWarning, useAirspaceStatus } from '@/modules/map/airspace/airspaceStatusStore';
import { AirspaceWarningBanner } from '@/modules/map/airspace/AirspaceWarningBanner';
import { NearestButton } from '@/modules/map/waypoints/NearestButton';
import { SearchPill } from '@/modules/map/waypoints/SearchPill';
import { GpsStatusNotice } from '@/modules/position/GpsStatusNotice';
import { RecordingProblemNotice } from '@/modules/recording/RecordingProblemNotice';

import { type MapMode, NEAREST_MODE } from './mapMode';
import { OVERLAY_GAP } from './overlayGeometry';
import { useMapNavigation } from './useMapNavigation';

type Props = { mode: MapMode; onChangeMode(mode: MapMode): void };

/**
 * An airspace warning shows in every mode, and replaces the search pill. The Nearest button then
 * stands where the pill had its chip.
 */
export function MapBanners({ mode, onChangeMode }: Props): ReactElement {
  const navigation = useMapNavigation();
  const hasWarning = useAirspaceStatus(selectHasWarning);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const isFlightMode = mode.kind === 'flight';
  const openNearest = (): void => onChangeMode(NEAREST_MODE);
  return (
    <>
      {hasWarning && (
        <View style={[styles.spaced, styles.warningRow]}>
          <View style={styles.warning}>
            <AirspaceWarningBanner />
          </View>
          {mode.kind !== 'nearest' && <NearestButton onPress={openNearest} />}
        </View>
      )}
      {isFlightMode && !hasWarning && (
        <View style={styles.spaced}>
          <SearchPill
            onOpenSearch={() => onChangeMode({ kind: 'search', rowAction: 'showDetails' })}
            onOpenNearest={openNearest}
          />
        </View>
      )}
      {isFlightMode && (
        <ScrollView alwaysBounceVertical={false} style={styles.scrollArea}>
          <View
            onLayout={({ nativeEvent }) => setNoticesHeight(nativeEvent.layout.height)}
            style={[styles.notices, noticesHeight > 0 && styles.spaced]}>
            {/* First, since on a small phone the later notices may be scrolled out of view. */}
            <AirspaceCoverageNotice onImport={() => navigation.navigate('AirspaceSettings')} />
            <GpsStatusNotice />
            <RecordingProblemNotice />
          </View>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: OVERLAY_GAP },
  warningRow: { flexDirection: 'row', gap: OVERLAY_GAP, pointerEvents: 'box-none' },
  warning: { flex: 1 },
  // The opposite margins keep the scroll area from clipping the shadows of the notices.
  scrollArea: { flexGrow: 0, flexShrink: 1, marginHorizontal: -OVERLAY_GAP },
  notices: { gap: OVERLAY_GAP, marginHorizontal: OVERLAY_GAP },
});
