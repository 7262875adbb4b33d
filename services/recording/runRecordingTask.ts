import type { Fix } from '@/types/position';

import type { Services } from '../Services';

/** The background task. It may run with no screen mounted, so it also ends itself. */
export async function runRecordingTask(
  { openStorage, location }: Pick<Services, 'openStorage' | 'location'>,
  fixes: Fix[]
): Promise<void> {
  const { recorder } = await openStorage();
  await recorder.appendFixes(fixes);
  if (!(await recorder.isActive())) await location.stopBackgroundUpdates();
}
