import type { Flight } from '@/types/flight';
import type { TrackPoint } from '@/types/track';

type Props = { flight: Flight; points: TrackPoint[] };

export function HealthCard(_props: Props): null {
  return null;
}
