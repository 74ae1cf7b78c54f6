import { detectFaces, type Face } from '../face/detectFaces';
import { expandRectangle, type Rectangle, type Size } from '../image/geometry';
import type { Mask } from '../image/masks';
import { openRgbImage, readRgbImage, type RgbImage } from '../image/rgbImage';
import type { VisionModels } from '../models/visionModels';
import { listScanWindows, type ScanPattern } from './scanWindows';

/** The detector finds a face of an eighth of a window: in the smallest, 8 pixels of the scene. */
const FACE_SCAN: ScanPattern = { scales: [1, 0.5, 0.25], aspectRatio: 1, overlap: 0.25 };
/** A larger detection is mostly a façade. A real face of that size also lies in a larger window. */
const MAX_WINDOW_FRACTION = 0.4;
const MIN_MASKED_FRACTION = 0.9;
/** The side of the window that confirms a face, in face sizes. */
const CONFIRMATION_SCALE = 2.5;
const MAX_SIZE_RATIO = 1.6;

/** Returns the square of `scale` face sizes around `face`, cut to `bounds`. */
function getFaceBox({ centerX, centerY, size }: Face, scale: number, bounds: Size): Rectangle {
  const side = Math.ceil(size * scale);
  const [left, top] = [Math.round(centerX - side / 2), Math.round(centerY - side / 2)];
  return expandRectangle({ left, top, width: side, height: side }, 0, bounds);
}

function isVisible(face: Face, mask: Mask): boolean {
  const { left, top, width, height } = getFaceBox(face, 1, mask);
  if (width <= 0 || height <= 0) return false;
  let maskedCount = 0;
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++)
      maskedCount += Math.sign(mask.data[y * mask.width + x]);
  }
  return maskedCount < MIN_MASKED_FRACTION * width * height;
}

/** Resolves to the faces in `window`, in the coordinates of `image`. */
async function findFaces(
  models: VisionModels,
  image: RgbImage,
  window: Rectangle,
): Promise<Face[]> {
  const faces = await detectFaces(models, await readRgbImage(openRgbImage(image).extract(window)));
  return faces.map((face) => ({
    ...face,
    centerX: window.left + face.centerX,
    centerY: window.top + face.centerY,
  }));
}

/** Most false detections vanish in a window that is centred on them. */
async function confirmFace(models: VisionModels, image: RgbImage, face: Face): Promise<boolean> {
  const faces = await findFaces(models, image, getFaceBox(face, CONFIRMATION_SCALE, image));
  return faces.some(
    ({ centerX, centerY, size }) =>
      Math.hypot(centerX - face.centerX, centerY - face.centerY) < face.size / 2 &&
      Math.max(size / face.size, face.size / size) < MAX_SIZE_RATIO,
  );
}

/** Resolves to a face in `image` that `mask` leaves in view, or to null if the detector finds none. */
export async function findUnmaskedFace(
  models: VisionModels,
  image: RgbImage,
  mask: Mask,
): Promise<Face | null> {
  const windows = listScanWindows(image, FACE_SCAN);
  for (const [index, window] of windows.entries()) {
    const maxSize = index === 0 ? Infinity : MAX_WINDOW_FRACTION * window.height;
    for (const face of await findFaces(models, image, window)) {
      if (face.size > maxSize || !isVisible(face, mask)) continue;
      if (await confirmFace(models, image, face)) return face;
    }
  }
  return null;
}
