import type { Rectangle, Size } from '../image/geometry';

export interface ScanPattern {
  /** The heights of the windows, as fractions of the image's longest side. */
  scales: number[];
  /** Width divided by height. */
  aspectRatio: number;
  /** The least share of a window that its neighbour also covers. */
  overlap: number;
}

/** Returns evenly spaced offsets at which windows of `windowLength` cover `length`. */
function listOffsets(length: number, windowLength: number, overlap: number): number[] {
  const maxOffset = length - windowLength;
  const stepCount = Math.ceil(maxOffset / (windowLength * (1 - overlap)));
  return Array.from({ length: stepCount + 1 }, (_, stepIndex) =>
    Math.round((maxOffset * stepIndex) / Math.max(1, stepCount)),
  );
}

/** Returns overlapping windows that cover the image once per scale. */
export function listScanWindows(
  imageSize: Size,
  { scales, aspectRatio, overlap }: ScanPattern,
): Rectangle[] {
  const longestSide = Math.max(imageSize.width, imageSize.height);
  return scales.flatMap((scale) => {
    const width = Math.min(imageSize.width, Math.ceil(scale * longestSide * aspectRatio));
    const height = Math.min(imageSize.height, Math.ceil(scale * longestSide));
    return listOffsets(imageSize.height, height, overlap).flatMap((top) =>
      listOffsets(imageSize.width, width, overlap).map((left) => ({ left, top, width, height })),
    );
  });
}
