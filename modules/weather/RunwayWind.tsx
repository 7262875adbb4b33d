import type { Airport, Runway } from '@/types/airport';

type Props = { airport: Airport; runway: Runway };

export function RunwayWind(_props: Props): null {
  return null;
}
