import { Image, type ImageProps } from 'expo-image';
import React from 'react';
import { StyleSheet } from 'react-native';
import { THEMES } from '../../../constants/theme';

interface CanvasPhotoProps extends Pick<ImageProps, 'onDisplay' | 'onError'> {
  uri: string;
}

/** Fills its parent. A transparent photo has the same background in both themes and the export. */
export const CanvasPhoto: React.FC<CanvasPhotoProps> = ({ uri, ...imageProps }) => (
  <Image
    {...imageProps}
    testID="canvas-image"
    source={{ uri }}
    contentFit="fill"
    cachePolicy="none"
    loading="eager"
    style={styles.photo}
  />
);

const styles = StyleSheet.create({
  photo: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    backgroundColor: THEMES.light.colors.tileLilac,
  },
});
