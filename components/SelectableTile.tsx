import React from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_TARGET,
  SELECTION_TRANSITION,
  type Theme,
} from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { CheckIndicator } from './CheckIndicator';
import { PressableScale } from './PressableScale';

interface SelectableTileProps {
  /** The accessible name. */
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** Also shows `label` under the content. */
  isLabelVisible?: boolean;
  /** Shows a check mark in the corner of a selected tile, and an empty circle on a checkbox. */
  hasCheckMark?: boolean;
  /** Sets the size. The content is centred and clipped. */
  style?: StyleProp<ViewStyle>;
  children?: React.ReactNode;
}

export const SelectableTile: React.FC<SelectableTileProps> = ({
  label,
  isSelected,
  onPress,
  role = 'radio',
  isLabelVisible = false,
  hasCheckMark = false,
  style,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
    >
      {children}
      {isLabelVisible && (
        <AppText
          variant="footnoteStrong"
          color={isSelected ? 'primaryText' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      <Animated.View
        style={[styles.outline, SELECTION_TRANSITION, isSelected && styles.selectedOutline]}
      />
      {hasCheckMark && (isSelected || role === 'checkbox') && (
        <CheckIndicator isChecked={isSelected} style={styles.checkMark} />
      )}
    </PressableScale>
  );
};

const createStyles = ({ colors, colorScheme, radii, spacing }: Theme) => {
  const isDark = colorScheme === 'dark';
  return StyleSheet.create({
    // A sprite's dark outline needs a lighter fill than the dark theme's surface.
    tile: {
      minWidth: MIN_TOUCH_TARGET,
      minHeight: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.tile,
      backgroundColor: isDark ? colors.border : colors.surface,
    },
    selectedTile: { backgroundColor: colors.primaryTint },
    label: { paddingVertical: spacing.xs },
    outline: {
      ...StyleSheet.absoluteFill,
      pointerEvents: 'none',
      borderRadius: radii.tile,
      borderWidth: 1,
      borderColor: colors.border,
    },
    selectedOutline: { borderWidth: 2, borderColor: isDark ? colors.primaryText : colors.primary },
    checkMark: { position: 'absolute', top: 6, right: 6 },
  });
};
