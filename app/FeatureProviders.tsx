import type { ComponentType, PropsWithChildren, ReactNode } from 'react';

import { FlightComputerProvider } from '@/modules/flight-computer/FlightComputerProvider';
import { ActiveNavProvider } from '@/modules/guidance/ActiveNavProvider';
import { ApproachProvider } from '@/modules/guidance/approach/ApproachProvider';
import { HealthProvider } from '@/modules/health/HealthProvider';
import { LogbookProvider } from '@/modules/logbook/LogbookProvider';
import { AirspaceProvider } from '@/modules/map/airspace/AirspaceProvider';
import { MapLayersProvider } from '@/modules/map/MapLayersProvider';
import { PositionProvider } from '@/modules/position/PositionProvider';
import { RecordingProvider } from '@/modules/recording/RecordingProvider';
import { WatchProvider } from '@/modules/watch/WatchProvider';
import { WeatherProvider } from '@/modules/weather/WeatherProvider';

/** From outermost to innermost: a provider may use the stores of those before it. */
const PROVIDERS: ComponentType<PropsWithChildren>[] = [
  PositionProvider,
  ActiveNavProvider,
  MapLayersProvider,
  AirspaceProvider,
  ApproachProvider,
  LogbookProvider,
  RecordingProvider,
  WatchProvider,
  HealthProvider,
  WeatherProvider,
  FlightComputerProvider,
];

export function FeatureProviders({ children }: PropsWithChildren): ReactNode {
  return PROVIDERS.reduceRight((content, Provider) => <Provider>{content}</Provider>, children);
}
