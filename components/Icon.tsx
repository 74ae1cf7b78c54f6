import React from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorToken } from '../constants/theme';
import { useTheme } from '../utils/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the enclosing control carries the accessible name. */
export const Icon: React.FC<IconProps> = ({ name, size = 24, color = 'text' }) => {
  const { colors } = useTheme();
  return <Ionicons aria-hidden accessible={false} name={name} size={size} color={colors[color]} />;
};
