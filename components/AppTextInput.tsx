import React, { useOptimistic, startTransition } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_TARGET, type Theme } from '../constants/theme';
import { useTheme, useThemedStyles } from '../utils/theme';

export interface AppTextInputProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  ref?: React.Ref<TextInput>;
}

/** A themed, borderless, controlled input. Use it in place of `TextInput`, above all in a sheet. */
export const AppTextInput: React.FC<AppTextInputProps> = ({
  value,
  onChangeText,
  style,
  ...inputProps
}) => {
  const { colors, colorScheme } = useTheme();
  const styles = useThemedStyles(createStyles);
  // In a sheet, `value` arrives one commit after the keystroke. Without the optimistic text the
  // native input would be reset to the previous value, which moves the cursor. The portal of
  // @gorhom/bottom-sheet has the same delay, since it forwards its children in an effect.
  const [text, setOptimisticText] = useOptimistic(value);

  const handleChangeText = (typedText: string): void => {
    startTransition(() => setOptimisticText(typedText));
    onChangeText(typedText);
  };

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      {...inputProps}
      value={text}
      onChangeText={handleChangeText}
      style={[styles.input, style]}
    />
  );
};

const createStyles = ({ colors, typography }: Theme) =>
  StyleSheet.create({
    input: {
      minWidth: 0,
      minHeight: MIN_TOUCH_TARGET,
      padding: 0,
      fontSize: typography.headline.fontSize,
      color: colors.text,
    },
  });
