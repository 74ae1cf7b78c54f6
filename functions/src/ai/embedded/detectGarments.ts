import { range } from 'd3-array';
import {
  MAX_CANDIDATE_COUNT,
  UPLOAD_PHOTO_SIZE_PX,
  type Doubt,
  type RotationDegrees,
} from '../../../../common/aiJobs';
import type { Category } from '../../../../common/category';
import type { WornMeasurements } from '../appearance/wornMeasurements';
import type { Mask } from '../image/masks';
import {
  decodePhoto,
  limitSize,
  openRgbImage,
  readRgbImage,
  type RgbImage,
} from '../image/rgbImage';
import { CATEGORY_BY_LABEL, type GarmentLabel } from '../models/modelClasses';
import { predictForeground } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { assessDoubt } from './assessDoubt';
import { confirmForeground } from './confirmForeground';
import { createCutout, type Cutout } from './cutouts';
import { findFlatLayGarments, type FlatLayGarment } from './findFlatLayGarments';
import { ANALYSIS_SIZE_PX, findSubjects, isPerson } from './findSubjects';
import { findWornGarments } from './findWornGarments';
import { measureColor } from './measureColor';
import { removeClipHanger } from './removeClipHanger';

/** A subject that is more likely furniture or a plant does not decide the kind of photo. */
const MAX_OTHER_PROBABILITY = 0.5;
const HIGHLIGHT_QUANTILE = 0.97;
const HIGHLIGHT_SAMPLE_STRIDE = 53;

export interface DetectedGarment extends Cutout {
  label: GarmentLabel;
  category: Category;
  rotationDegrees: RotationDegrees;
  doubt?: Doubt;
  /** Present when the photo shows the garment on a person. */
  worn?: WornMeasurements;
  /** OKLab lightness of the photo's brightest parts. */
  highlightLightness: number;
}

export function measureHighlightLightness(image: RgbImage): number {
  const samples = range(0, image.width * image.height, HIGHLIGHT_SAMPLE_STRIDE);
  return measureColor(image, samples, HIGHLIGHT_QUANTILE).l;
}

async function findUnwornGarments(
  models: VisionModels,
  image: RgbImage,
  foreground: Mask,
): Promise<FlatLayGarment[]> {
  const confirmedForeground = await confirmForeground(models, image, foreground);
  const garments = await findFlatLayGarments(models, image, confirmedForeground);
  return garments.map(({ label, region }) => ({
    label,
    region: CATEGORY_BY_LABEL[label] === 'bottom' ? removeClipHanger(image, region) : region,
  }));
}

/** Cuts out the garments that lie, hang or are worn in `photo`. Empty when it shows none. */
export async function detectGarments(
  models: VisionModels,
  photo: Buffer,
): Promise<DetectedGarment[]> {
  const fullImage = await decodePhoto(photo, UPLOAD_PHOTO_SIZE_PX);
  const image = await readRgbImage(limitSize(openRgbImage(fullImage), ANALYSIS_SIZE_PX));
  const foreground = await predictForeground(models, image);
  const subjects = await findSubjects(models, image, foreground);
  const mainSubject = subjects.find(
    ({ probabilities }) => probabilities.other < MAX_OTHER_PROBABILITY,
  );
  const garments =
    mainSubject && isPerson(mainSubject)
      ? await findWornGarments(models, image, mainSubject.region)
      : await findUnwornGarments(models, image, foreground);
  const highlightLightness = measureHighlightLightness(image);
  const candidates = garments
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((garment) => ({ ...garment, category: CATEGORY_BY_LABEL[garment.label] }));
  return Promise.all(
    candidates.map(async (candidate) => {
      const { region, ...garment } = candidate;
      return {
        ...garment,
        highlightLightness,
        rotationDegrees: 0,
        doubt: assessDoubt(image, candidate, candidates),
        ...(await createCutout(fullImage, image, region)),
      };
    }),
  );
}
