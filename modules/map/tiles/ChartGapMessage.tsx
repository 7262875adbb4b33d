import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FLOATING_SHADOW, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';
import type { ChartGap } from '@/services/tiles/vfrCharts';
import type { EdgeInsets } from '@/types/mapScene';

const MARGIN = 12;

type Props = { gap: ChartGap; insets: EdgeInsets };

/** Says why the VFR chart is missing, in the top left corner of the uncovered map. */
export function ChartGapMessage({ gap, insets }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const frame = { top: insets.top + MARGIN, left: insets.left + MARGIN };
  return (
    <View
      aria-live="polite"
      style={[styles.message, frame, { backgroundColor: colors.surface }]}
      testID="chart-message">
      <Icon name="map-outline" size={16} />
      <AppText variant="captionStrong" style={styles.text}>
        {t(`basemap.chart.${gap}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '70%',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.panel,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
