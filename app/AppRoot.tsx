import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/ToastHost';
import { DAY_THEME, NIGHT_THEME } from '@/constants/theme';
import { SettingsProvider } from '@/modules/settings/SettingsProvider';
import { QueryProvider } from '@/providers/QueryProvider';
import { ServicesProvider } from '@/providers/ServicesContext';
import { ThemeProvider } from '@/providers/ThemeContext';
import { createI18n } from '@/services/localization/createI18n';
import { findDeviceLanguage } from '@/services/localization/resolveLanguage';
import type { Services } from '@/services/Services';

import { AppContent } from './AppContent';
import { CrashBoundary } from './CrashBoundary';
import { FeatureProviders } from './FeatureProviders';
import { StorageGate } from './startup/StorageGate';
import { useAppFonts } from './useAppFonts';

type Props = { services: Services };

export function AppRoot({ services }: Props): ReactElement | null {
  const { device } = services;
  const areFontsReady = useAppFonts();
  // The device's language and theme apply until the saved settings have been read.
  const [i18n] = useState(() => createI18n(findDeviceLanguage(device.getLanguageTags())));
  const systemTheme = useColorScheme() === 'dark' ? NIGHT_THEME : DAY_THEME;

  useEffect(() => {
    if (areFontsReady) device.hideSplashScreen();
  }, [areFontsReady, device]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider value={services}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider value={systemTheme}>
              <QueryProvider>
                <StorageGate>
                  <SettingsProvider>
                    <ToastHost>
                      <CrashBoundary>
                        <FeatureProviders>
                          <AppContent />
                        </FeatureProviders>
                      </CrashBoundary>
                    </ToastHost>
                  </SettingsProvider>
                </StorageGate>
              </QueryProvider>
            </ThemeProvider>
          </I18nextProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
