import React from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { useFieldRowStyles } from './useFieldRowStyles';

interface SelectRowProps {
  label: string;
  value: string;
  /** Content before the value, such as a category icon or a swatch. */
  leading?: React.ReactNode;
  onPress: () => void;
}

/** A row that opens a picker. Its columns align with those of an `InlineEditRow`. */
export const SelectRow: React.FC<SelectRowProps> = ({ label, value, leading, onPress }) => {
  const styles = useFieldRowStyles();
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
