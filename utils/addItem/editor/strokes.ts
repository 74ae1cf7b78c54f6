import type { RotationDegrees } from '../../../common/aiJobs';
import type { ImageSize } from '../../fitImageSize';
import { rotateBox, rotateSize } from './cutoutGeometry';
import type { Viewport } from './viewport';

export interface Point {
  x: number;
  y: number;
}

export type BrushMode = 'erase' | 'restore';

/** `points` are fractions of the unturned area, and `width` is a fraction of its width. */
export interface Stroke {
  mode: BrushMode;
  points: Point[];
  width: number;
}

/** The points of a finger, from the centre of the canvas, and the viewport that they were drawn in. */
export interface Trace {
  points: Point[];
  viewport: Viewport;
}

/** Returns SVG path data. It repeats the first point, so that a tap draws a dot. */
export function formatPath(points: Point[], scaleX = 1, scaleY = 1): string {
  'worklet';
  const pairs = points.map(({ x, y }) => `${(x * scaleX).toFixed(2)} ${(y * scaleY).toFixed(2)}`);
  return pairs.length === 0 ? '' : `M${pairs[0]}L${pairs.join('L')}`;
}

/** `pictureSize` is the size of the turned area on the screen, before zooming. */
export function createStroke(
  { points, viewport }: Trace,
  brush: { mode: BrushMode; size: number },
  pictureSize: ImageSize,
  rotationDegrees: RotationDegrees,
): Stroke {
  return {
    mode: brush.mode,
    width: brush.size / viewport.scale / rotateSize(pictureSize, rotationDegrees).width,
    points: points.map((point) => {
      const turnedPoint = {
        x: 0.5 + (point.x - viewport.x) / viewport.scale / pictureSize.width,
        y: 0.5 + (point.y - viewport.y) / viewport.scale / pictureSize.height,
      };
      const { x, y } = rotateBox({ ...turnedPoint, width: 0, height: 0 }, -rotationDegrees);
      return { x, y };
    }),
  };
}
