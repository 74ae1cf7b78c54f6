import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { InlineMessage } from './InlineMessage';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown above the title, such as an illustration. */
  artwork?: React.ReactNode;
  isDestructive?: boolean;
  /** Shows a spinner and blocks dismissal. */
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  /** Hidden from the time the sheet closes until it is cleared or the user confirms again. */
  error?: string | null;
  children?: React.ReactNode;
}

export const ConfirmationSheet: React.FC<ConfirmationSheetProps> = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  artwork,
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled,
  error,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const [isErrorStale, setIsErrorStale] = useState(false);
  if (error && !isVisible && !isErrorStale) setIsErrorStale(true);
  if (!error && isErrorStale) setIsErrorStale(false);

  const handleConfirm = (): void => {
    setIsErrorStale(false);
    onConfirm();
  };

  return (
    <Sheet
      isVisible={isVisible}
      label={title}
      onClose={onCancel}
      isDismissible={!isBusy}
      footer={
        <>
          {error && !isErrorStale ? <InlineMessage message={error} style={styles.error} /> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isBusy={isBusy}
            isDisabled={isConfirmDisabled}
            onPress={handleConfirm}
          />
          <Button label={cancelLabel} variant="text" isDisabled={isBusy} onPress={onCancel} />
        </>
      }
    >
      <View style={styles.heading}>
        {artwork}
        <AppText role="heading" variant="title" align="center" style={styles.text}>
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center" style={styles.text}>
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </Sheet>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: { alignItems: 'center', gap: spacing.sm },
    text: { alignSelf: 'stretch' },
    error: { marginBottom: spacing.sm },
  });
