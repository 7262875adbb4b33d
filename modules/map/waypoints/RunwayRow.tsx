import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toMagneticBearing } from '@/aviation/declination';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import type { Runway } from '@/types/airport';

import { useRunwayText } from './useRunwayText';

type Props = PropsWithChildren<{ runway: Runway; declinationDeg: number | null }>;

/** `children` form the second line. */
export function RunwayRow({ runway, declinationDeg, children }: Props): ReactElement {
  const formatRunway = useRunwayText();
  const { colors, isNight } = useTheme();
  const formatter = useFormatter();
  const { endIdent, trueHdg, isHeadingSurveyed } = runway;
  const heading = formatter.formatBearing(toMagneticBearing(trueHdg, declinationDeg), 'magnetic');
  const isEstimate = trueHdg !== null && !isHeadingSurveyed;
  const backgroundColor = isNight ? colors.instrumentDivider : colors.instrument;
  return (
    <View style={styles.row} testID={`runway-${endIdent}`}>
      <View style={[styles.designator, { backgroundColor }]}>
        <AppText variant="bodyStrong" color="onInstrument">
          {endIdent}
        </AppText>
      </View>
      <View style={styles.texts}>
        {/* Two texts wrap between them, where one would split a Japanese word. */}
        <View style={styles.facts}>
          <AppText variant="bodyStrong">{`${isEstimate ? '≈' : ''}${heading.text} ·\u00A0`}</AppText>
          <AppText variant="bodyStrong">{formatRunway(runway)}</AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  designator: { minWidth: 46, alignItems: 'center', padding: 7, borderRadius: 8 },
  facts: { flexDirection: 'row', flexWrap: 'wrap' },
  texts: { flex: 1 },
});
