import type { Box } from '../../../common/aiJobs';
import { decodePng } from '../../png';
import { scaleBox } from './cutoutGeometry';

const MIN_VISIBLE_ALPHA = 8;

/** Returns the bounds of the visible pixels in fractions of `png`, or null if it has none. */
export function findVisibleBox(png: Uint8Array): Box | null {
  const { width, height, data } = decodePng(png);
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (data[(y * width + x) * 4 + 3] < MIN_VISIBLE_ALPHA) continue;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = y + 1;
    }
  }
  if (right === 0) return null;
  return scaleBox(
    { x: left, y: top, width: right - left, height: bottom - top },
    { width: 1 / width, height: 1 / height },
  );
}
