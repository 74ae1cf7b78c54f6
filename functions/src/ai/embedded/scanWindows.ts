import type { Rectangle, Size } from '../image/geometry';
import { PARSER_INPUT_SIZE } from '../models/runModels';

/** Heights of the windows, as fractions of the image's longest side. */
const WINDOW_SCALES = [1, 0.5];

/** Returns evenly spaced offsets at which windows overlap by at least half and cover `length`. */
function listOffsets(length: number, windowLength: number): number[] {
  const maxOffset = length - windowLength;
  const stepCount = Math.ceil(maxOffset / (windowLength / 2));
  return Array.from({ length: stepCount + 1 }, (_, stepIndex) =>
    Math.round((maxOffset * stepIndex) / Math.max(1, stepCount)),
  );
}

/** Returns overlapping windows in the parser's shape that cover the image, the largest first. */
export function listScanWindows(imageSize: Size): Rectangle[] {
  const longestSide = Math.max(imageSize.width, imageSize.height);
  const aspectRatio = PARSER_INPUT_SIZE.width / PARSER_INPUT_SIZE.height;
  return WINDOW_SCALES.flatMap((scale) => {
    const width = Math.min(imageSize.width, Math.ceil(scale * longestSide * aspectRatio));
    const height = Math.min(imageSize.height, Math.ceil(scale * longestSide));
    return listOffsets(imageSize.height, height).flatMap((top) =>
      listOffsets(imageSize.width, width).map((left) => ({ left, top, width, height })),
    );
  });
}
