import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { AIRSPACE_QUERY_KEY, useAirspaceRepository } from './AirspaceRepositoryContext';
import { useAirspaceStatus } from './airspaceStatusStore';
import { useCamera } from '../ownship/cameraStore';

const COVERAGE_STEP_DEG = 0.05;

export type CoverageGap = 'failed' | 'none' | 'loading' | 'hidden' | 'zoomIn';

function roundToStep(degrees: number): number {
  return Math.round(degrees / COVERAGE_STEP_DEG) * COVERAGE_STEP_DEG;
}

/** Returns why the moving map may lack airspace, or `null` if it draws all of it. */
export function useCoverageGap(): CoverageGap | null {
  const repository = useAirspaceRepository();
  const center = useCamera((state) => state.camera.center);
  const drawingStatus = useAirspaceStatus((state) => state.drawingStatus);
  const hasLoadError = useAirspaceStatus((state) => state.hasLoadError);
  const position = { lat: roundToStep(center.lat), lon: roundToStep(center.lon) };
  const coverage = useQuery({
    queryKey: [AIRSPACE_QUERY_KEY, 'coverage', position],
    queryFn: () => repository.isCovered(position),
    placeholderData: keepPreviousData,
  });

  if (coverage.isError || hasLoadError || drawingStatus === 'failed') return 'failed';
  if (coverage.data === false) return 'none';
  if (coverage.isPending || drawingStatus === 'loading') return 'loading';
  if (drawingStatus === 'hidden') return 'hidden';
  return drawingStatus === 'partial' ? 'zoomIn' : null;
}
