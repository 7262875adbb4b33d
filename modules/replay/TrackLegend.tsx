import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LOGGED_ALTITUDE_STEP } from '@/constants/precision';
import { useFormatter } from '@/providers/FormatterContext';
import type { Quantity } from '@/services/formatting/quantity';

import { createColorRamp, type TrackRanges, type ValueRange } from './trackColors';
import { useTrackPalette } from './useTrackLayer';

type ScaleProps = {
  label: string;
  stops: string[];
  range: ValueRange | null;
  formatValue(value: number): Quantity;
  testID: string;
};

function Scale({ label, stops, range, formatValue, testID }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const { unknown } = useTrackPalette();
  const rampColors = range ? createColorRamp(stops) : [unknown];
  const limitTexts = range
    ? [formatValue(range.min).value, formatValue(range.max).text]
    : [t('charts.notRecorded')];
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${limitTexts.join(' – ')}`}
      style={styles.scale}
      testID={testID}>
      <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <View style={styles.ramp}>
        {rampColors.map((color, level) => (
          <View key={level} style={[styles.swatch, { backgroundColor: color }]} />
        ))}
      </View>
      <View style={styles.limits}>
        {limitTexts.map((text, index) => (
          <AppText key={index} variant="caption" style={styles.limit}>
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

type Props = { ranges: TrackRanges };

export function TrackLegend({ ranges }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAltitude, formatSpeed } = useFormatter();
  const palette = useTrackPalette();
  return (
    <Card isFloating style={styles.card}>
      <Scale
        label={t('charts.altitude')}
        stops={palette.altitude}
        range={ranges.altitudeFt}
        formatValue={(altitudeFt) => formatAltitude(altitudeFt, LOGGED_ALTITUDE_STEP)}
        testID="legend-altitude"
      />
      <Scale
        label={t('charts.speed')}
        stops={palette.speed}
        range={ranges.speedKt}
        formatValue={formatSpeed}
        testID="legend-speed"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', gap: 14, paddingHorizontal: 12, paddingVertical: 8 },
  scale: { flex: 1, gap: 3 },
  ramp: { height: 7, flexDirection: 'row', overflow: 'hidden', borderRadius: 4 },
  swatch: { flex: 1, marginRight: -0.5 },
  limits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 4 },
  limit: { fontSize: 11, lineHeight: 15 },
});
