import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CONTROL_SIZE, FONTS } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';
import { useServices } from '@/providers/ServicesContext';
import { useTheme } from '@/providers/ThemeContext';
import type { ChartGap, TileCredit } from '@/services/tiles/vfrCharts';
import type { EdgeInsets, MapCamera, ViewSize } from '@/types/mapScene';

import { getMapScale } from './mapScale';

export const FOOTER_HEIGHT = 22;

const SIDE_MARGIN = 12;
const MAX_SCALE_WIDTH = 130;
const TYPICAL_CREDIT_WIDTH = 170;

/** Estimates the frames of the scale, and of the `lineCount` lines of text opposite it. */
export function getFooterAreas(
  { width, height }: ViewSize,
  insets: EdgeInsets,
  lineCount: number
): LayoutRectangle[] {
  const bottom = height - insets.bottom;
  return [
    {
      x: insets.left + SIDE_MARGIN,
      y: bottom - FOOTER_HEIGHT,
      width: MAX_SCALE_WIDTH,
      height: FOOTER_HEIGHT,
    },
    {
      x: width - insets.right - SIDE_MARGIN - TYPICAL_CREDIT_WIDTH,
      y: bottom - lineCount * FOOTER_HEIGHT,
      width: TYPICAL_CREDIT_WIDTH,
      height: lineCount * FOOTER_HEIGHT,
    },
  ];
}

function ScaleBar({ camera }: { camera: MapCamera }): ReactElement {
  const { colors } = useTheme();
  const { units, formatDistance } = useFormatter();
  const { distanceNm, fractionDigits, width } = getMapScale(camera, units.distance);
  return (
    <View style={[styles.chip, styles.iconChip, { backgroundColor: colors.mapGround }]}>
      <View style={[styles.bar, { width, borderColor: colors.text }]} />
      <AppText style={styles.strongText} testID="map-scale">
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

/** Says why the VFR chart is missing, where its credit would be. */
function ChartGapMessage({ gap }: { gap: ChartGap }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.chip, styles.iconChip, { backgroundColor: colors.surface }]}
      testID="chart-message">
      <Icon name="map-outline" size={13} />
      <AppText style={styles.strongText}>{t(`basemap.chart.${gap}`)}</AppText>
    </View>
  );
}

type Props = {
  camera: MapCamera;
  insets: EdgeInsets;
  credits: TileCredit[];
  chartGap: ChartGap | null;
};

/** The scale and the tile credits, along the bottom of the uncovered map. */
export function MapFooter({ camera, insets, credits, chartGap }: Props): ReactElement {
  const { isWide, isShort } = useWindowLayout();
  // On a phone in landscape, the map's buttons reach down to a second line.
  const avoidsButtons = isWide && isShort && (chartGap !== null || credits.length > 1);
  const frame = {
    bottom: insets.bottom,
    left: insets.left + SIDE_MARGIN,
    right: insets.right + SIDE_MARGIN,
  };
  return (
    <View style={[styles.footer, frame]}>
      <ScaleBar camera={camera} />
      <View style={[styles.credits, avoidsButtons && styles.besideButtons]}>
        {chartGap && <ChartGapMessage gap={chartGap} />}
        {credits.map((credit) => (
          <CreditLink key={credit.url} credit={credit} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingBottom: 4,
    pointerEvents: 'box-none',
  },
  chip: { paddingHorizontal: 5, paddingVertical: 1, borderRadius: 5, opacity: 0.96 },
  iconChip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
  strongText: { flexShrink: 1, fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
  credits: { flex: 1, alignItems: 'flex-end', gap: 2, pointerEvents: 'box-none' },
  besideButtons: { marginRight: CONTROL_SIZE },
  creditText: { fontSize: 10, lineHeight: 15, textAlign: 'right' },
});
