import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET, type Theme } from '../constants/theme';

/** The columns shared by `InlineEditRow` and `SelectRow`. */
export function createFieldRowStyles({ spacing }: Theme): {
  row: ViewStyle;
  label: TextStyle;
  value: TextStyle;
} {
  return StyleSheet.create({
    row: {
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    label: { minWidth: 76 },
    value: { flex: 1, paddingVertical: spacing.sm },
  });
}
