import type { ViewStyle } from 'react-native';
import type { Theme } from '../../../constants/theme';

export function createPersonRowStyles({ spacing }: Theme): { row: ViewStyle } {
  return {
    row: {
      minHeight: 64,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
  };
}
