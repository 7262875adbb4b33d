import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useShowToast } from '@/providers/ToastContext';

import { useRecordingStore } from './recordingStore';

type Props = { onClose(): void };

export function StopRecordingDialog({ onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const store = useRecordingStore();

  const stopping = useMutation({
    mutationFn: store.getState().stop,
    onSuccess({ length: count }) {
      if (count > 0) showToast({ tone: 'success', message: t('recording.saved', { count }) });
      else if (store.getState().idsWithoutFlight.length === 0) {
        showToast({ tone: 'error', message: t('recording.noPositions') });
      }
    },
    onError: () => showToast({ tone: 'error', message: t('recording.saveFailed') }),
  });

  // iOS shows one modal at a time, so this one closes before the question about a missing flight.
  function stopRecording(): void {
    onClose();
    stopping.mutate();
  }

  return (
    <ConfirmDialog
      title={t('recording.stopTitle')}
      message={t('recording.stopMessage')}
      confirmLabel={t('recording.stopAndSave')}
      cancelLabel={t('recording.continue')}
      onConfirm={stopRecording}
      onCancel={onClose}
    />
  );
}
