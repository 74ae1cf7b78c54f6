import type { Background } from './cropBackground';
import { measureDetail } from './filter/decorateScene';

/** The rows above this fraction of the height show the place, and those below it the ground. */
const PLACE_END = 0.6;
const MIN_DETAIL = 0.02;
const MIN_DETAILED_FRACTION = 0.75;
const MIN_CHROMA = 0.03;
const MIN_COLORFUL_FRACTION = 0.2;

/** True for a background with enough detail and color to make a good picture through the filter. */
export function isDetailedAndColorful({ image, mask }: Background): boolean {
  const details = measureDetail(image);
  const [, a, b] = image.planes;
  let [pixelCount, detailedCount, colorfulCount] = [0, 0, 0];
  for (let index = 0; index < mask.length * PLACE_END; index++) {
    if (mask[index]) continue;
    pixelCount++;
    if (details[index] > MIN_DETAIL) detailedCount++;
    if (a[index] ** 2 + b[index] ** 2 > MIN_CHROMA ** 2) colorfulCount++;
  }
  return (
    detailedCount > MIN_DETAILED_FRACTION * pixelCount &&
    colorfulCount > MIN_COLORFUL_FRACTION * pixelCount
  );
}
