import React from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken } from '../constants/theme';
import { useTheme } from '../utils/theme';
import { PressableScale } from './PressableScale';

interface CardProps {
  /** Any other color than `surface` gives a flat panel without a shadow. */
  color?: ColorToken;
  padding?: number;
  /** Makes the whole card one button, which must not contain other controls. */
  onPress?: () => void;
  /** The accessible name of a pressable card; by default its text. */
  label?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

export const Card: React.FC<CardProps> = ({
  color = 'surface',
  padding,
  onPress,
  label,
  isDisabled,
  style,
  children,
}) => {
  const { colors, radii, shadow, spacing } = useTheme();
  const cardStyle = [
    { padding: padding ?? spacing.lg, borderRadius: radii.card, backgroundColor: colors[color] },
    color === 'surface' && shadow,
    style,
  ];
  return onPress ? (
    <PressableScale aria-label={label} onPress={onPress} isDisabled={isDisabled} style={cardStyle}>
      {children}
    </PressableScale>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
};
