import { createContext } from 'react';

import { createRequiredContext } from './createRequiredContext';

export type Toast = {
  message: string;
  tone: 'success' | 'error';
  action?: { label: string; onPress(): void };
};

export const [ShowToastProvider, useShowToast] =
  createRequiredContext<(toast: Toast) => void>('Toast');

export type ToastOutletState = {
  toast: Toast | null;
  dismissToast(): void;
  /** The host leaves toasts to the caller until the returned function is called. */
  registerOutlet(): () => void;
};

/** `null` during startup, before the host is mounted. */
export const ToastOutletContext = createContext<ToastOutletState | null>(null);
