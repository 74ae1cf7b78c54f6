import React, { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from '../../components/Toast';
import type { Theme } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { ToastContext, type ToastMessage } from '../../hooks/useToast';
import { useThemedStyles } from '../../utils/theme';

const TOAST_DURATION_MS = 4000;

interface ToastHostProps {
  children: React.ReactNode;
}

/** Shows the latest toast over the header, clear of the content, the keyboard and sheets. */
export const ToastHost: React.FC<ToastHostProps> = ({ children }) => {
  const { haptics } = useServices();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!toast) return;
    if (toast.tone !== 'info') haptics.playEffect(toast.tone);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [haptics, toast]);

  const action = toast?.action && {
    label: toast.action.label,
    onPress: () => {
      setToast(null);
      toast.action?.onPress();
    },
  };

  return (
    <ToastContext value={setToast}>
      <View style={styles.host}>
        {children}
        {toast && (
          <Toast
            message={toast.message}
            tone={toast.tone}
            action={action}
            style={[styles.toast, { top: insets.top }]}
          />
        )}
      </View>
    </ToastContext>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    host: { flex: 1 },
    toast: { position: 'absolute', left: spacing.sm, right: spacing.sm, marginTop: spacing.xs },
  });
