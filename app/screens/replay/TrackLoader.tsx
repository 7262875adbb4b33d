import type { ReactElement } from 'react';

import { useFlight, useTrack } from '@/hooks/useFlight';
import { FlightPlaceholder } from '@/modules/logbook/FlightPlaceholder';
import type { Flight } from '@/types/flight';
import type { TrackPoint } from '@/types/track';

type Props = {
  flightId: string;
  onBack(): void;
  children(flight: Flight, points: TrackPoint[]): ReactElement;
};

/** Shows the loading, failed or missing state until a flight and its track have been read. */
export function TrackLoader({ flightId, onBack, children }: Props): ReactElement {
  const flight = useFlight(flightId);
  const track = useTrack(flightId);
  if (flight.data && track.data) return children(flight.data, track.data);
  const { status, refetch } = flight.data ? track : flight;
  return <FlightPlaceholder status={status} onRetry={refetch} onBack={onBack} />;
}
