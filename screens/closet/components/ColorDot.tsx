import React from 'react';
import { View } from 'react-native';
import { findSwatch } from '../../../common/itemColors';
import { useTheme } from '../../../utils/theme';

interface ColorDotProps {
  /** A name without a swatch, or null, gives a neutral dot. */
  colorName: string | null;
  size?: number;
}

export const ColorDot: React.FC<ColorDotProps> = ({ colorName, size = 20 }) => {
  const { colors, colorScheme, radii } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colorScheme === 'dark' ? colors.borderStrong : colors.border,
        backgroundColor: findSwatch(colorName) ?? colors.surfaceMuted,
      }}
    />
  );
};
