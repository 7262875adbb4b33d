import type { Theme } from '@/constants/theme';

import { createRequiredContext } from './createRequiredContext';

export const [ThemeProvider, useTheme] = createRequiredContext<Theme>('Theme');
