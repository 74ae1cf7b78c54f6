import React from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_TARGET,
  TONE_COLORS,
  type ColorToken,
  type Theme,
} from '../constants/theme';
import { formatCount } from '../utils/format';
import { useTheme, useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { TokenAmount } from './TokenAmount';
import { useIsTextLarge } from './useIsTextLarge';

/** Below this window width, labels are smaller and a cost pill replaces the icon. */
const NARROW_WINDOW_WIDTH = 375;

interface ButtonColors {
  foreground: ColorToken;
  background?: ColorToken;
}

const VARIANT_COLORS = {
  primary: { foreground: 'onFill', background: 'primary' },
  ai: { foreground: 'onFill', background: 'ai' },
  destructive: { foreground: 'onFill', background: 'destructive' },
  secondary: TONE_COLORS.primary,
  aiSecondary: TONE_COLORS.ai,
  overlay: TONE_COLORS.overlay,
  outline: { foreground: 'text', background: 'surface' },
  text: { foreground: 'primaryText' },
  textMuted: { foreground: 'textSecondary' },
  textDestructive: { foreground: 'error' },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const variantColors: ButtonColors = VARIANT_COLORS[variant];
  return isDisabled
    ? { foreground: 'textSecondary', background: variantColors.background && 'border' }
    : variantColors;
}

export const BUTTON_HEIGHT = 52;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shown in a pill and appended to the accessible name: "Generate, 10 tokens". */
  tokenCost?: number;
  /** Replaces `label` in the accessible name. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button: React.FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  tokenCost,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  style,
}) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { foreground, background } = getButtonColors(variant, isDisabled);
  const isFilled = foreground === 'onFill';
  const isSmall = size === 'small' || !background;
  const isNarrowWindow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const isTextLarge = useIsTextLarge();
  const hasIconSpace = !isTextLarge && (!isNarrowWindow || tokenCost === undefined);

  return (
    <PressableScale
      aria-label={
        tokenCost === undefined
          ? accessibilityLabel
          : `${accessibilityLabel}, ${formatCount(tokenCost, 'token')}`
      }
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      haptic={isFilled ? 'medium' : 'light'}
      onPress={onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        isNarrowWindow && styles.narrow,
        isTextLarge && styles.tall,
        background ? { backgroundColor: colors[background] } : styles.link,
        variant === 'outline' && styles.outline,
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && hasIconSpace && <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />}
        <AppText
          variant={isSmall || isNarrowWindow ? 'label' : 'headline'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
        {tokenCost !== undefined && (
          <TokenAmount
            color={foreground}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={[styles.costPill, isFilled && styles.costPillOnFill]}
          >
            {tokenCost}
          </TokenAmount>
        )}
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </PressableScale>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: BUTTON_HEIGHT,
      minWidth: MIN_TOUCH_TARGET,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
    },
    small: { minHeight: MIN_TOUCH_TARGET },
    narrow: { paddingHorizontal: spacing.md },
    tall: { paddingVertical: spacing.sm },
    link: { paddingHorizontal: spacing.sm },
    outline: { borderWidth: 1, borderColor: colors.border },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
    },
    hidden: { opacity: 0 },
    label: { flexShrink: 1 },
    costPill: {
      minHeight: 28,
      gap: spacing.xs,
      paddingLeft: 6,
      paddingRight: 10,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    costPillOnFill: { backgroundColor: colors.fillShade },
  });
