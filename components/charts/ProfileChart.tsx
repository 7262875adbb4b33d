import type { FlightEvent, TrackPoint } from '@/types/track';

type Props = { points: TrackPoint[]; events?: FlightEvent[] };

export function ProfileChart(_props: Props): null {
  return null;
}
