import { createAirspaceRepository } from '@/services/airspace/AirspaceRepository';
import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';
import type { Services } from '@/services/Services';

import { DEMO_AIRSPACE_TEXT } from './demoAirspace';

const IMPORTED_KEY = 'demoAirspaceImported';

/** Imports the demo on the first launch only, so that it stays away once it is removed. */
export async function importDemoAirspace({ openStorage, clock }: Services): Promise<void> {
  const storage = await openStorage();
  if (storage.preferences.getItem(IMPORTED_KEY) !== null) return;
  await createAirspaceRepository(storage).saveSource({
    name: 'Demo airspace (not real)',
    addedAt: clock.now(),
    file: await readAirspaceFile(DEMO_AIRSPACE_TEXT),
  });
  await storage.preferences.setItem(IMPORTED_KEY, 'true');
}
