import { StyleSheet, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET, type Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { useIsTextLarge } from './useIsTextLarge';

interface FieldRowStyles {
  row: StyleProp<ViewStyle>;
  label: StyleProp<TextStyle>;
  value: StyleProp<TextStyle>;
}

/** The columns of `InlineEditRow` and `SelectRow`. With large text the label has its own line. */
export function useFieldRowStyles(): FieldRowStyles {
  const styles = useThemedStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  return {
    row: [styles.row, isTextLarge && styles.wrappingRow],
    label: isTextLarge ? styles.fullWidthLabel : styles.label,
    value: styles.value,
  };
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    wrappingRow: { flexWrap: 'wrap' },
    label: { minWidth: 76 },
    fullWidthLabel: { width: '100%', marginTop: spacing.sm, marginBottom: -spacing.sm },
    value: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
  });
