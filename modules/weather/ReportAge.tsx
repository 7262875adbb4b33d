import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';

import type { RefreshStatus } from './reportStore';
import type { ShownReport } from './useStationWeather';
import { formatAge } from './weatherText';

type Props = { report: ShownReport<unknown>; status: RefreshStatus };

export function ReportAge({ report, status }: Props): ReactElement {
  const { t } = useTranslation();
  const isCached = status === 'offline' || status === 'failed';
  const testID = `${report.kind.toLowerCase()}-age${report.isStale ? '-stale' : ''}`;
  if (report.ageMs === null) {
    return <Badge label={t('weather.age.unknown')} tone="caution" icon="time" testID={testID} />;
  }
  const age = formatAge(t, report.ageMs);
  if (!isCached && !report.isStale) {
    return (
      <AppText variant="caption" testID={testID}>
        {age}
      </AppText>
    );
  }
  return (
    <Badge
      label={isCached ? t(`weather.age.${status}`, { age }) : age}
      tone={report.isStale ? 'caution' : 'neutral'}
      icon={isCached ? 'cloud-offline' : 'time'}
      testID={testID}
    />
  );
}
