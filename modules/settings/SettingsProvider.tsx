import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { DAY_THEME, NIGHT_THEME } from '@/constants/theme';
import { FormatterProvider } from '@/providers/FormatterContext';
import { useServices, useStorage } from '@/providers/ServicesContext';
import { ThemeProvider } from '@/providers/ThemeContext';
import { createFormatter } from '@/services/formatting/Formatter';
import { findFormatLocale } from '@/services/localization/resolveLanguage';

import { createSettingsStore, SettingsStoreProvider, useSettings } from './settingsStore';
import { useDeviceLanguageTags } from './useDeviceLanguageTags';
import { useLanguage } from './useLanguage';

/** Provides the settings, and the theme, language and formatter that follow from them. */
export function SettingsProvider({ children }: PropsWithChildren): ReactElement {
  const { device } = useServices();
  const { preferences } = useStorage();
  const [store] = useState(() => createSettingsStore(preferences, device.getRegionCode()));
  return (
    <SettingsStoreProvider value={store}>
      <AppliedSettings>{children}</AppliedSettings>
    </SettingsStoreProvider>
  );
}

function AppliedSettings({ children }: PropsWithChildren): ReactElement {
  const { t, i18n } = useTranslation();
  const language = useLanguage();
  const locale = findFormatLocale(language, useDeviceLanguageTags());
  const units = useSettings((state) => state.units);
  const themeChoice = useSettings((state) => state.theme);
  const systemScheme = useColorScheme();
  const isNight = themeChoice === 'system' ? systemScheme === 'dark' : themeChoice === 'night';

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  const formatter = useMemo(
    () =>
      createFormatter({
        locale,
        units,
        durationSymbols: {
          hour: t('common.duration.hourUnit'),
          minute: t('common.duration.minuteUnit'),
        },
      }),
    [locale, units, t]
  );

  return (
    <ThemeProvider value={isNight ? NIGHT_THEME : DAY_THEME}>
      <FormatterProvider value={formatter}>{children}</FormatterProvider>
    </ThemeProvider>
  );
}
