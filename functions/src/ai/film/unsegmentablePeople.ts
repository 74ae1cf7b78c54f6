// The photos in which `segmentPeople` misses a recognisable face.
import type { RgbImage } from '../image/rgbImage';
import { classifyRotations, selectRotation } from '../models/rotations';
import { readScores, runParser } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { FACE_LABELS } from './segmentPeople';

const MIN_PERSON_PROBABILITY = 0.5;
const MIN_FACE_SCORE = 0.5 * 255;
/** Skin-colored objects and pets rarely score above this share of the photo. */
const MIN_CLOSE_UP_FRACTION = 0.15;

/** As when a phone with a locked orientation is held sideways. */
export async function hasRotatedPerson(models: VisionModels, image: RgbImage): Promise<boolean> {
  const predictions = await classifyRotations(models, image);
  const isPerson = predictions.some(({ type }) => type.person > MIN_PERSON_PROBABILITY);
  return isPerson && selectRotation(predictions) !== 0;
}

/** The face fills the frame, so the head has no outline. */
export async function isCloseUp(models: VisionModels, image: RgbImage): Promise<boolean> {
  const wholeImage = { left: 0, top: 0, width: image.width, height: image.height };
  const scores = await readScores(await runParser(models, image, wholeImage), FACE_LABELS);
  const facePixelCount = scores.filter((score) => score > MIN_FACE_SCORE).length;
  return facePixelCount > MIN_CLOSE_UP_FRACTION * scores.length;
}
