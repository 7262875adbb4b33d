import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CONTROL_SIZE } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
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
 * An airspace warning shows in every mode, and replaces the search pill. In a short window a notice
 * does too. The Nearest button then stands where the pill had its chip.
 */
export function MapBanners({ mode, onChangeMode }: Props): ReactElement {
  const navigation = useMapNavigation();
  const { isShort } = useWindowLayout();
  const hasWarning = useAirspaceStatus(selectHasWarning);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const isFlightMode = mode.kind === 'flight';
  const hasNotice = isFlightMode && noticesHeight > 0;
  const isPillReplaced = hasWarning || (isShort && hasNotice);
  const hasNearestButton = isPillReplaced && mode.kind !== 'nearest';
  const openNearest = (): void => onChangeMode(NEAREST_MODE);
  return (
    <View style={[styles.banners, hasNearestButton && styles.bannersWithButton]}>
      {hasWarning && (
        <View style={styles.spaced}>
          <AirspaceWarningBanner />
        </View>
      )}
      {isFlightMode && !isPillReplaced && (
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
            style={[styles.notices, hasNotice && styles.spaced]}
            testID="map-notices">
            <GpsStatusNotice />
            <RecordingProblemNotice />
            <AirspaceCoverageNotice onImport={() => navigation.navigate('AirspaceSettings')} />
          </View>
        </ScrollView>
      )}
      {hasNearestButton && (
        <View style={styles.nearest}>
          <NearestButton onPress={openNearest} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { flexShrink: 1, pointerEvents: 'box-none' },
  bannersWithButton: {
    minHeight: CONTROL_SIZE + OVERLAY_GAP,
    paddingRight: CONTROL_SIZE + OVERLAY_GAP,
  },
  nearest: { position: 'absolute', top: 0, right: 0 },
  spaced: { marginBottom: OVERLAY_GAP },
  // The opposite margins keep the scroll area from clipping the shadows of the notices.
  scrollArea: { flexGrow: 0, flexShrink: 1, marginHorizontal: -OVERLAY_GAP },
  notices: { gap: OVERLAY_GAP, marginHorizontal: OVERLAY_GAP },
});
