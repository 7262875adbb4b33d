import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { LatLon } from '@/types/geo';

import { AIRSPACE_QUERY_KEY, useAirspaceRepository } from './AirspaceRepositoryContext';
import { useAirspaceStatus } from './airspaceStatusStore';

const COVERAGE_STEP_DEG = 0.05;

type Props = { center: LatLon; onImport(): void };

function roundToStep(degrees: number): number {
  return Math.round(degrees / COVERAGE_STEP_DEG) * COVERAGE_STEP_DEG;
}

/** Says why the map may lack airspace, so that an empty map never reads as free airspace. */
export function AirspaceCoverageNotice({ center, onImport }: Props): ReactElement | null {
  const { t } = useTranslation();
  const repository = useAirspaceRepository();
  const drawingStatus = useAirspaceStatus((state) => state.drawingStatus);
  const hasLoadError = useAirspaceStatus((state) => state.hasLoadError);
  const position = { lat: roundToStep(center.lat), lon: roundToStep(center.lon) };
  const coverage = useQuery({
    queryKey: [AIRSPACE_QUERY_KEY, 'coverage', position],
    queryFn: () => repository.isCovered(position),
    placeholderData: keepPreviousData,
  });

  if (coverage.isError || hasLoadError || drawingStatus === 'failed') {
    return (
      <Notice
        isFloating
        tone="warning"
        icon="alert-circle"
        title={t('airspace.coverage.failed')}
        testID="airspace-load-failed"
      />
    );
  }
  if (coverage.data === false) {
    return (
      <Notice
        isFloating
        tone="caution"
        icon="warning"
        title={t('airspace.coverage.none')}
        action={{ label: t('airspace.coverage.import'), onPress: onImport }}
        testID="airspace-coverage"
      />
    );
  }
  if (coverage.isPending || drawingStatus === 'loading') {
    return (
      <Notice
        isFloating
        tone="info"
        icon="hourglass"
        title={t('airspace.coverage.loading')}
        testID="airspace-loading"
      />
    );
  }
  if (drawingStatus === 'hidden') {
    return (
      <Notice
        isFloating
        tone="info"
        icon="eye-off"
        title={t('airspace.coverage.hidden')}
        testID="airspace-hidden"
      />
    );
  }
  if (drawingStatus === 'partial') {
    return (
      <Notice
        isFloating
        tone="info"
        icon="search"
        title={t('airspace.coverage.zoomIn')}
        testID="airspace-zoom-in"
      />
    );
  }
  return null;
}
