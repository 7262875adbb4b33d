import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PrivacyPolicyButton } from '@/modules/settings/privacy/PrivacyPolicyButton';
import { useTheme } from '@/providers/ThemeContext';
import { HEALTH_KINDS } from '@/services/health/HealthReading';
import { getReadingWindow } from '@/services/health/readingWindow';
import type { Flight } from '@/types/flight';
import type { TrackPoint } from '@/types/track';

import { AccessRequest } from './AccessRequest';
import { HealthMessage } from './HealthMessage';
import { useFlightReadings, useHealthAccess } from './healthQueries';
import { OpenHubButton } from './OpenHubButton';
import { ReadingsView } from './ReadingsView';

type Props = { flight: Flight; points: TrackPoint[] };

function HealthContent({ flight, points }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const accessQuery = useHealthAccess();
  const readingsQuery = useFlightReadings(flight);
  const window = getReadingWindow(flight);

  if (!window) {
    return (
      <HealthMessage
        title={t('health.emptyTitle')}
        message={t('health.noTimesMessage')}
        testID="health-no-times"
      />
    );
  }
  if (accessQuery.isPending || readingsQuery.isPending) {
    return <ActivityIndicator color={colors.accent} accessibilityLabel={t('common.loading')} />;
  }

  const access = accessQuery.data;
  const { readings, failedKinds } = readingsQuery.data ?? {
    readings: [],
    failedKinds: HEALTH_KINDS,
  };
  const hasReadings = readings.length > 0;
  const hasFailed = failedKinds.length > 0;
  const hasFailedEntirely = failedKinds.length === HEALTH_KINDS.length;

  function retry(): void {
    accessQuery.refetch();
    readingsQuery.refetch();
  }

  return (
    <>
      {hasReadings && <ReadingsView readings={readings} window={window} points={points} />}
      {hasFailed && (
        <>
          <AppText variant="captionStrong" aria-live="polite" testID="health-failed">
            {hasFailedEntirely ? t('health.failedAll') : t('health.failedSome')}
          </AppText>
          <Button
            variant="tinted"
            icon="refresh"
            label={t('common.retry')}
            onPress={retry}
            testID="retry-health"
          />
        </>
      )}
      {access === 'granted' && !hasReadings && !hasFailed && (
        <>
          <HealthMessage
            title={t('health.emptyTitle')}
            message={t('health.emptyMessage')}
            testID="health-empty"
          />
          <OpenHubButton label={t('health.openHub')} />
        </>
      )}
      {access === 'notGranted' && !hasReadings && (
        <AppText variant="caption">{t('common.permissions.health')}</AppText>
      )}
      {access !== undefined && access !== 'granted' && <AccessRequest access={access} />}
      {access === 'notGranted' && <PrivacyPolicyButton />}
    </>
  );
}

export function HealthCard({ flight, points }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="health-card">
      <View style={styles.header}>
        <Icon name="heart" />
        <AppText variant="bodyStrong" role="heading">
          {t('health.title')}
        </AppText>
      </View>
      <HealthContent flight={flight} points={points} />
      <AppText variant="caption" style={styles.disclaimer}>
        {t('health.disclaimer')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  disclaimer: { fontSize: 13 },
});
