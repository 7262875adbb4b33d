import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_SIZE, PAGE_MARGIN } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { ShowToastProvider, type Toast, ToastOutletContext } from '@/providers/ToastContext';

import { ToastNotice } from './ToastNotice';

const TOAST_DURATION_MS = 6_000;
const CONFIRMATION_DURATION_MS = 3_000;
const HEADER_HEIGHT = CONTROL_SIZE + 20;

/** Holds the current toast, and shows it on a screen that has no `ToastOutlet`. */
export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [outletCount, setOutletCount] = useState(0);
  const dismissToast = useCallback(() => setToast(null), []);
  const registerOutlet = useCallback(() => {
    setOutletCount((count) => count + 1);
    return () => setOutletCount((count) => count - 1);
  }, []);
  const outletState = useMemo(
    () => ({ toast, dismissToast, registerOutlet }),
    [toast, dismissToast, registerOutlet]
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const isConfirmation = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(
      dismissToast,
      isConfirmation ? CONFIRMATION_DURATION_MS : TOAST_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return (
    <ShowToastProvider value={setToast}>
      <ToastOutletContext value={outletState}>{children}</ToastOutletContext>
      {toast && outletCount === 0 && (
        <DefaultToastPosition>
          <ToastNotice toast={toast} onDismiss={dismissToast} />
        </DefaultToastPosition>
      )}
    </ShowToastProvider>
  );
}

/** Below a screen's header, and clear of a `BottomPanel` at the bottom or at the side. */
function DefaultToastPosition({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowLayout();
  const frame = { top: insets.top + HEADER_HEIGHT, right: insets.right + PAGE_MARGIN };
  return (
    <View style={[styles.position, frame, isWide ? styles.besidePanel : styles.fullWidth]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', pointerEvents: 'box-none' },
  fullWidth: { left: PAGE_MARGIN, alignItems: 'center' },
  besidePanel: { left: '58%', alignItems: 'flex-end' },
});
