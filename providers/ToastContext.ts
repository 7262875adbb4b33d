import { createRequiredContext } from './createRequiredContext';

export type Toast = {
  message: string;
  tone: 'success' | 'error';
  action?: { label: string; onPress(): void };
};

export const [ShowToastProvider, useShowToast] =
  createRequiredContext<(toast: Toast) => void>('Toast');
