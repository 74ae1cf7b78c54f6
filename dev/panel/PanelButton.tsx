import React, { useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { PANEL_COLORS } from './panelColors';

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** The button is disabled while a returned promise is pending, and shows its rejection. */
  onPress: () => unknown;
}

export const PanelButton: React.FC<PanelButtonProps> = (props) => {
  const { label, isSelected = false, isDisabled = false, onPress } = props;
  const [isPending, setIsPending] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  const handlePress = async (): Promise<void> => {
    setIsPending(true);
    setErrorText(null);
    try {
      await onPress();
    } catch (error) {
      setErrorText(String(error));
    } finally {
      setIsPending(false);
    }
  };

  return (
    <>
      <Pressable
        role="button"
        aria-current={isSelected}
        disabled={isDisabled || isPending}
        onPress={() => void handlePress()}
        style={({ pressed }) => [
          styles.button,
          isSelected && styles.selected,
          (pressed || isDisabled || isPending) && styles.dimmed,
        ]}
      >
        <Text style={styles.label}>{label}</Text>
      </Pressable>
      {errorText && <Text style={styles.error}>{errorText}</Text>}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 10,
    backgroundColor: PANEL_COLORS.control,
  },
  selected: { backgroundColor: PANEL_COLORS.selected },
  dimmed: { opacity: 0.5 },
  label: { color: PANEL_COLORS.text, fontSize: 14, fontWeight: '500' },
  error: { width: '100%', color: PANEL_COLORS.error, fontSize: 12 },
});
