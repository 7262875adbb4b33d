import { useQueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LOGBOOK_QUERY_KEY } from '@/hooks/useFlight';
import { useSettings } from '@/modules/settings/settingsStore';
import { useStorage } from '@/providers/ServicesContext';
import { useTheme } from '@/providers/ThemeContext';
import { useShowToast } from '@/providers/ToastContext';

import { RootNavigator } from './navigation/RootNavigator';
import { OnboardingScreen } from './screens/OnboardingScreen';

export function AppContent(): ReactElement {
  const { t } = useTranslation();
  const { isNight } = useTheme();
  const { preferences, logbook } = useStorage();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const isOnboarded = useSettings((state) => state.disclaimerAccepted);

  useEffect(
    () =>
      preferences.onWriteError(() => showToast({ tone: 'error', message: t('common.saveFailed') })),
    [preferences, showToast, t]
  );

  useEffect(
    () =>
      logbook.subscribe(() => {
        void queryClient.invalidateQueries({ queryKey: [LOGBOOK_QUERY_KEY] });
      }),
    [logbook, queryClient]
  );

  return (
    <>
      <StatusBar style={isNight ? 'light' : 'dark'} />
      {isOnboarded ? <RootNavigator /> : <OnboardingScreen />}
    </>
  );
}
