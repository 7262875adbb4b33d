import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/providers/FormatterContext';

import type { TextContext } from './weatherText';

export function useTextContext(): TextContext {
  const { t } = useTranslation();
  return { t, formatter: useFormatter() };
}
