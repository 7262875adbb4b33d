import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormatter } from '@/providers/FormatterContext';
import { useServices } from '@/providers/ServicesContext';
import { OPEN_FLIGHTMAPS_URL } from '@/services/tiles/vfrCharts';

import { CHART_OPACITY_CHOICES, useMapLayers } from '../mapLayersStore';

export function ChartOptions(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { device } = useServices();
  const isOnline = useIsOnline();
  const opacity = useMapLayers((state) => state.chartOpacity);
  const updateOptions = useMapLayers((state) => state.updateOptions);
  const options = CHART_OPACITY_CHOICES.map((value) => ({
    value,
    label: t('basemap.chart.percent', { value: formatNumber(value * 100) }),
  }));

  return (
    <View style={styles.options}>
      {!isOnline && (
        <Notice tone="caution" icon="cloud-offline" title={t('basemap.chart.offline')} />
      )}
      <AppText variant="label">{t('basemap.chart.opacity')}</AppText>
      <SegmentedControl
        label={t('basemap.chart.opacity')}
        options={options}
        value={opacity}
        onChange={(chartOpacity) => updateOptions({ chartOpacity })}
        testID="chart-opacity"
      />
      <AppText variant="caption">{t('basemap.chart.disclaimer')}</AppText>
      <ListRow
        title={t('basemap.chart.reportError')}
        icon="flag-outline"
        trailing={<Icon name="open-outline" size={18} color="secondaryText" />}
        onPress={() => device.openUrl(OPEN_FLIGHTMAPS_URL)}
        testID="report-chart-error"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8, paddingTop: 4 },
});
