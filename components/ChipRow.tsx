import React from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../utils/theme';

interface ChipRowProps {
  /** The accessible name of the group. */
  label?: string;
  /** The parent's horizontal padding, which the row scrolls under. 0 in an unpadded parent. */
  parentPadding?: number;
  style?: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

/** A horizontally scrolling row of chips or tiles. */
export const ChipRow: React.FC<ChipRowProps> = ({ label, parentPadding, style, children }) => {
  const { spacing } = useTheme();
  const overhang = parentPadding ?? spacing.lg;
  return (
    <View role="group" aria-label={label} style={[{ marginHorizontal: -overhang }, style]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: overhang || spacing.lg }}
      >
        {children}
      </ScrollView>
    </View>
  );
};
