import type { Box } from '../../../common/aiJobs';
import type { ImageSize } from '../../fitImageSize';
import { scaleBox } from './cutoutGeometry';

/** The share of the canvas that a focused box fills. */
const FOCUS_FILL_RATIO = 0.8;

/** The zoom of the picture, and the position of its centre from the centre of the canvas. */
export interface Viewport {
  scale: number;
  x: number;
  y: number;
}

export const UNZOOMED_VIEWPORT: Viewport = { scale: 1, x: 0, y: 0 };

/** Limits the position of `viewport` to what its zoom moves outside the canvas. */
export function clampViewport({ scale, x, y }: Viewport, canvasSize: ImageSize): Viewport {
  'worklet';
  const maxX = (canvasSize.width * (scale - 1)) / 2;
  const maxY = (canvasSize.height * (scale - 1)) / 2;
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}

/** Returns the viewport that zooms in on `box`, which is in fractions of the picture. */
export function focusViewport(box: Box, pictureSize: ImageSize, canvasSize: ImageSize): Viewport {
  const { x, y, width, height } = scaleBox(box, pictureSize);
  if (width === 0) return UNZOOMED_VIEWPORT;
  const fittingScale = Math.min(canvasSize.width / width, canvasSize.height / height);
  const scale = Math.max(1, fittingScale * FOCUS_FILL_RATIO);
  return clampViewport(
    {
      scale,
      x: ((pictureSize.width - width) / 2 - x) * scale,
      y: ((pictureSize.height - height) / 2 - y) * scale,
    },
    canvasSize,
  );
}
