import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { Icon } from './Icon';

interface CheckIndicatorProps {
  isChecked: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Displays the state of the enclosing radio button or checkbox. */
export const CheckIndicator: React.FC<CheckIndicatorProps> = ({ isChecked, style }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.circle, isChecked && styles.checked, style]}>
      {isChecked && <Icon name="checkmark" size={16} color="onFill" />}
    </View>
  );
};

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    circle: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 1.5,
      borderColor: colors.borderStrong,
      backgroundColor: colors.surface,
    },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
