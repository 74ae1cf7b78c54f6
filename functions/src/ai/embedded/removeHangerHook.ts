import type { Size } from '../image/geometry';
import { getBoundingRectangle, type Region } from '../image/masks';

/** Share of the garment's height, from its top, that can hold a hook. */
const MAX_HOOK_HEIGHT = 0.22;
// Row spans, as fractions of the garment's width.
const MAX_HOOK_SPAN = 0.35;
const MAX_STEM_SPAN = 0.11;

/** Returns the distance between the outermost pixels of `region` in each row of the image. */
function measureRowSpans({ width, height }: Size, region: Region): Int32Array {
  const firstColumns = new Int32Array(height).fill(width);
  const lastColumns = new Int32Array(height);
  for (const index of region) {
    const x = index % width;
    const y = (index - x) / width;
    firstColumns[y] = Math.min(firstColumns[y], x);
    lastColumns[y] = Math.max(lastColumns[y], x);
  }
  return lastColumns.map((lastColumn, y) => lastColumn - firstColumns[y] + 1);
}

/**
 * Returns `region` without its rows down to the stem of a hanger's hook. A roll neck is wider than
 * a stem and two shoulder straps span more, so both stay.
 */
export function removeHangerHook(size: Size, region: Region): Region {
  const { top, width, height } = getBoundingRectangle(size, region);
  const spans = measureRowSpans(size, region);
  const endRow = top + Math.floor(MAX_HOOK_HEIGHT * height);
  let firstRow = top;
  for (let y = top; y < endRow && spans[y] < MAX_HOOK_SPAN * width; y++) {
    if (spans[y] < MAX_STEM_SPAN * width) firstRow = y + 1;
  }
  return region.filter((index) => index >= firstRow * size.width);
}
