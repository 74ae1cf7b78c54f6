import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken, TextVariant } from '../constants/theme';
import { formatTokenCount } from '../utils/format';
import { AppText } from './AppText';
import { Illustration } from './Illustration';

interface TokenAmountProps {
  /** A number is formatted as a token count; a string is shown as given. */
  children: number | string;
  variant?: TextVariant;
  color?: ColorToken;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export const TokenAmount: React.FC<TokenAmountProps> = ({
  children,
  variant = 'label',
  color,
  maxFontSizeMultiplier = 2,
  style,
}) => (
  <View style={[styles.row, style]}>
    <Illustration name="token" />
    <AppText
      variant={variant}
      color={color}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={styles.text}
    >
      {typeof children === 'number' ? formatTokenCount(children) : children}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
