import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIDE_PANEL_WIDTH } from '@/constants/theme';
import type { Toast } from '@/providers/ToastContext';

import { Notice } from './Notice';

type Props = { toast: Toast; onDismiss(): void };

/** Without an action, it passes touches on to the content beneath it. */
export function ToastNotice({ toast: { tone, message, action }, onDismiss }: Props): ReactElement {
  function runAction(): void {
    // The action may show a toast of its own, which must not be dismissed.
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.toast, !action && styles.passThrough]}>
      <Notice
        isFloating
        tone={tone === 'error' ? 'warning' : 'normal'}
        icon={tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
        title={message}
        action={action && { label: action.label, onPress: runAction }}
        testID="toast"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: SIDE_PANEL_WIDTH },
  passThrough: { pointerEvents: 'none' },
});
