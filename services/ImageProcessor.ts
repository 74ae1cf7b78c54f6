import type React from 'react';
import type { View } from 'react-native';
import type { Box } from '../common/aiJobs';
import type { Photo } from '../types/media';

export type ImageFormat = 'jpeg' | 'png' | 'webp';

export interface ResizeOptions {
  /** Longest side of the result. A smaller image keeps its size. */
  maxSizePx: number;
  format: ImageFormat;
}

export interface CaptureOptions {
  widthPx: number;
  heightPx: number;
  format: ImageFormat;
}

export interface ImageProcessor {
  /**
   * Re-encodes any image that the phone can decode into a temporary file: upright and without
   * metadata. 'png' and 'webp' keep transparency. Rejects with 'unsupportedImage'.
   */
  resizeImage(uri: string, options: ResizeOptions): Promise<Photo>;
  /** Writes the part `boxPx` of an image, in whole pixels, to a temporary PNG. */
  cropImage(uri: string, boxPx: Box): Promise<Photo>;
  /** Renders a mounted view into a temporary file of exactly the given pixel size. */
  captureView(viewRef: React.RefObject<View | null>, options: CaptureOptions): Promise<Photo>;
}
