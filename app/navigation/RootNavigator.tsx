import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { useTheme } from '@/providers/ThemeContext';

import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { AirspaceSettingsScreen } from '../screens/AirspaceSettingsScreen';
import { ApproachScreen } from '../screens/ApproachScreen';
import { ApproachSetupScreen } from '../screens/ApproachSetupScreen';
import { BackupSettingsScreen } from '../screens/BackupSettingsScreen';
import { CockpitScreen } from '../screens/CockpitScreen';
import { DebriefScreen } from '../screens/DebriefScreen';
import { FlightDetailScreen } from '../screens/FlightDetailScreen';
import { FlightEditScreen } from '../screens/FlightEditScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { MapSettingsScreen } from '../screens/MapSettingsScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ReplayScreen } from '../screens/ReplayScreen';
import { WatchSettingsScreen } from '../screens/WatchSettingsScreen';
import { WeatherDetailScreen } from '../screens/WeatherDetailScreen';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  const { isNight, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isNight ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
      },
    };
  }, [isNight, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      {/* From iOS 26, a drag anywhere would otherwise go back, also on a slider or a chart. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="FlightDetail" component={FlightDetailScreen} />
        <Stack.Screen name="FlightEdit" component={FlightEditScreen} />
        <Stack.Screen name="Replay" component={ReplayScreen} />
        <Stack.Screen name="Debrief" component={DebriefScreen} />
        <Stack.Screen name="ApproachSetup" component={ApproachSetupScreen} />
        <Stack.Screen name="Approach" component={ApproachScreen} />
        <Stack.Screen name="Cockpit" component={CockpitScreen} />
        <Stack.Screen name="WeatherDetail" component={WeatherDetailScreen} />
        <Stack.Screen name="AirspaceSettings" component={AirspaceSettingsScreen} />
        <Stack.Screen name="BackupSettings" component={BackupSettingsScreen} />
        <Stack.Screen name="WatchSettings" component={WatchSettingsScreen} />
        <Stack.Screen name="MapSettings" component={MapSettingsScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
