import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { LOGBOOK_QUERY_KEY } from '@/hooks/useFlight';
import { useFormatter } from '@/providers/FormatterContext';
import { useStorage } from '@/providers/ServicesContext';
import { useTheme } from '@/providers/ThemeContext';
import { useShowToast } from '@/providers/ToastContext';
import type { Flight } from '@/types/flight';

import { joinDetails, SOURCE_ICONS } from '../flightLabels';

type Props = { flight: Flight; onOpenFlight(flightId: string): void };

/** Shows the other recordings of a flight, and lets the pilot choose the one that counts. */
export function DuplicateCard({ flight, onOpenFlight }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatHoursMinutes } = useFormatter();
  const { logbook } = useStorage();
  const showToast = useShowToast();
  const { data: duplicates = [] } = useQuery({
    queryKey: [LOGBOOK_QUERY_KEY, 'duplicates', flight.id, flight.departedAt],
    queryFn: () => logbook.getDuplicates(flight),
  });
  const choice = useMutation({
    mutationFn: () => logbook.chooseFlight(flight.id),
    onError: () => showToast({ tone: 'error', message: t('common.saveFailed') }),
  });

  if (duplicates.length === 0) return null;
  return (
    <Card
      style={[styles.card, !flight.isCounted && { backgroundColor: colors.cautionTint }]}
      testID="duplicate-card">
      <View style={styles.titleRow}>
        <Icon name="copy-outline" color={flight.isCounted ? 'accent' : 'cautionText'} />
        <AppText variant="bodyStrong" style={styles.title}>
          {t('logbook.duplicate.title')}
        </AppText>
      </View>
      <AppText variant="caption" color="text">
        {flight.isCounted ? t('logbook.duplicate.counted') : t('logbook.duplicate.notCounted')}
      </AppText>
      {duplicates.map(({ id, source, flightMin, landings }) => (
        <ListRow
          key={id}
          icon={SOURCE_ICONS[source]}
          title={t(`logbook.source.${source}`)}
          subtitle={joinDetails(
            formatHoursMinutes(flightMin),
            t('logbook.list.landingCount', { count: landings })
          )}
          onPress={() => onOpenFlight(id)}
          testID={`duplicate-${id}`}
        />
      ))}
      {!flight.isCounted && (
        <Button
          label={t('logbook.duplicate.choose')}
          isBusy={choice.isPending}
          onPress={choice.mutate}
          testID="choose-flight"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
