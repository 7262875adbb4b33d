import { useTranslation } from 'react-i18next';

import { usePosition } from '@/modules/position/positionStore';

/** Returns what the nearest airports are measured from; `null` while that is the ownship. */
export function useNearestCaption(): string | null {
  const { t } = useTranslation();
  const hasFix = usePosition((state) => state.fix !== null);
  const hasLastFix = usePosition((state) => state.lastFix !== null);
  if (hasFix) return null;
  return t(`navigation.nearest.${hasLastFix ? 'fromLastPosition' : 'fromMapCentre'}`);
}
