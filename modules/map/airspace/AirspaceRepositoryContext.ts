import { createRequiredContext } from '@/providers/createRequiredContext';
import type { AirspaceRepository } from '@/services/airspace/AirspaceRepository';

/** Queries whose key starts with this refetch after an import or a removal. */
export const AIRSPACE_QUERY_KEY = 'airspace';

export const [AirspaceRepositoryProvider, useAirspaceRepository] =
  createRequiredContext<AirspaceRepository>('AirspaceRepository');
