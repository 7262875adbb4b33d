import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guidance, GuidanceStatus } from '@/aviation/approach/guidance';
import { type FlagProps, type FlagTone, StatusFlag } from '@/components/StatusFlag';

import { useGuidance } from './guidanceStore';

type Flag = Exclude<GuidanceStatus, 'onFinal'> | 'tooLow';

export const FLAG_TONES: Record<Flag, FlagTone> = {
  notOnFinal: 'info',
  pastThreshold: 'info',
  noAltitude: 'caution',
  inaccurateAltitude: 'caution',
  tooLow: 'caution',
  noGps: 'warning',
};

export function selectFlag({ status, isLowPathAlert }: Guidance): Flag | null {
  if (isLowPathAlert) return 'tooLow';
  return status === 'onFinal' ? null : status;
}

export function GuidanceFlag({ isCompact }: FlagProps): ReactElement | null {
  const { t } = useTranslation();
  const flag = useGuidance(selectFlag);
  if (flag === null) return null;
  return (
    <StatusFlag
      tone={FLAG_TONES[flag]}
      title={t(`approach.status.${flag}`)}
      message={t(`approach.hint.${flag}`)}
      isCompact={isCompact}
      testID="guidance-flag"
    />
  );
}
