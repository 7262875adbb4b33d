import { useServices } from '@/providers/ServicesContext';
import { findDeviceLanguage } from '@/services/localization/resolveLanguage';
import type { Language } from '@/types/settings';

import { useSettings } from './settingsStore';

/** Returns the pilot's choice, or else the device's language. */
export function useLanguage(): Language {
  const { device } = useServices();
  return useSettings((state) => state.locale) ?? findDeviceLanguage(device.getLanguageTags());
}
