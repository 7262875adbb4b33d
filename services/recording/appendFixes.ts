import type { Fix } from '@/types/position';

import type { Services } from '../Services';

export async function appendFixes(
  _services: Pick<Services, 'openStorage' | 'clock'>,
  _fixes: Fix[]
): Promise<void> {}
