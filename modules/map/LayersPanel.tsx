import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomPanel } from '@/components/ui/BottomPanel';
import { DividedList } from '@/components/ui/DividedList';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { AirspaceLayerOptions } from './airspace/AirspaceLayerOptions';
import { useMapLayers } from './mapLayersStore';
import { ChartOptions } from './tiles/ChartOptions';
import type { PanelProps } from './waypoints/PanelProps';

export function LayersPanel(panelProps: PanelProps): ReactElement {
  const { t } = useTranslation();
  const { showsAirports, showsNavaids, showsChart, updateOptions } = useMapLayers((state) => state);
  return (
    <BottomPanel title={t('basemap.layers.title')} testID="layers-panel" {...panelProps}>
      <DividedList>
        <SwitchRow
          icon="airplane-outline"
          title={t('basemap.layers.airports')}
          isOn={showsAirports}
          onChange={(isOn) => updateOptions({ showsAirports: isOn })}
          testID="layer-airports"
        />
        <SwitchRow
          icon="radio-outline"
          title={t('basemap.layers.navaids')}
          isOn={showsNavaids}
          onChange={(isOn) => updateOptions({ showsNavaids: isOn })}
          testID="layer-navaids"
        />
        <View>
          <SwitchRow
            icon="map-outline"
            title={t('basemap.chart.title')}
            subtitle={t('basemap.chart.coverage')}
            isOn={showsChart}
            onChange={(isOn) => updateOptions({ showsChart: isOn })}
            testID="layer-chart"
          />
          {showsChart && <ChartOptions />}
        </View>
      </DividedList>
      <AirspaceLayerOptions />
    </BottomPanel>
  );
}
