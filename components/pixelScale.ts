import { PixelRatio } from 'react-native';

/** Rounds `scale`, in points per art pixel, so that an art pixel covers whole device pixels. */
export function snapToDevicePixels(scale: number): number {
  return Math.max(PixelRatio.roundToNearestPixel(scale), 1 / PixelRatio.get());
}
