import { computeLeg } from '@/aviation/bearings';
import { usePosition } from '@/modules/position/positionStore';
import { useFormatter } from '@/providers/FormatterContext';
import { UNKNOWN_TEXT } from '@/services/formatting/quantity';
import type { LatLon } from '@/types/geo';

type Props = { target: LatLon };

/** Course and distance as text. A component of its own, so that a fix re-renders nothing else. */
export function LegSummary({ target }: Props): string {
  const { formatBearing, formatDistance } = useFormatter();
  const fix = usePosition((state) => state.guidanceFix);
  const declinationDeg = usePosition((state) => state.declinationDeg);
  if (fix === null) return UNKNOWN_TEXT;
  const { courseMagneticDeg, distanceNm } = computeLeg(fix, target, declinationDeg);
  return `${formatBearing(courseMagneticDeg, 'magnetic').text} · ${formatDistance(distanceNm).text}`;
}
