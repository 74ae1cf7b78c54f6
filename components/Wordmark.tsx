import React from 'react';
import { Text } from 'react-native';
import { useTheme } from '../utils/theme';
import { WORDMARK_FONT_FAMILY } from './appFonts';

interface WordmarkProps {
  fontSize?: number;
}

export const Wordmark: React.FC<WordmarkProps> = ({ fontSize = 52 }) => {
  const { colors, colorScheme } = useTheme();
  return (
    <Text
      role="heading"
      allowFontScaling={false}
      style={{
        fontFamily: WORDMARK_FONT_FAMILY,
        fontSize,
        lineHeight: fontSize + 4,
        textAlign: 'center',
        color: colorScheme === 'dark' ? colors.primaryText : colors.primary,
      }}
    >
      Pixdrobe
    </Text>
  );
};
