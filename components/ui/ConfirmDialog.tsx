import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
          testID="dialog-confirm"
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="plain"
          onPress={onCancel}
          testID="dialog-cancel"
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 4, marginTop: 8, marginBottom: -8 },
});
