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

/** Tried in order. The second finds a face that fills the photo. */
const VIEWS = [
  { fillFraction: 1, minFaceProbability: 0.9 },
  { fillFraction: 0.5, minFaceProbability: 0.97 },
];
/** The detector underestimates a larger roll, so the photo is turned and searched again. */
const MAX_ROLL = Math.PI / 4;
/** The detector gives an inverted face a small roll and a lower score, rarely above this one. */
const MAX_INVERTED_SCORE = 0.85;
const MIN_INVERTED_SCORE_GAIN = 0.08;

interface Detection {
  image: RgbImage;
  /** The most prominent comes first. */
  faces: Face[];
  bestScore: number;
}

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

/** Resolves to `image`, turned if its main face is sideways or inverted, and to the faces in it. */
async function findUprightFaces(
  models: VisionModels,
  image: RgbImage,
  fillFraction: number,
): Promise<Detection> {
  async function detectAtAngle(degrees: number): Promise<Detection> {
    const turned = degrees === 0 ? image : await readRgbImage(openRgbImage(image).rotate(degrees));
    const faces = await detectFaces(models, turned, fillFraction);
    return { image: turned, faces: sortByProminence(faces), bestScore: faces.at(0)?.score ?? 0 };
  }
  const original = await detectAtAngle(0);
  const roll = original.faces.at(0)?.roll ?? 0;
  if (Math.abs(roll) > MAX_ROLL) return detectAtAngle(-90 * Math.sign(roll));
  if (original.bestScore > MAX_INVERTED_SCORE) return original;
  const inverted = await detectAtAngle(180);
  return inverted.bestScore > original.bestScore + MIN_INVERTED_SCORE_GAIN ? inverted : original;
}

/**
 * Resolves to the trait probabilities of the most prominent face of `photo`, or to null if it has
 * none. The detector also fires on pets and objects, so the trait network confirms each face.
 */
export async function readFace(models: VisionModels, photo: Buffer): Promise<FaceReading | null> {
  const decoded = await decodePhoto(photo, DECODED_SIZE_PX);
  for (const { fillFraction, minFaceProbability } of VIEWS) {
    const { image, faces } = await findUprightFaces(models, decoded, fillFraction);
    for (const face of faces.slice(0, MAX_FACES_PER_VIEW)) {
      const canvas = await createFaceCanvas(image, face);
      const input = convertToPlanar(canvas.data, (value) => value / 127.5 - 1);
      const probabilities = parseTraitOutput(await models.faceTraits(input, canvas));
      if (probabilities.isFace.yes >= minFaceProbability) return { probabilities, canvas };
    }
  }
  return null;
}
