import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useShowToast } from '@/providers/ToastContext';

import { type RecordingChoice, useRecording } from './recordingStore';

export function NoFlightDialog(): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const id = useRecording((state) => state.idsWithoutFlight.at(0));
  const resolve = useRecording((state) => state.resolveRecordingWithoutFlight);
  if (id === undefined) return null;

  const choose = (choice: RecordingChoice): void => {
    resolve(id, choice).catch(() => {
      void resolve(id, 'askLater');
      showToast({ tone: 'error', message: t('recording.saveFailed') });
    });
  };

  return (
    <Dialog
      title={t('recording.noFlightTitle')}
      message={t('recording.noFlightMessage')}
      onDismiss={() => choose('askLater')}
      testID="no-flight-dialog">
      <Button label={t('recording.keep')} onPress={() => choose('keep')} testID="keep-recording" />
      <Button
        label={t('recording.discard')}
        variant="danger"
        onPress={() => choose('discard')}
        testID="discard-recording"
      />
    </Dialog>
  );
}
