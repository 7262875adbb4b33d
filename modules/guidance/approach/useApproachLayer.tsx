import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FINAL_LENGTH_NM, getCentrelinePoint } from '@/aviation/approach/glidepath';
import { convertToBaseUnit } from '@/aviation/units';
import { AppText } from '@/components/ui/AppText';
import { FONTS, RADIUS, type ThemeColors } from '@/constants/theme';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import type { Formatter } from '@/services/formatting/Formatter';
import type { MapLayer, MapMarker } from '@/types/mapScene';
import type { Approach } from '@/types/navigation';

import { useActiveNav } from '../activeNavStore';
import { selectApproach } from './guidanceStore';

const LAYER_ID = 'approach';
/** In the pilot's distance unit. */
const MARK_DISTANCES = [2, 5, 10, 15];
const MARK_SIZE = { width: 48, height: 20 };

function createDistanceMark(
  approach: Approach,
  distance: number,
  { units, formatDistance }: Formatter,
  colors: ThemeColors
): MapMarker {
  const distanceNm = convertToBaseUnit('distance', distance, units.distance);
  const { text } = formatDistance(distanceNm, 0);
  return {
    id: `approach-mark-${distance}`,
    position: getCentrelinePoint(approach, distanceNm),
    ...MARK_SIZE,
    contentKey: `${text} ${colors.course}`,
    content: (
      <View style={[styles.mark, { backgroundColor: colors.surface, borderColor: colors.course }]}>
        <AppText color="course" allowFontScaling={false} style={styles.markText}>
          {text}
        </AppText>
      </View>
    ),
  };
}

/** The extended centreline of the active approach, and marks along it for the map to declutter. */
export function useApproachLayer(): { layer: MapLayer; distanceMarks: MapMarker[] } {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const approach = useActiveNav(selectApproach);
  return useMemo(() => {
    if (approach === null) return { layer: { id: LAYER_ID }, distanceMarks: [] };
    // One point a mile keeps the line on the great circle in the map's projection.
    const points = Array.from({ length: FINAL_LENGTH_NM + 1 }, (_, distanceNm) =>
      getCentrelinePoint(approach, distanceNm)
    );
    const polylines = [
      { id: 'approach-casing', points, color: colors.surface, width: 7 },
      { id: 'approach-centreline', points, color: colors.course, width: 4 },
    ];
    return {
      layer: { id: LAYER_ID, polylines },
      distanceMarks: MARK_DISTANCES.map((distance) =>
        createDistanceMark(approach, distance, formatter, colors)
      ),
    };
  }, [approach, colors, formatter]);
}

const styles = StyleSheet.create({
  mark: {
    ...MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
  markText: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 14 },
});
