import type { Airport } from '@/types/airport';

type Props = { airport: Airport };

export function AirportWeather(_props: Props): null {
  return null;
}
