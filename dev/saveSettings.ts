import { createSettingsStore } from '@/modules/settings/settingsStore';
import type { Services } from '@/services/Services';
import type { Settings } from '@/types/settings';

/** Stores settings before the app starts, as an earlier launch would have. */
export async function saveSettings(services: Services, changes: Partial<Settings>): Promise<void> {
  const { preferences } = await services.openStorage();
  const store = createSettingsStore(preferences, services.device.getRegionCode());
  store.getState().updateSettings(changes);
}
