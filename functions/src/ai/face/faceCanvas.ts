import { openRgbImage, readRgbImage, type RgbImage } from '../image/rgbImage';
import type { Face } from './detectFaces';

/** These three values are also in `face_canvas.py`. */
export const CANVAS_SIZE_PX = 288;
export const CANVAS_FACE_SIZE_PX = 90;
export const PADDING_VALUE = 128;

/** `step` is the distance in pixels of `image` between two pixels of the canvas. */
function sampleCanvas(image: RgbImage, x: number, y: number, step: number, roll: number): RgbImage {
  const data = new Uint8Array(CANVAS_SIZE_PX ** 2 * 3).fill(PADDING_VALUE);
  const [cosine, sine] = [step * Math.cos(roll), step * Math.sin(roll)];
  const rowLength = image.width * 3;
  for (let index = 0; index < CANVAS_SIZE_PX ** 2; index++) {
    const offsetX = (index % CANVAS_SIZE_PX) + 0.5 - CANVAS_SIZE_PX / 2;
    const offsetY = Math.floor(index / CANVAS_SIZE_PX) + 0.5 - CANVAS_SIZE_PX / 2;
    const sourceX = x + cosine * offsetX - sine * offsetY - 0.5;
    const sourceY = y + sine * offsetX + cosine * offsetY - 0.5;
    const [left, top] = [Math.floor(sourceX), Math.floor(sourceY)];
    if (left < 0 || top < 0 || left >= image.width - 1 || top >= image.height - 1) continue;
    const [rightWeight, lowerWeight] = [sourceX - left, sourceY - top];
    for (let channel = 0; channel < 3; channel++) {
      const upper = top * rowLength + left * 3 + channel;
      const lower = upper + rowLength;
      const upperValue =
        image.data[upper] * (1 - rightWeight) + image.data[upper + 3] * rightWeight;
      const lowerValue =
        image.data[lower] * (1 - rightWeight) + image.data[lower + 3] * rightWeight;
      data[index * 3 + channel] = upperValue * (1 - lowerWeight) + lowerValue * lowerWeight + 0.5;
    }
  }
  return { data, width: CANVAS_SIZE_PX, height: CANVAS_SIZE_PX };
}

/** Resolves to the upright square around `face`. Pixels outside `image` are `PADDING_VALUE`. */
export async function createFaceCanvas(image: RgbImage, face: Face): Promise<RgbImage> {
  const step = face.size / CANVAS_FACE_SIZE_PX;
  if (step <= 1) return sampleCanvas(image, face.centerX, face.centerY, step, face.roll);
  // Bilinear sampling of a larger face would alias.
  const [width, height] = [image.width, image.height].map((side) => Math.ceil(side / step));
  const reduced = await readRgbImage(openRgbImage(image).resize(width, height, { fit: 'fill' }));
  return sampleCanvas(reduced, face.centerX / step, face.centerY / step, 1, face.roll);
}
