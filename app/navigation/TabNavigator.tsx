import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { FONTS, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useServices } from '@/providers/ServicesContext';
import { useTheme } from '@/providers/ThemeContext';

import type { TabRoutes } from './routes';
import { LogbookScreen } from '../screens/LogbookScreen';
import { MapScreen } from '../screens/MapScreen';
import { PlanningScreen } from '../screens/PlanningScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 58;

const TABS = {
  Map: { key: 'map', icon: 'map' },
  Logbook: { key: 'logbook', icon: 'book' },
  Planning: { key: 'planning', icon: 'partly-sunny' },
  Settings: { key: 'settings', icon: 'settings' },
} as const;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device } = useServices();
  const { isWide } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const height = (isWide ? MIN_TOUCH_SIZE : TAB_BAR_HEIGHT) + insets.bottom;
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => device.playHaptic('selection') }}
      screenOptions={({ route }) => {
        const { key, icon } = TABS[route.name];
        return {
          headerShown: false,
          title: t(`common.tabs.${key}`),
          tabBarButtonTestID: `tab-${key}`,
          tabBarInactiveTintColor: colors.secondaryText,
          tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarStyle: { height },
          tabBarIcon: ({ focused }) => (
            <Icon
              name={focused ? icon : `${icon}-outline`}
              size={25}
              color={focused ? 'accent' : 'secondaryText'}
            />
          ),
        };
      }}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Logbook" component={LogbookScreen} />
      <Tab.Screen name="Planning" component={PlanningScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
});
