import React from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorToken, TextVariant } from '../constants/theme';
import { useTheme } from '../utils/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
}

/** Nested text does not inherit `variant` or `color`: pass both again. */
export const AppText: React.FC<AppTextProps> = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => {
  const { colors, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
};
