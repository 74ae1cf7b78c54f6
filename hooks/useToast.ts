import { createContext, useContext } from 'react';

export interface ToastMessage {
  message: string;
  tone: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<((toast: ToastMessage) => void) | null>(null);

/** Returns a function that shows a short message above every screen. */
export function useToast(): (toast: ToastMessage) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast needs a ToastContext provider');
  return showToast;
}
