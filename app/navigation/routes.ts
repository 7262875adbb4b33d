import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EpochMs } from '@/types/time';

export type TabRoutes = {
  Map: { opensSearch?: boolean; opensNearest?: boolean } | undefined;
  Logbook: undefined;
  Planning: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  FlightDetail: { flightId: string };
  /** Without `flightId`, it adds a flight by hand. */
  FlightEdit: { flightId?: string };
  /** `startAt` is the time at which the replay opens. */
  Replay: { flightId: string; startAt?: EpochMs };
  /** `landingAt` is the time of the flight event to show. */
  Debrief: { flightId: string; landingAt: EpochMs };
  ApproachSetup: { airportIdent?: string };
  Approach: undefined;
  Cockpit: undefined;
  WeatherDetail: { ident: string };
  AirspaceSettings: undefined;
  BackupSettings: undefined;
  WatchSettings: undefined;
  MapSettings: undefined;
  Legal: undefined;
  Privacy: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
