import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/providers/FormatterContext';
import type { EpochMs } from '@/types/time';

export function useReceivedText(receivedAt: EpochMs): string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  return t('watch.receivedAt', {
    date: formatDate(receivedAt, 'day'),
    time: formatTime(receivedAt).text,
  });
}
