import React from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import type { IllustrationName } from '../constants/illustrations';
import {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_TARGET,
  SELECTION_TRANSITION,
  type Theme,
} from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Illustration } from './Illustration';
import { PressableScale } from './PressableScale';

const STRETCHED_LABEL_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
};

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one choice of several, `checkbox` for a toggle, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  illustration?: IllustrationName;
  icon?: IconName;
  /** Shares the width of a row that neither scrolls nor wraps, with the text limit of a bar. */
  isStretched?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Chip: React.FC<ChipProps> = ({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  illustration,
  icon,
  isStretched = false,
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
      style={[styles.target, isStretched && styles.stretchedTarget, style]}
    >
      <Animated.View
        style={[
          styles.chip,
          SELECTION_TRANSITION,
          isStretched && styles.stretchedChip,
          isSelected && styles.selected,
        ]}
      >
        {illustration && <Illustration name={illustration} />}
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="footnoteStrong"
          color={color}
          style={styles.label}
          {...(isStretched && STRETCHED_LABEL_PROPS)}
        >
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
    stretchedTarget: { flexGrow: 1, flexShrink: 1 },
    stretchedChip: { paddingHorizontal: spacing.xs },
    selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
    label: { flexShrink: 1 },
  });
