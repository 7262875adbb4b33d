import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS } from '@/constants/theme';
import { useFormatter } from '@/providers/FormatterContext';
import { useServices } from '@/providers/ServicesContext';
import { useTheme } from '@/providers/ThemeContext';
import type { TileCredit } from '@/services/tiles/vfrCharts';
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

type Props = {
  camera: MapCamera;
  insets: EdgeInsets;
  credits: TileCredit[];
};

/** The scale and the tile credits, along the bottom of the uncovered map. */
export function MapFooter({ camera, insets, credits }: Props): ReactElement {
  const frame = {
    bottom: insets.bottom,
    left: insets.left + SIDE_MARGIN,
    right: insets.right + SIDE_MARGIN,
  };
  return (
    <View style={[styles.footer, frame]}>
      <ScaleBar camera={camera} />
      <View style={styles.credits}>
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
  scale: { flexDirection: 'row', alignItems: 'center', gap: 5, pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
  scaleText: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
  credits: { flex: 1, alignItems: 'flex-end', gap: 2, pointerEvents: 'box-none' },
  creditText: { fontSize: 10, lineHeight: 15, textAlign: 'right' },
});
