import React from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET, TONE_COLORS, type ColorToken } from '../constants/theme';
import { useTheme } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANT_COLORS = {
  plain: { foreground: 'text', background: undefined },
  muted: { foreground: 'text', background: 'surfaceMuted' },
  surface: { foreground: 'text', background: 'surface' },
  tint: TONE_COLORS.primary,
  overlay: TONE_COLORS.overlay,
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  color?: ColorToken;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton: React.FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
  style,
}) => {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color ?? foreground} />
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: MIN_TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
