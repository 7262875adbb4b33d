import { useMutation } from '@tanstack/react-query';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useServices, useStorage } from '@/providers/ServicesContext';
import { useShowToast } from '@/providers/ToastContext';
import { runSteps } from '@/services/longTask';
import { GPX_MIME_TYPE, writeGpx } from '@/services/tracks/writeGpx';
import type { Flight } from '@/types/flight';

import { getFlightTitle } from '../flightLabels';

const MIN_REPLAY_POINT_COUNT = 2;

function createGpxFileName({ departedAt, fromIdent, toIdent }: Flight): string {
  const parts = [moment.utc(departedAt).format('YYYY-MM-DD-HHmm'), fromIdent, toIdent];
  return `${parts
    .filter(Boolean)
    .join('-')
    .replace(/[^\w-]/g, '_')}.gpx`;
}

type Props = { flight: Flight; onReplay(): void };

export function FlightActions({ flight, onReplay }: Props): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { logbook } = useStorage();
  const showToast = useShowToast();
  const canReplay = flight.pointCount >= MIN_REPLAY_POINT_COUNT;

  const gpxExport = useMutation({
    async mutationFn() {
      const points = await logbook.getTrack(flight.id);
      const text = await runSteps(writeGpx({ name: getFlightTitle(flight, t), points }));
      await files.shareFile({ name: createGpxFileName(flight), mimeType: GPX_MIME_TYPE, text });
    },
    onError: () => showToast({ tone: 'error', message: t('backup.exportFailed') }),
  });

  return (
    <>
      <View style={styles.row}>
        <Button
          icon="play"
          label={t('logbook.detail.replay')}
          isDisabled={!canReplay}
          onPress={onReplay}
          style={styles.button}
          testID="replay-flight"
        />
        <Button
          icon="share-outline"
          variant="tinted"
          label={t('logbook.detail.exportGpx')}
          isDisabled={flight.pointCount === 0}
          isBusy={gpxExport.isPending}
          onPress={gpxExport.mutate}
          style={styles.button}
          testID="export-gpx"
        />
      </View>
      {!canReplay && (
        <AppText variant="caption" style={styles.reason}>
          {t('logbook.detail.noTrack')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '40%' },
  reason: { textAlign: 'center' },
});
