import React from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import type { IllustrationName } from '../constants/illustrations';
import { MIN_TOUCH_TARGET, SELECTION_TRANSITION, type Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Illustration } from './Illustration';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one choice of several, `checkbox` for a toggle, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  illustration?: IllustrationName;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export const Chip: React.FC<ChipProps> = ({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  illustration,
  icon,
  style,
}) => {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'primaryText' : 'text';
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.target, style]}
    >
      <Animated.View style={[styles.chip, SELECTION_TRANSITION, isSelected && styles.selected]}>
        {illustration && <Illustration name={illustration} />}
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="footnoteStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      </Animated.View>
    </PressableScale>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    target: { minWidth: MIN_TOUCH_TARGET, paddingVertical: spacing.xs },
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
    label: { flexShrink: 1 },
  });
