import { decodePhoto, openRgbImage, readRgbImage, type RgbImage } from '../image/rgbImage';
import { convertToPlanar } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { detectFaces, type Face } from './detectFaces';
import { createFaceCanvas } from './faceCanvas';
import { parseTraitOutput, type TraitProbabilities } from './traitProbabilities';

/** Half of the app's upload size, which a JPEG decoder produces directly. */
const DECODED_SIZE_PX = 768;
/** A face that scores this much below the best one is considered only after it. */
const MAX_SCORE_DEFICIT = 0.2;
const MAX_FACES_PER_VIEW = 2;

/** Tried in order. The rotations are for a sideways photo without an orientation tag. */
const VIEWS = [
  { angle: 0, fillFraction: 1, minFaceProbability: 0.9 },
  { angle: 0, fillFraction: 0.5, minFaceProbability: 0.97 },
  { angle: 90, fillFraction: 1, minFaceProbability: 0.99 },
  { angle: 270, fillFraction: 1, minFaceProbability: 0.99 },
  { angle: 180, fillFraction: 1, minFaceProbability: 0.99 },
];

export interface FaceReading {
  probabilities: TraitProbabilities;
  canvas: RgbImage;
}

/** `faces` has the best score first. */
function sortByProminence(faces: Face[]): Face[] {
  const getProminence = ({ score, size }: Face): number =>
    score >= faces[0].score - MAX_SCORE_DEFICIT ? size : 0;
  return [...faces].sort((first, second) => getProminence(second) - getProminence(first));
}

/**
 * Resolves to the trait probabilities of the most prominent face of `photo`, or to null if it has
 * none. The detector also fires on pets and objects, so the trait network confirms each face.
 */
export async function readFace(models: VisionModels, photo: Buffer): Promise<FaceReading | null> {
  const decoded = await decodePhoto(photo, DECODED_SIZE_PX);
  for (const { angle, fillFraction, minFaceProbability } of VIEWS) {
    const image = angle === 0 ? decoded : await readRgbImage(openRgbImage(decoded).rotate(angle));
    const faces = sortByProminence(await detectFaces(models, image, fillFraction));
    for (const face of faces.slice(0, MAX_FACES_PER_VIEW)) {
      const canvas = await createFaceCanvas(image, face);
      const input = convertToPlanar(canvas.data, (value) => value / 127.5 - 1);
      const probabilities = parseTraitOutput(await models.faceTraits(input, canvas));
      if (probabilities.isFace.yes >= minFaceProbability) return { probabilities, canvas };
    }
  }
  return null;
}
