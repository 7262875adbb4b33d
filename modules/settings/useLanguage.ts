import { findDeviceLanguage } from '@/services/localization/resolveLanguage';
import type { Language } from '@/types/settings';

import { useSettings } from './settingsStore';
import { useDeviceLanguageTags } from './useDeviceLanguageTags';

/** Returns the pilot's choice, or else the device's language. */
export function useLanguage(): Language {
  const deviceLanguage = findDeviceLanguage(useDeviceLanguageTags());
  return useSettings((state) => state.locale) ?? deviceLanguage;
}
