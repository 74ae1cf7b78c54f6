import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ILLUSTRATIONS, type IllustrationName } from '../constants/illustrations';
import { AppImage } from './AppImage';

interface IllustrationProps {
  name: IllustrationName;
  /** Points per art pixel: an integer from 1 to 4. */
  scale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative pixel art, hidden from screen readers. */
export const Illustration: React.FC<IllustrationProps> = ({ name, scale = 1, style }) => {
  const { source, width, height } = ILLUSTRATIONS[name];
  return (
    <View aria-hidden style={[{ width: width * scale, height: height * scale }, style]}>
      <AppImage source={source} contentFit="fill" style={StyleSheet.absoluteFill} />
    </View>
  );
};
