import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type FlagProps, StatusFlag } from '@/components/StatusFlag';
import { usePosition } from '@/modules/position/positionStore';

/** Says why the view is empty. */
export function CockpitFlag({ isCompact }: FlagProps): ReactElement | null {
  const { t } = useTranslation();
  const hasFix = usePosition(({ guidanceFix }) => guidanceFix !== null);
  const hasAltitude = usePosition(({ guidanceFix }) => guidanceFix?.altMslFt !== null);
  if (hasFix && hasAltitude) return null;
  return (
    <StatusFlag
      tone={hasFix ? 'caution' : 'warning'}
      title={t(hasFix ? 'approach.status.noAltitude' : 'approach.status.noGps')}
      message={t(hasFix ? 'cockpit.noAltitudeHint' : 'approach.hint.noGps')}
      isCompact={isCompact}
      testID="cockpit-flag"
    />
  );
}
