// Boxes and points are in fractions of the photo's width and height.
import type { Box } from '../../common/aiJobs';
import { clampValue } from '../../common/sprite/interpolation';

export interface Point {
  x: number;
  y: number;
}

export const WHOLE_PHOTO_BOX: Box = { x: 0, y: 0, width: 1, height: 1 };
const TAPPED_BOX_SIDE = 0.6;
const MIN_BOX_SIDE = 0.08;

export function listCorners({ x, y, width, height }: Box): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

function keepInsidePhoto(box: Box): Box {
  return {
    ...box,
    x: clampValue(box.x, 0, 1 - box.width),
    y: clampValue(box.y, 0, 1 - box.height),
  };
}

/** Centres `box`, or a new box, on `point`. */
export function centerBox(box: Box | null, point: Point): Box {
  const { width, height } = box ?? { width: TAPPED_BOX_SIDE, height: TAPPED_BOX_SIDE };
  return keepInsidePhoto({ x: point.x - width / 2, y: point.y - height / 2, width, height });
}

function createBoxBetween(first: Point, second: Point): Box {
  const [left, right] = [first.x, second.x].map((x) => clampValue(x, 0, 1));
  const [top, bottom] = [first.y, second.y].map((y) => clampValue(y, 0, 1));
  return keepInsidePhoto({
    x: Math.min(left, right),
    y: Math.min(top, bottom),
    width: Math.max(MIN_BOX_SIDE, Math.abs(right - left)),
    height: Math.max(MIN_BOX_SIDE, Math.abs(bottom - top)),
  });
}

/**
 * Returns `box` after a drag from `start` to `end`. A drag that starts within `tolerance` of a corner
 * resizes it, one inside it moves it, and any other draws a new box.
 */
export function dragBox(box: Box | null, start: Point, end: Point, tolerance: Point): Box {
  if (!box) return createBoxBetween(start, end);
  const corners = listCorners(box);
  const cornerIndex = corners.findIndex(
    ({ x, y }) => Math.abs(x - start.x) <= tolerance.x && Math.abs(y - start.y) <= tolerance.y,
  );
  const movePoint = ({ x, y }: Point): Point => ({
    x: x + end.x - start.x,
    y: y + end.y - start.y,
  });
  if (cornerIndex >= 0) {
    return createBoxBetween(
      corners[(cornerIndex + 2) % corners.length],
      movePoint(corners[cornerIndex]),
    );
  }
  const isInside =
    start.x > box.x && start.x < corners[2].x && start.y > box.y && start.y < corners[2].y;
  return isInside ? keepInsidePhoto({ ...box, ...movePoint(box) }) : createBoxBetween(start, end);
}
