import { groups } from 'd3-array';
import type { Rectangle } from '../image/geometry';
import type { Point } from '../image/points';
import { getQuantile } from '../image/statistics';
import type { GarmentSample } from './garmentSample';
import { THRESHOLDS } from './thresholds';
import { createWidthProfile } from './widthProfile';

/**
 * Returns the body panel, without sleeves or a hanger's hook. Its sides are those of the narrower
 * rows in the lower half, which sleeves seldom reach.
 */
export function findTorso({ pixels, height }: GarmentSample): Rectangle {
  const { sleeveEnd, torsoSideQuantile } = THRESHOLDS.outline;
  const lowerPixels = pixels.filter(({ y }) => y >= (height - 1) * sleeveEnd);
  const rows = groups(lowerPixels.length > 0 ? lowerPixels : pixels, ({ y }) => y);
  const getColumns = (getEnd: (row: Point[]) => Point): number[] =>
    rows.map(([, row]) => getEnd(row).x);
  const left = getQuantile(
    getColumns((row) => row[0]),
    1 - torsoSideQuantile,
  );
  const right = getQuantile(
    getColumns((row) => row[row.length - 1]),
    torsoSideQuantile,
  );
  const top = createWidthProfile(pixels).narrowTopHeight;
  return { left, top, width: Math.max(1, right - left + 1), height: height - top };
}
