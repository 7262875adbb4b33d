import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Fix } from '@/types/position';

import { toFix } from './toFix';

export const LOCATION_TASK_NAME = 'flarepath-recording';

/** Call it while the entry file loads: the system unregisters a task that is not defined by then. */
export function defineLocationTask(handleFixes: (fixes: Fix[]) => Promise<void>): void {
  defineTask<{ locations?: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data }) => {
    // An error, such as withdrawn access, has no locations. The screens report it from the access.
    if (!data?.locations) return;
    await handleFixes(data.locations.map((location) => toFix(location, 'backgroundTask')));
  });
}
