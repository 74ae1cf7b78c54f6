import { expandRectangle } from '../image/geometry';
import {
  dropFragments,
  findComponents,
  getBoundingRectangle,
  type Mask,
  type Region,
} from '../image/masks';
import { openRgbImage, type RgbImage } from '../image/rgbImage';
import { averagePredictions, type Prediction } from '../models/garmentClasses';
import { classifyView } from '../models/runGarmentNetwork';
import type { VisionModels } from '../models/visionModels';

/** Longest side of the image on which masks are computed. The models see at most 352 px. */
export const ANALYSIS_SIZE_PX = 640;

const FOREGROUND_THRESHOLD = 0.4 * 255;
const MIN_IMAGE_FRACTION = 0.01;
const MIN_LARGEST_FRACTION = 0.1;
const CROP_MARGIN = 0.08;
const PERSON_THRESHOLD = 0.5;

/** A connected part of the foreground. */
export interface Subject {
  region: Region;
  probabilities: Prediction['type'];
}

export function isPerson({ probabilities }: Subject): boolean {
  return probabilities.person > PERSON_THRESHOLD;
}

export async function classifyRegion(
  models: VisionModels,
  image: RgbImage,
  region: Region,
): Promise<Subject> {
  const crop = expandRectangle(getBoundingRectangle(image, region), CROP_MARGIN, image);
  const view = openRgbImage(image).extract(crop);
  const mirrored = await classifyView(models, view.clone().flop());
  return {
    region,
    probabilities: averagePredictions([mirrored, await classifyView(models, view)]).type,
  };
}

/** Returns the components of `foreground` that are large enough to be subjects, largest first. */
export function findForegroundRegions(foreground: Mask): Region[] {
  const components = findComponents(
    foreground,
    (index) => foreground.data[index] > FOREGROUND_THRESHOLD,
  );
  return dropFragments(components, MIN_LARGEST_FRACTION).filter(
    ({ length }) => length >= MIN_IMAGE_FRACTION * foreground.data.length,
  );
}

/** Classifies each component of `foreground`, largest first. */
export async function findSubjects(
  models: VisionModels,
  image: RgbImage,
  foreground: Mask,
): Promise<Subject[]> {
  const subjects: Subject[] = [];
  for (const region of findForegroundRegions(foreground)) {
    subjects.push(await classifyRegion(models, image, region));
  }
  return subjects;
}
