import type { ReactElement } from 'react';

import { AirspaceStackPanel } from '@/modules/map/airspace/AirspaceStackPanel';
import { LayersPanel } from '@/modules/map/LayersPanel';
import { AirportPanel, type AirportWeatherViews } from '@/modules/map/waypoints/AirportPanel';
import { NavaidPanel } from '@/modules/map/waypoints/NavaidPanel';
import { NearestPanel } from '@/modules/map/waypoints/NearestPanel';
import type { PanelProps } from '@/modules/map/waypoints/PanelProps';
import { PointPanel } from '@/modules/map/waypoints/PointPanel';
import type { MapSelection } from '@/modules/map/waypoints/toNavTarget';
import { AirportCategoryBadge } from '@/modules/weather/AirportCategoryBadge';
import { AirportWeather } from '@/modules/weather/AirportWeather';
import { RunwayWind } from '@/modules/weather/RunwayWind';

import type { MapMode } from './mapMode';
import { useMapNavigation } from './useMapNavigation';

const WEATHER_VIEWS: AirportWeatherViews = {
  CategoryBadge: AirportCategoryBadge,
  RunwayWind,
  Reports: AirportWeather,
};

type Props = PanelProps & {
  mode: MapMode;
  onSelect(selection: MapSelection): void;
  onDirectTo(selection: MapSelection): void;
};

export function MapPanel({
  mode,
  onSelect,
  onDirectTo,
  ...panelProps
}: Props): ReactElement | null {
  const navigation = useMapNavigation();

  function openApproachSetup(airportIdent: string): void {
    panelProps.onClose();
    navigation.navigate('ApproachSetup', { airportIdent });
  }

  switch (mode.kind) {
    case 'airport':
      return (
        <AirportPanel
          key={mode.airport.ident}
          summary={mode.airport}
          weatherViews={WEATHER_VIEWS}
          onDirectTo={() => onDirectTo(mode)}
          onApproach={() => openApproachSetup(mode.airport.ident)}
          {...panelProps}
        />
      );
    case 'navaid':
      return (
        <NavaidPanel navaid={mode.navaid} onDirectTo={() => onDirectTo(mode)} {...panelProps} />
      );
    case 'point':
      return (
        <PointPanel position={mode.position} onDirectTo={() => onDirectTo(mode)} {...panelProps} />
      );
    case 'nearest':
      return <NearestPanel onDirectTo={onDirectTo} onShowDetails={onSelect} {...panelProps} />;
    case 'airspace':
      return <AirspaceStackPanel position={mode.position} {...panelProps} />;
    case 'layers':
      return <LayersPanel {...panelProps} />;
    default:
      return null;
  }
}
