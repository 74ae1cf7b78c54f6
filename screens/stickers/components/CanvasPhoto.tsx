import React from 'react';
import { StyleSheet } from 'react-native';
import { AppImage, type AppImageProps } from '../../../components/AppImage';
import { THEMES } from '../../../constants/theme';

interface CanvasPhotoProps extends Pick<AppImageProps, 'onDisplay' | 'onError'> {
  uri: string;
}

/** Fills its parent. A transparent photo has the same background in both themes and the export. */
export const CanvasPhoto: React.FC<CanvasPhotoProps> = ({ uri, ...imageProps }) => (
  <AppImage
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
