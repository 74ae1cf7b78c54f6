export interface Size {
  width: number;
  height: number;
}

/** Whole pixels. */
export interface Rectangle extends Size {
  left: number;
  top: number;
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
