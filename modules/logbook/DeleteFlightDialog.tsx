import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useFormatter } from '@/providers/FormatterContext';
import { useStorage } from '@/providers/ServicesContext';
import { useShowToast } from '@/providers/ToastContext';
import type { Flight } from '@/types/flight';

import { getFlightTitle, type TitledFlight } from './flightLabels';

type Props = {
  flight: TitledFlight & Pick<Flight, 'id' | 'departedAt'>;
  onClose(): void;
  onDeleted?(): void;
};

export function DeleteFlightDialog({ flight, onClose, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { logbook } = useStorage();
  const showToast = useShowToast();
  const deletion = useMutation({
    mutationFn: () => logbook.deleteFlight(flight.id),
    onSuccess: () => onDeleted?.(),
    onError: () => showToast({ tone: 'error', message: t('common.saveFailed') }),
    onSettled: onClose,
  });
  return (
    <ConfirmDialog
      title={t('logbook.delete.title')}
      message={t('logbook.delete.message', {
        flight: getFlightTitle(flight, t),
        date: formatDate(flight.departedAt, 'date'),
      })}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={deletion.mutate}
      onCancel={onClose}
    />
  );
}
