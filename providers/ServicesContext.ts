import type { Services } from '@/services/Services';
import type { Storage } from '@/services/Storage';

import { createRequiredContext } from './createRequiredContext';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('Services');
export const [StorageProvider, useStorage] = createRequiredContext<Storage>('Storage');
