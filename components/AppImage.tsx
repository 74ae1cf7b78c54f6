import React from 'react';
import { Image, type ImageProps } from 'expo-image';

export interface AppImageProps extends Omit<
  ImageProps,
  'alt' | 'accessible' | 'accessibilityLabel'
> {
  /** The accessible name. Without it the image is decorative. */
  label?: string;
}

/**
 * Use it instead of expo-image's `Image`, whose `alt` a screen reader skips unless `accessible` is
 * set, and whose default disk cache would keep a copy of a photo after its deletion.
 */
export const AppImage: React.FC<AppImageProps> = ({ label = '', ...imageProps }) => (
  <Image
    cachePolicy="memory"
    {...imageProps}
    accessible={label !== ''}
    accessibilityLabel={label}
  />
);
