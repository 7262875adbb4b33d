import type { LatLon } from '@/types/geo';

type Props = { center: LatLon; onImport(): void };

export function AirspaceCoverageNotice(_props: Props): null {
  return null;
}
