import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useShowToast } from '@/providers/ToastContext';
import type { AirspaceSource } from '@/types/airspace';

import { useAirspaceRepository } from '../AirspaceRepositoryContext';

type Props = { source: AirspaceSource; onClose(): void };

export function RemoveSourceDialog({ source, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const repository = useAirspaceRepository();
  const removal = useMutation({
    mutationFn: () => repository.removeSource(source.id),
    onError: () => showToast({ tone: 'error', message: t('common.saveFailed') }),
    onSettled: onClose,
  });
  return (
    <ConfirmDialog
      isDestructive
      title={t('airspace.sources.removeTitle', { name: source.name })}
      message={t('airspace.sources.removeMessage')}
      confirmLabel={t('airspace.sources.remove')}
      isBusy={removal.isPending}
      onConfirm={removal.mutate}
      onCancel={onClose}
    />
  );
}
