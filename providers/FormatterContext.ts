import type { Formatter } from '@/services/formatting/Formatter';

import { createRequiredContext } from './createRequiredContext';

export const [FormatterProvider, useFormatter] = createRequiredContext<Formatter>('Formatter');
