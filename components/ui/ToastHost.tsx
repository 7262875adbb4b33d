import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN, SIDE_PANEL_WIDTH } from '@/constants/theme';
import { ShowToastProvider, type Toast } from '@/providers/ToastContext';

import { Notice } from './Notice';

const TOAST_DURATION_MS = 6_000;
/** A plain confirmation covers the map's toolbar, so it leaves sooner. */
const CONFIRMATION_DURATION_MS = 3_000;
const TAB_BAR_CLEARANCE = 68;

export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    const isConfirmation = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(
      () => setToast(null),
      isConfirmation ? CONFIRMATION_DURATION_MS : TOAST_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    toast?.action?.onPress();
    setToast(null);
  }

  return (
    <ShowToastProvider value={setToast}>
      {children}
      {toast && (
        <View style={[styles.row, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
          <View style={[styles.toast, !toast.action && styles.passThrough]}>
            <Notice
              isFloating
              tone={toast.tone === 'error' ? 'warning' : 'normal'}
              icon={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
              title={toast.message}
              action={toast.action && { label: toast.action.label, onPress: runAction }}
              testID="toast"
            />
          </View>
        </View>
      )}
    </ShowToastProvider>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: SIDE_PANEL_WIDTH },
  passThrough: { pointerEvents: 'none' },
});
