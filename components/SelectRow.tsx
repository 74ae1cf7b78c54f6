import React from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, type Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ROW_LABEL_WIDTH } from './InlineEditRow';
import { PressableScale } from './PressableScale';

interface SelectRowProps {
  label: string;
  value: string;
  /** Content before the value, such as a category icon or a swatch. */
  leading?: React.ReactNode;
  onPress: () => void;
}

/** A row that opens a picker. Its columns align with those of an `InlineEditRow`. */
export const SelectRow: React.FC<SelectRowProps> = ({ label, value, leading, onPress }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableScale aria-label={`${label}: ${value}`} onPress={onPress} style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {leading}
      <AppText style={styles.value}>{value}</AppText>
      <Icon name="chevron-down" size={18} color="textSecondary" />
    </PressableScale>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    label: { minWidth: ROW_LABEL_WIDTH },
    value: { flex: 1 },
  });
