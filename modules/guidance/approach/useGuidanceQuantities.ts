import { useTranslation } from 'react-i18next';

import { HEIGHT_DISPLAY_STEP } from '@/aviation/approach/guidance';
import { useFormatter } from '@/providers/FormatterContext';
import { createQuantity, type Quantity } from '@/services/formatting/quantity';

import { useGuidance } from './guidanceStore';

const HEIGHT_STEPS = { ft: HEIGHT_DISPLAY_STEP, m: 1 };

type GuidanceQuantities = Record<'distance' | 'height' | 'path' | 'requiredVs' | 'speed', Quantity>;

/** Formats the current guidance. The caller re-renders on every fix. */
export function useGuidanceQuantities(): GuidanceQuantities {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const guidance = useGuidance((state) => state);
  const heightStep = HEIGHT_STEPS[formatter.units.altitude];
  const isPastThreshold = guidance.status === 'pastThreshold';

  function formatPathError(pathErrorFt: number | null): Quantity {
    if (pathErrorFt === null) return formatter.formatAltitude(null);
    const magnitude = formatter.formatAltitude(Math.abs(pathErrorFt), heightStep);
    if (magnitude.value === formatter.formatNumber(0)) return magnitude;
    const key = pathErrorFt > 0 ? 'approach.unitHigh' : 'approach.unitLow';
    return createQuantity(magnitude.value, t(key, { unit: magnitude.unit }));
  }

  return {
    distance: formatter.formatDistance(guidance.distanceToThresholdNm),
    height: formatter.formatAltitude(guidance.heightFt, heightStep),
    path: formatPathError(guidance.pathErrorFt),
    requiredVs: formatter.formatVerticalSpeed(
      isPastThreshold ? null : guidance.requiredVerticalSpeedFpm
    ),
    speed: formatter.formatSpeed(guidance.groundSpeedKt),
  };
}
