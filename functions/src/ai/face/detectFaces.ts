import { sum } from 'd3-array';
import { openRgbImage, type RgbImage } from '../image/rgbImage';
import { FACE_DETECTOR_SIZE_PX, type AnchorLayer } from '../models/faceDetector';
import type { VisionModels } from '../models/visionModels';

const MIN_FACE_SCORE = 0.5;
/** Cells per row of each output layer. */
const CELL_COUNTS = [16, 8];
/** The centre, the size and six key points, of which the eyes come first. */
const BOX_VALUE_COUNT = 16;
/** Detections whose centres are closer than this many face sizes are one face. */
const MAX_MERGE_DISTANCE = 0.4;

/** The square from the eyebrows to the chin, in pixels of the image. */
export interface Face {
  /** From 0.5 to 1. Pets, flowers and round objects often pass 0.5. */
  score: number;
  centerX: number;
  centerY: number;
  size: number;
  /** The clockwise angle of the line through the eyes, in radians. */
  roll: number;
}

async function createInput(image: RgbImage, scale: number): Promise<Float32Array> {
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const pixels = await openRgbImage(image)
    .resize(width, height, { fit: 'fill' })
    .extend({ right: FACE_DETECTOR_SIZE_PX - width, bottom: FACE_DETECTOR_SIZE_PX - height })
    .raw()
    .toBuffer();
  const input = new Float32Array(pixels.length);
  for (let index = 0; index < input.length; index++) input[index] = pixels[index] / 127.5 - 1;
  return input;
}

function decodeLayer({ logits, boxes }: AnchorLayer, cellCount: number, scale: number): Face[] {
  const anchorsPerCell = logits.length / cellCount ** 2;
  const cellSize = FACE_DETECTOR_SIZE_PX / cellCount;
  const faces: Face[] = [];
  logits.forEach((logit, index) => {
    const score = 1 / (1 + Math.exp(-logit));
    if (score < MIN_FACE_SCORE) return;
    const cellIndex = Math.floor(index / anchorsPerCell);
    const [x, y, size, , leftEyeX, leftEyeY, rightEyeX, rightEyeY] = boxes.subarray(
      index * BOX_VALUE_COUNT,
    );
    faces.push({
      score,
      centerX: (((cellIndex % cellCount) + 0.5) * cellSize + x) / scale,
      centerY: ((Math.floor(cellIndex / cellCount) + 0.5) * cellSize + y) / scale,
      size: size / scale,
      roll: Math.atan2(rightEyeY - leftEyeY, rightEyeX - leftEyeX),
    });
  });
  return faces;
}

/** Averages each group of overlapping detections, weighted by score. */
function mergeDetections(detections: Face[]): Face[] {
  const groups: Face[][] = [];
  for (const detection of detections.sort((first, second) => second.score - first.score)) {
    const group = groups.find(
      ([best]) =>
        Math.hypot(best.centerX - detection.centerX, best.centerY - detection.centerY) <
        MAX_MERGE_DISTANCE * best.size,
    );
    if (group) group.push(detection);
    else groups.push([detection]);
  }
  return groups.map((group) => {
    const getMean = (name: keyof Face): number =>
      sum(group, (face) => face[name] * face.score) / sum(group, (face) => face.score);
    return {
      score: group[0].score,
      centerX: getMean('centerX'),
      centerY: getMean('centerY'),
      size: getMean('size'),
      roll: getMean('roll'),
    };
  });
}

/**
 * Resolves to the faces of `image`, best score first. `fillFraction` is the share of the detector's
 * input that the image's longer side fills; 0.5 finds a face that fills the whole image.
 */
export async function detectFaces(
  models: Pick<VisionModels, 'faceDetector'>,
  image: RgbImage,
  fillFraction = 1,
): Promise<Face[]> {
  const scale = (fillFraction * FACE_DETECTOR_SIZE_PX) / Math.max(image.width, image.height);
  const layers = await models.faceDetector(await createInput(image, scale));
  return mergeDetections(
    layers.flatMap((layer, index) => decodeLayer(layer, CELL_COUNTS[index], scale)),
  );
}
