import { PixelRatio } from 'react-native';

/** Rounds `scale`, in points per art pixel, so that an art pixel covers whole device pixels. */
export function snapToDevicePixels(scale: number): number {
  return Math.max(PixelRatio.roundToNearestPixel(scale), 1 / PixelRatio.get());
}

/** Returns the least scale of whole device pixels at which `artLength` covers `length` points. */
export function getCoverScale(length: number, artLength: number): number {
  return Math.ceil((length / artLength) * PixelRatio.get()) / PixelRatio.get();
}
