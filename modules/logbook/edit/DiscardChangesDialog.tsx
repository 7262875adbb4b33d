import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

type Props = { onDiscard(): void; onKeepEditing(): void };

export function DiscardChangesDialog({ onDiscard, onKeepEditing }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('logbook.discard.title')}
      message={t('logbook.discard.message')}
      confirmLabel={t('logbook.discard.confirm')}
      cancelLabel={t('logbook.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
