export interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down to whole pixels so that its longest side is at most `maxSizePx`. */
export function fitImageSize({ width, height }: ImageSize, maxSizePx: number): ImageSize {
  const scale = Math.min(1, maxSizePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
