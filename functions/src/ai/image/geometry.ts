import type { Box } from '../../../../common/aiJobs';
import { clampValue } from '../../../../common/sprite/interpolation';

export interface Size {
  width: number;
  height: number;
}

/** Whole pixels. */
export interface Rectangle extends Size {
  left: number;
  top: number;
}

/** Returns the pixels of `box` in an image of `size`: at least one, and none outside it. */
export function convertToRectangle(box: Box, { width, height }: Size): Rectangle {
  const left = clampValue(Math.floor(box.x * width), 0, width - 1);
  const top = clampValue(Math.floor(box.y * height), 0, height - 1);
  return {
    left,
    top,
    width: clampValue(Math.ceil(box.width * width), 1, width - left),
    height: clampValue(Math.ceil(box.height * height), 1, height - top),
  };
}

export function convertToBox({ left, top, width, height }: Rectangle, size: Size): Box {
  return {
    x: left / size.width,
    y: top / size.height,
    width: width / size.width,
    height: height / size.height,
  };
}

/** Returns the intersection of two boxes over their union, from 0 (apart) to 1 (identical). */
export function measureOverlap(first: Box, second: Box): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  const area = Math.max(0, width) * Math.max(0, height);
  return area / (first.width * first.height + second.width * second.height - area);
}

/** Grows `rectangle` on each side by `margin` times its longer side, without leaving `bounds`. */
export function expandRectangle(rectangle: Rectangle, margin: number, bounds: Size): Rectangle {
  const padding = Math.round(margin * Math.max(rectangle.width, rectangle.height));
  const left = Math.max(0, rectangle.left - padding);
  const top = Math.max(0, rectangle.top - padding);
  const right = Math.min(bounds.width, rectangle.left + rectangle.width + padding);
  const bottom = Math.min(bounds.height, rectangle.top + rectangle.height + padding);
  return { left, top, width: right - left, height: bottom - top };
}

/** Maps `rectangle` from an image of `sourceSize` to the same image at `targetSize`. */
export function scaleRectangle(
  rectangle: Rectangle,
  sourceSize: Size,
  targetSize: Size,
): Rectangle {
  const scaleX = (x: number): number => Math.round((x * targetSize.width) / sourceSize.width);
  const scaleY = (y: number): number => Math.round((y * targetSize.height) / sourceSize.height);
  const left = scaleX(rectangle.left);
  const top = scaleY(rectangle.top);
  return {
    left,
    top,
    width: scaleX(rectangle.left + rectangle.width) - left,
    height: scaleY(rectangle.top + rectangle.height) - top,
  };
}
