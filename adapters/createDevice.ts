import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState, BackHandler, Linking } from 'react-native';

import type { Device } from '@/services/device/Device';

const HAPTICS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createDevice(): Device {
  return {
    appVersion: Constants.expoConfig?.version ?? null,
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    getRegionCode: () => getLocales()[0].regionCode,
    createUuid: randomUUID,
    keepScreenAwake() {
      const tag = randomUUID();
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
    playHaptic: (kind) => void HAPTICS[kind](),
    openAppSettings: () => void Linking.openSettings(),
    openUrl: (url) => void Linking.openURL(url),
    hideSplashScreen,
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    onBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
