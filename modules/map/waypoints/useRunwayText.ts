import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/providers/FormatterContext';
import type { Runway } from '@/types/airport';

import { joinDetails } from './waypointText';

/** Returns a function that writes a runway's length and surface: `3,345 m · concrete`. */
export function useRunwayText(): (runway: Runway) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return ({ lengthM, surface }) =>
    joinDetails([
      formatter.formatRunwayLength(lengthM).text,
      surface && surface !== 'other' ? t(`navigation.airport.surfaces.${surface}`) : null,
    ]);
}
