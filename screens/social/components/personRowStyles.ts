import { StyleSheet, type ViewStyle } from 'react-native';
import type { Theme } from '../../../constants/theme';

/** Below this width for the portrait and name, a row's buttons wrap onto their own line. */
const MIN_LABEL_WIDTH = 150;

export function createPersonRowStyles({
  spacing,
}: Theme): Record<'row' | 'wrappingRow' | 'wrappingLabel', ViewStyle> {
  const row: ViewStyle = {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  };
  return StyleSheet.create({
    row,
    wrappingRow: { ...row, flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.xs },
    wrappingLabel: { flexDirection: 'row', flexGrow: 1, flexBasis: MIN_LABEL_WIDTH },
  });
}
