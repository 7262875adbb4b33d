import type { LatLon } from '@/types/geo';

type Props = { position: LatLon; onClose(): void };

export function AirspaceStackPanel(_props: Props): null {
  return null;
}
