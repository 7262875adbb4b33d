import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW, FONTS, RADIUS } from '@/constants/theme';
import { useFormatter } from '@/providers/FormatterContext';
import { useServices } from '@/providers/ServicesContext';
import { useTheme } from '@/providers/ThemeContext';
import type { ChartGap, TileCredit } from '@/services/tiles/vfrCharts';
import type { EdgeInsets, MapCamera } from '@/types/mapScene';

import { getMapScale } from './mapScale';

export const FOOTER_HEIGHT = 22;

const SIDE_MARGIN = 12;

function ScaleBar({ camera }: { camera: MapCamera }): ReactElement {
  const { colors } = useTheme();
  const { units, formatDistance } = useFormatter();
  const { distanceNm, fractionDigits, width } = getMapScale(camera, units.distance);
  return (
    <View style={[styles.chip, styles.scale, { backgroundColor: colors.mapGround }]}>
      <View style={[styles.bar, { width, borderColor: colors.text }]} />
      <AppText style={styles.scaleText} testID="map-scale">
        {formatDistance(distanceNm, fractionDigits).text}
      </AppText>
    </View>
  );
}

function CreditLink({ credit }: { credit: TileCredit }): ReactElement {
  const { colors } = useTheme();
  const { device } = useServices();
  return (
    <Touchable
      role="link"
      onPress={() => device.openUrl(credit.url)}
      style={[styles.chip, { backgroundColor: colors.mapGround }]}>
      <AppText color="secondaryText" style={styles.creditText}>
        {credit.text}
      </AppText>
    </Touchable>
  );
}

function ChartGapMessage({ gap }: { gap: ChartGap }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.message, { backgroundColor: colors.surface }]}
      testID="chart-message">
      <Icon name="map-outline" size={16} />
      <AppText variant="captionStrong" style={styles.messageText}>
        {t(`basemap.chart.${gap}`)}
      </AppText>
    </View>
  );
}

type Props = {
  camera: MapCamera;
  insets: EdgeInsets;
  credits: TileCredit[];
  chartGap: ChartGap | null;
};

/** The scale, the tile credits and the chart message, along the bottom of the uncovered map. */
export function MapFooter({ camera, insets, credits, chartGap }: Props): ReactElement {
  const frame = {
    bottom: insets.bottom,
    left: insets.left + SIDE_MARGIN,
    right: insets.right + SIDE_MARGIN,
  };
  return (
    <View style={[styles.footer, frame]}>
      {chartGap && <ChartGapMessage gap={chartGap} />}
      <View style={styles.row}>
        <ScaleBar camera={camera} />
        <View style={styles.credits}>
          {credits.map((credit) => (
            <CreditLink key={credit.url} credit={credit} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', gap: 6, paddingBottom: 4, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, pointerEvents: 'box-none' },
  chip: { paddingHorizontal: 5, paddingVertical: 1, borderRadius: 5, opacity: 0.92 },
  scale: { flexDirection: 'row', alignItems: 'center', gap: 5, pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
  scaleText: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
  credits: { flex: 1, alignItems: 'flex-end', gap: 2, pointerEvents: 'box-none' },
  creditText: { fontSize: 10, lineHeight: 15, textAlign: 'right' },
  message: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.panel,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  messageText: { flexShrink: 1 },
});
