import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { AirspaceCoverageNotice } from '@/modules/map/airspace/AirspaceCoverageNotice';
import { AirspaceWarningBanner } from '@/modules/map/airspace/AirspaceWarningBanner';
import { useCamera } from '@/modules/map/ownship/cameraStore';
import { SearchPill } from '@/modules/map/waypoints/SearchPill';
import { GpsStatusNotice } from '@/modules/position/GpsStatusNotice';
import { RecordingProblemNotice } from '@/modules/recording/RecordingProblemNotice';

import type { MapMode } from './mapMode';
import { OVERLAY_GAP } from './MapOverlayLayout';
import { useMapNavigation } from './useMapNavigation';

type Props = { mode: MapMode; onChangeMode(mode: MapMode): void };

/**
 * An airspace warning shows in every mode, and replaces the search pill. In a short window a notice
 * does too. Direct-To in the toolbar still leads to the search and the nearest airports.
 */
export function MapBanners({ mode, onChangeMode }: Props): ReactElement {
  const { isShort } = useWindowLayout();
  const [warningHeight, setWarningHeight] = useState(0);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const isFlightMode = mode.kind === 'flight';
  const hasWarning = warningHeight > 0;
  const hasNotice = noticesHeight > 0;
  return (
    <>
      <View
        onLayout={({ nativeEvent }) => setWarningHeight(nativeEvent.layout.height)}
        style={hasWarning && styles.spaced}
        testID="map-warning-slot">
        <AirspaceWarningBanner />
      </View>
      {isFlightMode && !hasWarning && !(isShort && hasNotice) && (
        <View style={styles.spaced}>
          <SearchPill
            onOpenSearch={() => onChangeMode({ kind: 'search', rowAction: 'showDetails' })}
            onOpenNearest={() => onChangeMode({ kind: 'nearest' })}
          />
        </View>
      )}
      {isFlightMode && (
        <ScrollView alwaysBounceVertical={false} style={styles.scrollArea}>
          <View
            onLayout={({ nativeEvent }) => setNoticesHeight(nativeEvent.layout.height)}
            style={[styles.notices, hasNotice && styles.spaced]}>
            <GpsStatusNotice />
            <RecordingProblemNotice />
            <CoverageNotice />
          </View>
        </ScrollView>
      )}
    </>
  );
}

function CoverageNotice(): ReactElement {
  const navigation = useMapNavigation();
  const center = useCamera((state) => state.camera.center);
  return (
    <AirspaceCoverageNotice
      center={center}
      onImport={() => navigation.navigate('AirspaceSettings')}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: OVERLAY_GAP },
  // The opposite margins keep the scroll area from clipping the shadows of the notices.
  scrollArea: { flexGrow: 0, flexShrink: 1, marginHorizontal: -OVERLAY_GAP },
  notices: { gap: OVERLAY_GAP, marginHorizontal: OVERLAY_GAP },
});
