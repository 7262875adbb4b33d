import { useTranslation } from 'react-i18next';

import { GLIDEPATH_DEG } from '@/aviation/approach/glidepath';
import { toMagneticBearing } from '@/aviation/declination';
import { useDeclination } from '@/hooks/useDeclination';
import { useFormatter } from '@/providers/FormatterContext';
import type { Formatter } from '@/services/formatting/Formatter';
import type { Quantity } from '@/services/formatting/quantity';
import type { Approach } from '@/types/navigation';

/** Magnetic, or true where the declination is unknown. */
export function formatCourse(
  { formatBearing }: Formatter,
  courseTrueDeg: number | null,
  declinationDeg: number | null
): Quantity {
  return declinationDeg === null
    ? formatBearing(courseTrueDeg, 'true')
    : formatBearing(toMagneticBearing(courseTrueDeg, declinationDeg), 'magnetic');
}

export function useApproachTitles(approach: Approach): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const declinationDeg = useDeclination(approach.threshold);
  return {
    title: t('approach.title', { airport: approach.airportIdent, runway: approach.runwayEnd }),
    subtitle: t('approach.subtitle', {
      course: formatCourse(formatter, approach.courseTrueDeg, declinationDeg).text,
      angle: formatter.formatNumber(GLIDEPATH_DEG, 1),
      elevation: formatter.formatAltitude(approach.thresholdElevFt).text,
    }),
  };
}
