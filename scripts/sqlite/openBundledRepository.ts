import {
  type AviationRepository,
  createAviationRepository,
} from '@/services/aviation-data/AviationRepository';

import { openBundledConnection } from './openBundledConnection';

export function openBundledRepository(): AviationRepository {
  return createAviationRepository(openBundledConnection());
}
