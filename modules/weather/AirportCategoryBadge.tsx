import type { Airport } from '@/types/airport';

type Props = { airport: Airport };

export function AirportCategoryBadge(_props: Props): null {
  return null;
}
