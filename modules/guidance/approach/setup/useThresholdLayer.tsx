import { useMemo } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { getCentrelinePoint } from '@/aviation/approach/glidepath';
import { getRunwayExtent } from '@/aviation/approach/runwayEnds';
import { useTheme } from '@/providers/ThemeContext';
import type { Runway } from '@/types/airport';
import type { LatLon } from '@/types/geo';
import type { MapLayer, MapPolyline } from '@/types/mapScene';

const MARKER_SIZE = 36;
const FINAL_PREVIEW_NM = 3;

/** The threshold that is being confirmed, with the runway and the final that follow from it. */
export function useThresholdLayer(
  runway: Runway,
  threshold: LatLon,
  courseTrueDeg: number | null
): MapLayer {
  const { colors } = useTheme();
  return useMemo(() => {
    const polylines: MapPolyline[] = [];
    if (courseTrueDeg !== null) {
      const centreline = { threshold, courseTrueDeg };
      const final = [threshold, getCentrelinePoint(centreline, FINAL_PREVIEW_NM)];
      const extent = getRunwayExtent(runway, centreline);
      polylines.push(
        { id: 'threshold-runway', points: extent, color: colors.secondaryText, width: 9 },
        { id: 'threshold-final', points: final, color: colors.accent, width: 3, isDashed: true }
      );
    }
    const center = { cx: MARKER_SIZE / 2, cy: MARKER_SIZE / 2, fill: colors.accent };
    const marker = {
      id: 'threshold',
      position: threshold,
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      contentKey: colors.accent,
      content: (
        <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
          <Circle {...center} r={17} fillOpacity={0.2} stroke={colors.accent} />
          <Circle {...center} r={7} stroke={colors.surface} strokeWidth={2.5} />
        </Svg>
      ),
    };
    return { id: 'threshold', polylines, markers: [marker] };
  }, [runway, threshold, courseTrueDeg, colors]);
}
