// Gestures call these functions on the UI thread, so each is a worklet. A worklet is not hoisted:
// it must be defined after the worklets that it calls.
import type { ImageSize } from '../fitImageSize';
import type { StickerArt } from './stickerArt';

export interface Point {
  x: number;
  y: number;
}

/** A sticker on the photo. Its values are relative, so they hold on screen and in the export. */
export interface Placement {
  id: string;
  label: string;
  art: StickerArt;
  aspectRatio: number;
  /** The centre, as fractions of the canvas's width and height. */
  x: number;
  y: number;
  /** The longest side, as a fraction of the canvas's shortest side. */
  size: number;
  /** Clockwise, in radians. */
  rotation: number;
  isFlipped: boolean;
}

export type PlacementTransform = Pick<Placement, 'x' | 'y' | 'size' | 'rotation'>;

const CENTER_MARGIN = 0.04;
const MIN_SIZE = 0.12;
const MAX_SIZE = 1.6;
/** Half of the smallest touch target, in points. */
const MIN_HIT_RADIUS = 22;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Applies `changes`, keeping the centre on the canvas and the size within its limits. */
export function transformPlacement(
  placement: Placement,
  changes: Partial<PlacementTransform>,
): Placement {
  'worklet';
  return {
    ...placement,
    x: clampValue(changes.x ?? placement.x, CENTER_MARGIN, 1 - CENTER_MARGIN),
    y: clampValue(changes.y ?? placement.y, CENTER_MARGIN, 1 - CENTER_MARGIN),
    size: clampValue(changes.size ?? placement.size, MIN_SIZE, MAX_SIZE),
    rotation: changes.rotation ?? placement.rotation,
  };
}

function getPlacementCenter({ x, y }: Placement, canvas: ImageSize): Point {
  'worklet';
  return { x: x * canvas.width, y: y * canvas.height };
}

/** Returns the unrotated size in the units of `canvas`. */
export function getPlacementSize(
  { size, aspectRatio }: Pick<Placement, 'size' | 'aspectRatio'>,
  canvas: ImageSize,
): ImageSize {
  'worklet';
  const longestSide = size * Math.min(canvas.width, canvas.height);
  return {
    width: longestSide * Math.min(1, aspectRatio),
    height: longestSide / Math.max(1, aspectRatio),
  };
}

function rotatePoint({ x, y }: Point, rotation: number): Point {
  'worklet';
  const cosine = Math.cos(rotation);
  const sine = Math.sin(rotation);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the frontmost placement under `point`. */
export function findPlacementAt(
  placements: Placement[],
  point: Point,
  canvas: ImageSize,
): Placement | undefined {
  'worklet';
  const hits = placements.filter((placement) => {
    const center = getPlacementCenter(placement, canvas);
    const { width, height } = getPlacementSize(placement, canvas);
    const offset = { x: point.x - center.x, y: point.y - center.y };
    const { x, y } = rotatePoint(offset, -placement.rotation);
    return (
      Math.abs(x) <= Math.max(width / 2, MIN_HIT_RADIUS) &&
      Math.abs(y) <= Math.max(height / 2, MIN_HIT_RADIUS)
    );
  });
  return hits[hits.length - 1];
}

type Corner = 'topLeft' | 'bottomRight';

/** Returns the centre of a corner's handle: within the canvas, and clear of a small sticker. */
export function getHandlePosition(placement: Placement, corner: Corner, canvas: ImageSize): Point {
  'worklet';
  const center = getPlacementCenter(placement, canvas);
  const { width, height } = getPlacementSize(placement, canvas);
  const sign = corner === 'topLeft' ? -1 : 1;
  const cornerOffset = {
    x: sign * Math.max(width / 2, 1.5 * MIN_HIT_RADIUS),
    y: sign * Math.max(height / 2, 1.5 * MIN_HIT_RADIUS),
  };
  const { x, y } = rotatePoint(cornerOffset, placement.rotation);
  return {
    x: clampValue(center.x + x, MIN_HIT_RADIUS, canvas.width - MIN_HIT_RADIUS),
    y: clampValue(center.y + y, MIN_HIT_RADIUS, canvas.height - MIN_HIT_RADIUS),
  };
}

/** Scales and rotates `placement` about its centre as its handle is dragged by `translation`. */
export function applyHandleDrag(
  placement: Placement,
  translation: Point,
  canvas: ImageSize,
): Placement {
  'worklet';
  const center = getPlacementCenter(placement, canvas);
  const handle = getHandlePosition(placement, 'bottomRight', canvas);
  const start = { x: handle.x - center.x, y: handle.y - center.y };
  const end = { x: start.x + translation.x, y: start.y + translation.y };
  const { width, height } = getPlacementSize(placement, canvas);
  // A difference, unlike a ratio, stays stable when the canvas's edge moves the handle inwards.
  const distanceChange = Math.hypot(end.x, end.y) - Math.hypot(start.x, start.y);
  return transformPlacement(placement, {
    size: placement.size * (1 + distanceChange / Math.hypot(width / 2, height / 2)),
    rotation: placement.rotation + Math.atan2(end.y, end.x) - Math.atan2(start.y, start.x),
  });
}

type ViewTransform = (
  | { translateX: number }
  | { translateY: number }
  | { rotate: string }
  | { scaleX: number }
  | { scaleY: number }
)[];

/** Positions a view of `viewSize` that is laid out at the canvas's origin. */
export function getViewTransform(
  placement: Placement,
  viewSize: ImageSize,
  canvas: ImageSize,
): ViewTransform {
  'worklet';
  const center = getPlacementCenter(placement, canvas);
  const scale = getPlacementSize(placement, canvas).width / viewSize.width;
  return [
    { translateX: center.x - viewSize.width / 2 },
    { translateY: center.y - viewSize.height / 2 },
    { rotate: `${placement.rotation}rad` },
    { scaleX: placement.isFlipped ? -scale : scale },
    { scaleY: scale },
  ];
}
