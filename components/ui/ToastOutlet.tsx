import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, useCallback, useContext, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '@/constants/theme';
import { ToastOutletContext } from '@/providers/ToastContext';

import { ToastNotice } from './ToastNotice';

/** Unlike `useIsFocused`, it works outside a navigator, where a screen is always focused. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFocus = navigation?.addListener('focus', onChange);
      const unsubscribeBlur = navigation?.addListener('blur', onChange);
      return () => {
        unsubscribeFocus?.();
        unsubscribeBlur?.();
      };
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Shows toasts while its screen is focused. A screen mounts one where it covers no control. */
export function ToastOutlet(): ReactElement | null {
  const state = useContext(ToastOutletContext);
  const isFocused = useIsScreenFocused();
  const registerOutlet = state?.registerOutlet;
  useEffect(() => (isFocused ? registerOutlet?.() : undefined), [isFocused, registerOutlet]);
  if (!isFocused || !state?.toast) return null;
  return <ToastNotice toast={state.toast} onDismiss={state.dismissToast} />;
}

/** An outlet along the bottom edge of its parent. */
export function PageToastOutlet(): ReactElement {
  return (
    <View style={styles.page}>
      <ToastOutlet />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    bottom: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
