import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/providers/FormatterContext';

import { usePlayback } from './playbackStore';

export function useBalloonText(): string {
  const { t } = useTranslation();
  const { formatAltitude, formatSpeed } = useFormatter();
  const point = usePlayback((state) => state.frame.point);
  if (!point) return t('replay.gap');
  return `${formatAltitude(point.altMsl).text} · ${formatSpeed(point.speedKt).text}`;
}
